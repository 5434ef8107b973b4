import { examAnswersSchema, type CourseLesson } from '@datacairn/core/api';
import { scoreAnswers, type Answers } from '@datacairn/core/quiz';
import { useState, type ReactNode } from 'react';

import { useDeviceState } from '@/src/storage/use-device-state';
import { recordQuiz } from '@/src/sync/progress';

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

  function submit(answers: Answers): void {
    const { score, missed } = scoreAnswers(lesson.quiz, answers);
    recordQuiz(lesson, { score, missed: missed.map(({ id }) => id) });
    setSubmitted(answers);
    setDraft(NO_ANSWERS);
  }

  if (submitted)
    return (
      <QuizResult
        lesson={lesson}
        answers={submitted}
        onward={onward}
        onRetry={() => setSubmitted(undefined)}
      />
    );
  return (
    isLoaded && (
      <QuizForm
        questions={lesson.quiz}
        draft={draft}
        onDraft={setDraft}
        onSubmit={submit}
        onLeave={onPrevious}
      />
    )
  );
}
