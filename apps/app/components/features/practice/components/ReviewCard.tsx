import { LAB_OUTCOMES, type Card } from '@datacairn/core/practice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabWorkspace } from '@/components/features/lab/LabWorkspace';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useCourse } from '@/src/queries/course';
import { datasetOf } from '@/src/queries/dataset';
import type { CardActions, Place } from '../types';
import { QuestionCard } from './QuestionCard';

interface ReviewCardProps extends CardActions {
  card: Card;
  place: Place;
}

export function ReviewCard({ card, place, onOutcome, onNext }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const query = useCourse(place.course.id);
  const course = query.data;
  const lesson = course?.lessons.find(({ id }) => id === card.lessonId);
  const question = lesson?.quiz.find(({ id }) => id === card.id);
  const lab = lesson?.labs.find(({ id }) => id === card.id);

  if (question) {
    return <QuestionCard question={question} place={place} onOutcome={onOutcome} onNext={onNext} />;
  }
  if (course && lesson && lab) {
    return (
      <LabWorkspace
        lab={lab}
        dataset={datasetOf(course, lesson)}
        onPassed={(help) => onOutcome(LAB_OUTCOMES[help])}
        onContinue={onNext}
      />
    );
  }
  return (
    <ScrollArea width="text">
      {course ? (
        <EmptyState
          icon="info"
          message={t('review.removed')}
          action={{ label: t('common.continue'), onPress: onNext }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </ScrollArea>
  );
}
