import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SimplePage } from '@/components/layout/SimplePage';
import { QueryState } from '@/components/ui/QueryState';
import { ReviewCard } from './components/ReviewCard';
import { ReviewHeader } from './components/ReviewHeader';
import { ReviewSummary } from './components/ReviewSummary';
import { usePractice } from './hooks/use-practice';
import { useReview } from './hooks/use-review';
import type { Practice } from './types';

function Review({ practice }: { practice: Practice }): ReactNode {
  const { t } = useTranslation();
  const { current, index, total, outcomes, onOutcome, onNext } = useReview(practice);

  if (!current) {
    return (
      <ReviewSummary
        title={total > 0 ? t('review.complete') : t('practice.nothingDue')}
        outcomes={Object.values(outcomes)}
        nextDay={practice.plan.nextDay}
      />
    );
  }
  const { card, place } = current;
  return (
    <>
      <ReviewHeader
        index={index}
        total={total}
        place={place}
        isLab={card.kind === 'lab'}
        onSkip={onNext}
      />
      <ReviewCard key={card.id} card={card} place={place} onOutcome={onOutcome} onNext={onNext} />
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const query = usePractice();
  // The plan loads afresh when another device begins a course, which must not end the review.
  const [practice, setPractice] = useState(query.data);
  if (query.data && query.data !== practice) setPractice(query.data);

  if (!practice) {
    return (
      <SimplePage>
        <QueryState query={query} />
      </SimplePage>
    );
  }
  return (
    <Screen>
      <Review practice={practice} />
    </Screen>
  );
}
