import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Mountains } from '@/components/brand/Mountains';
import { Rise } from '@/components/ui/Rise';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import { Screen } from './Screen';
import { useBottomClearance } from './use-bottom-clearance';

/** On a lower screen, the mountains give way to the form. */
const HEIGHT_FOR_ARTWORK = 700;
const WIDTH_FOR_TWO_COLUMNS = 640;

interface EntryFrameProps {
  /** The controls in the two top corners. */
  start?: ReactNode;
  end?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens before the Catalogue: mountains above a form, or beside it when wide. */
export function EntryFrame({ start, end, children }: EntryFrameProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLow = height < HEIGHT_FOR_ARTWORK;
  const isWide = useIsWide() || (isLow && width >= WIDTH_FOR_TWO_COLUMNS);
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
          <View className="grow" style={!isWide && { minHeight: isLow ? 140 : 200 }}>
            {!isWide && <Mountains fades />}
            <View className="flex-row items-center justify-between p-[20px]">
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
