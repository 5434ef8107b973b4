import type { ReviewOutcome } from '@datacairn/core/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Rise } from '@/components/ui/Rise';
import { Text } from '@/components/ui/Text';
import { NextReview } from './NextReview';
import { StreakCard } from './StreakCard';

interface ReviewSummaryProps {
  title: string;
  outcomes: ReviewOutcome[];
  nextDay: string | undefined;
}

export function ReviewSummary({ title, outcomes, nextDay }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const known = outcomes.filter((outcome) => outcome === 'right').length;
  const hasMistakes = outcomes.includes('wrong');
  const leave = (): void => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true });

  return (
    <>
      <ScrollArea className="max-w-lg">
        <Rise className="items-center gap-2 pt-10">
          <IconDisc icon="check" size={86} className="mb-2" />
          <Text variant="hero" heading={1} className="text-center">
            {title}
          </Text>
          {outcomes.length > 0 && (
            <Text variant="card" className="text-center text-brand">
              {t('practice.known', { known, total: outcomes.length })}
            </Text>
          )}
          {hasMistakes && <Text className="text-center text-ink-muted">{t('review.again')}</Text>}
          {!hasMistakes && nextDay && <NextReview day={nextDay} />}
        </Rise>
        <StreakCard />
      </ScrollArea>
      <PinnedBar className="max-w-lg">
        <Button className="flex-1" label={t('review.back')} onPress={leave} />
      </PinnedBar>
    </>
  );
}
