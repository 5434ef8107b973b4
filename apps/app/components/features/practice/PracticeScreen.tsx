import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SplitView } from '@/components/layout/SplitView';
import { QueryState } from '@/components/ui/QueryState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { StreakCard } from './components/StreakCard';
import { TodayCard } from './components/TodayCard';
import { WeakestLessons } from './components/WeakestLessons';
import { usePractice } from './hooks/use-practice';

/** On a lower screen, the streak would push Start review out of sight. */
const HEIGHT_FOR_STREAK_FIRST = 720;

function Plan(): ReactNode {
  const { t } = useTranslation();
  const query = usePractice();
  if (!query.data) return <QueryState query={query} blocks={[200]} />;
  const { plan, places, isIncomplete } = query.data;
  return (
    <>
      <TodayCard plan={plan} />
      {isIncomplete && <Notice icon="wifi-off" message={t('practice.incomplete')} />}
      <WeakestLessons plan={plan} places={places} />
    </>
  );
}

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isTall = useWindowDimensions().height >= HEIGHT_FOR_STREAK_FIRST;
  return (
    <Screen>
      <ScrollArea>
        <View className="gap-1 lg:pt-4">
          <Text variant="display" heading={1}>
            {t('practice.title')}
          </Text>
          <Text className="text-ink-muted">{t('practice.lead')}</Text>
        </View>
        <SplitView aside={<StreakCard />} asideWidth={320} asideFirst={isTall && !isWide}>
          <Plan />
        </SplitView>
      </ScrollArea>
    </Screen>
  );
}
