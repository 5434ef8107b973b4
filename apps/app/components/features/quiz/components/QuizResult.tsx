import type { CourseLesson } from '@datacairn/core/api';
import { QUIZ_PASS_MARK } from '@datacairn/core/progress';
import type { Answers } from '@datacairn/core/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagerBar } from '@/components/layout/PagerBar';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { QuestionView } from '@/components/question/QuestionView';
import { Score } from '@/components/question/Score';
import { Confetti } from '@/components/ui/Confetti';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { useLessonProgress } from '@/src/sync/progress';

import type { Onward } from '../types';

interface QuizResultProps {
  lesson: CourseLesson;
  score: number;
  /** Absent for a quiz that was passed on an earlier visit. */
  answers: Answers | undefined;
  onward: Onward;
  onRetry: () => void;
}

export function QuizResult({
  lesson,
  score,
  answers,
  onward,
  onRetry,
}: QuizResultProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isLessonDone = useLessonProgress(lesson.id)?.status === 'done';
  const isPassed = score >= QUIZ_PASS_MARK;
  const passedAs = isLessonDone ? 'done' : 'labsLeft';
  const verdict = isPassed ? passedAs : 'failed';

  return (
    <>
      <ScrollArea width="text" className="gap-8">
        <Score
          score={score}
          isPassed={isPassed}
          title={t(`quiz.title.${verdict}`)}
          message={t(`quiz.message.${verdict}`, { mark: format.percent(QUIZ_PASS_MARK) })}
        />
        {answers &&
          lesson.quiz.map((question, index) => (
            <View key={question.id} className="gap-3">
              <Text variant="eyebrow" heading={2} className="text-ink-muted">
                {t('question.counter', { number: index + 1, total: lesson.quiz.length })}
              </Text>
              <QuestionView
                question={question}
                chosen={answers[question.id] ?? []}
                review={question}
              />
            </View>
          ))}
      </ScrollArea>
      <PagerBar
        followsTap={answers !== undefined}
        width="text"
        previousLabel={t('quiz.retry')}
        onPrevious={isPassed ? onRetry : undefined}
        next={isPassed ? onward : { label: t('quiz.retry'), icon: 'rotate-ccw', onPress: onRetry }}
      />
      {answers && verdict === 'done' && <Confetti />}
    </>
  );
}
