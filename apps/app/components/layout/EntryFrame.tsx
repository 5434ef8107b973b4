import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Mountains } from '@/components/brand/Mountains';
import { Rise } from '@/components/ui/Rise';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import { Screen } from './Screen';
import { useBottomClearance } from './use-bottom-clearance';

interface EntryFrameProps {
  /** The controls in the two top corners. */
  start?: ReactNode;
  end?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens before the Catalogue: mountains above a form, or beside it when wide. */
export function EntryFrame({ start, end, children }: EntryFrameProps): ReactNode {
  const isWide = useIsWide();
  const paddingBottom = useBottomClearance() + 24;
  return (
    <Screen>
      <View className="flex-1 flex-row">
        {isWide && (
          <View className="w-[46%]">
            <Mountains />
          </View>
        )}
        <ScrollView
          className="flex-1"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        >
          <View className={isWide ? 'grow' : 'min-h-[200px] grow'}>
            {!isWide && <Mountains fades />}
            <View className="flex-row items-center justify-between p-5">
              <View>{start}</View>
              {end}
            </View>
          </View>
          <Rise className="w-full max-w-[496px] gap-4 self-center px-[24px]">{children}</Rise>
          {isWide && <View className="min-h-16 grow" />}
        </ScrollView>
      </View>
    </Screen>
  );
}
