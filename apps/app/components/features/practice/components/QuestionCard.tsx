import type { Question } from '@datacairn/core/content';
import { isAnswerRight } from '@datacairn/core/quiz';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { QuestionView } from '@/components/question/QuestionView';
import { Button } from '@/components/ui/Button';
import { ContentText } from '@/components/ui/ContentText';
import { haptic } from '@/src/lib/haptics';
import { useOpenLesson } from '../hooks/use-open-lesson';
import type { CardActions, Place } from '../types';

interface QuestionCardProps extends CardActions {
  question: Question;
  place: Place;
}

export function QuestionCard({ question, place, onOutcome, onNext }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const openLesson = useOpenLesson(place);
  const scroller = useRef<ScrollView>(null);
  const [chosen, setChosen] = useState<number[]>([]);
  const [isAnswered, setIsAnswered] = useState(false);

  function check(): void {
    const isRight = isAnswerRight(question.correct, chosen);
    haptic(isRight ? 'success' : 'error');
    onOutcome(isRight ? 'right' : 'wrong');
    setIsAnswered(true);
  }

  return (
    <>
      <ScrollArea ref={scroller} width="text" className="gap-3">
        <ContentText
          text={place.lesson.title}
          variant="small"
          typeface="bold"
          className="px-1 text-ink-muted"
        />
        <QuestionView
          question={question}
          chosen={chosen}
          onChange={setChosen}
          review={isAnswered ? question : undefined}
        />
        {isAnswered && (
          <Button
            variant="ghost"
            size="small"
            icon="book-open"
            label={t('review.openLesson')}
            onPress={openLesson}
            // Brings the explanation just above it into view.
            onLayout={() => scroller.current?.scrollToEnd()}
          />
        )}
      </ScrollArea>
      <PinnedBar width="text" followsTap={isAnswered}>
        <Button
          className="flex-1"
          label={isAnswered ? t('common.continue') : t('review.check')}
          disabled={chosen.length === 0}
          onPress={isAnswered ? onNext : check}
        />
      </PinnedBar>
    </>
  );
}
