import { examAnswersSchema, type CourseLesson } from '@datacairn/core/api';
import { QUIZ_PASS_MARK } from '@datacairn/core/progress';
import { scoreAnswers, type Answers } from '@datacairn/core/quiz';
import { useState, type ReactNode } from 'react';

import { useDeviceState } from '@/src/storage/use-device-state';
import { recordQuiz, useLessonProgress } from '@/src/sync/progress';

import { QuizForm } from './components/QuizForm';
import { QuizResult } from './components/QuizResult';
import type { Onward } from './types';

const NO_ANSWERS: Answers = {};

interface QuizStepProps {
  lesson: CourseLesson;
  onPrevious: () => void;
  onward: Onward;
}

export function QuizStep({ lesson, onPrevious, onward }: QuizStepProps): ReactNode {
  // Kept, so that looking something up in the lesson costs no answers.
  const [draft, setDraft, isLoaded] = useDeviceState(
    `quiz-draft.${lesson.id}`,
    examAnswersSchema,
    NO_ANSWERS,
  );
  const [submitted, setSubmitted] = useState<Answers>();
  const [isRetrying, setIsRetrying] = useState(false);
  const best = useLessonProgress(lesson.id)?.quiz_best ?? 0;
  const isUnderWay = isRetrying || Object.keys(draft).length > 0;

  function submit(answers: Answers): void {
    const { score, missed } = scoreAnswers(lesson.quiz, answers);
    recordQuiz(lesson, { score, missed: missed.map(({ id }) => id) });
    setSubmitted(answers);
    setDraft(NO_ANSWERS);
  }

  function retry(): void {
    setSubmitted(undefined);
    setIsRetrying(true);
  }

  if (!isLoaded) return null;
  if (submitted || (best >= QUIZ_PASS_MARK && !isUnderWay))
    return (
      <QuizResult
        lesson={lesson}
        score={submitted ? scoreAnswers(lesson.quiz, submitted).score : best}
        answers={submitted}
        onward={onward}
        onRetry={retry}
      />
    );
  return (
    <QuizForm
      questions={lesson.quiz}
      draft={draft}
      onDraft={setDraft}
      onSubmit={submit}
      onLeave={onPrevious}
    />
  );
}
