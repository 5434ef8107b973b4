import type { Course } from '@datacairn/core/api';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackToCourse } from '@/components/features/course/use-back-to-course';
import { SimplePage } from '@/components/layout/SimplePage';
import { Confetti } from '@/components/ui/Confetti';
import { ContentText } from '@/components/ui/ContentText';
import { QueryState } from '@/components/ui/QueryState';
import { useExam } from '@/src/queries/exam';

import { ExamPaper } from './components/ExamPaper';
import { ExamStanding } from './components/ExamStanding';

export function ExamScreen({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const exam = useExam(course.id, useIsFocused());
  const toCourse = useBackToCourse(course.slug);
  const { state, attempt } = exam.data ?? {};

  if (attempt)
    return (
      <ExamPaper
        key={attempt.attempt_id}
        courseId={course.id}
        attempt={attempt}
        onBack={toCourse}
      />
    );
  return (
    <>
      <SimplePage title={t('exam.title')} onBack={toCourse}>
        <ContentText text={course.title} variant="hero" className="text-center" />
        {state ? (
          <ExamStanding course={course} state={state} />
        ) : (
          <QueryState query={exam} blocks={[320, 64]} />
        )}
      </SimplePage>
      {state?.status === 'passed' && <Confetti />}
    </>
  );
}
