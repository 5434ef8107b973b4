import type { Card } from '@datacairn/core/practice';
import type { ReviewOutcome } from '@datacairn/core/sync';
import { useState } from 'react';
import { cardReviewed } from '@/src/sync/edits';
import { record } from '@/src/sync/record';
import type { CardActions, Place, Practice } from '../types';

interface Review extends CardActions {
  /** Undefined once the last card is behind. */
  current: { card: Card; place: Place } | undefined;
  index: number;
  total: number;
  outcomes: Record<string, ReviewOutcome>;
}

export function useReview({ plan, places }: Practice): Review {
  // Fixed at the start, since every answer changes the plan.
  const [steps] = useState(() =>
    plan.review.flatMap((card) => {
      const place = places.get(card.lessonId);
      return place ? [{ card, place }] : [];
    }),
  );
  const [index, setIndex] = useState(0);
  const [outcomes, setOutcomes] = useState<Review['outcomes']>({});
  const current = steps[index];

  /** Only the first counts: a lab can be checked again after it has passed. */
  function onOutcome(outcome: ReviewOutcome): void {
    if (!current || current.card.id in outcomes) return;
    record(cardReviewed(current.card, outcome));
    setOutcomes({ ...outcomes, [current.card.id]: outcome });
  }

  return {
    current,
    index,
    total: steps.length,
    outcomes,
    onOutcome,
    onNext: () => setIndex(index + 1),
  };
}
