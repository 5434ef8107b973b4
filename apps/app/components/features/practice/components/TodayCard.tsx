import { minutesFor, type Card as ReviewCard, type PracticePlan } from '@datacairn/core/practice';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { NextReview } from './NextReview';

function DueCards({ cards, onStart }: { cards: ReviewCard[]; onStart: () => void }): ReactNode {
  const { t } = useTranslation();
  const missed = cards.filter((card) => card.lastOutcome === 'wrong').length;
  const labs = cards.filter((card) => card.kind === 'lab').length;
  return (
    <Card className="lg:p-8">
      <Text variant="eyebrow" heading={2} className="text-brand">
        {t('practice.today')}
      </Text>
      <Text variant="hero">{t('practice.due', { count: cards.length })}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Badge
          tone="neutral"
          icon="clock"
          label={t('practice.minutes', { count: minutesFor(cards) })}
        />
        {missed > 0 && (
          <Badge tone="warning" icon="rotate-ccw" label={t('practice.missed', { count: missed })} />
        )}
        {labs > 0 && <Badge icon="code" label={t('practice.labs', { count: labs })} />}
      </View>
      <Button
        label={t('practice.start')}
        trailingIcon="arrow-right"
        className="mt-2 md:self-start md:px-8"
        onPress={onStart}
      />
    </Card>
  );
}

export function TodayCard({ plan }: { plan: PracticePlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startReview = (): void => navigation.navigate('Review');
  const browse = (): void => navigation.navigate('Tabs', { screen: 'Catalogue' });

  if (plan.nextDay === undefined) {
    return (
      <Card>
        <EmptyState
          icon="repeat"
          title={t('practice.emptyTitle')}
          message={t('practice.empty')}
          action={{ label: t('practice.browse'), onPress: browse }}
          className="px-0 py-3"
        />
      </Card>
    );
  }

  const hasCards = plan.review.length > 0;
  if (hasCards && !plan.doneForToday) return <DueCards cards={plan.review} onStart={startReview} />;

  return (
    <Card className="items-center py-8">
      <IconDisc icon="check" size={72} />
      <Text variant="card" heading={2} className="text-center">
        {plan.doneForToday ? t('practice.doneToday') : t('practice.nothingDue')}
      </Text>
      <NextReview day={plan.nextDay} />
      {hasCards && (
        <Button variant="secondary" size="small" label={t('practice.more')} onPress={startReview} />
      )}
    </Card>
  );
}
