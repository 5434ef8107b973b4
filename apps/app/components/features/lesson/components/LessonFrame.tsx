import type { Course, CourseLesson } from '@datacairn/core/api';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackToCourse } from '@/components/features/course/use-back-to-course';
import { LabStep } from '@/components/features/lab/LabStep';
import { QuizStep } from '@/components/features/quiz/QuizStep';
import type { Onward } from '@/components/features/quiz/types';
import { Screen } from '@/components/layout/Screen';
import { usePageTitle } from '@/src/hooks/use-page-title';
import { useWarmEngine } from '@/src/lab';
import { datasetOf } from '@/src/queries/dataset';
import { visitLesson } from '@/src/sync/progress';
import type { RouteProps } from '@/src/types/routes';

import type { Step } from '../steps';
import { LessonHeader } from './LessonHeader';
import { TextStep } from './TextStep';

interface LessonFrameProps {
  course: Course;
  lesson: CourseLesson;
  steps: Step[];
  current: Step;
}

export function LessonFrame({ course, lesson, steps, current }: LessonFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'Lesson'>['navigation']>();
  const isFocused = useIsFocused();
  const toCourse = useBackToCourse(course.slug);
  const ahead = steps.slice(steps.indexOf(current));
  const comingLab = ahead.find((step) => step.kind === 'lab')?.lab;
  const lessonIndex = course.lessons.indexOf(lesson);
  const previousLesson = course.lessons[lessonIndex - 1];

  usePageTitle(lesson.title);
  useWarmEngine(isFocused ? comingLab?.language : undefined, datasetOf(course, lesson));
  useEffect(() => {
    if (isFocused) visitLesson(lesson);
  }, [isFocused, lesson]);

  // Each step is a screen, so that Back retraces them; one that is open already is returned to.
  function open(step?: Step, { slug } = lesson): void {
    navigation.navigate(
      'Lesson',
      { course: course.slug, lesson: slug, step: step?.name },
      { pop: true },
    );
  }

  function afterQuiz(): Onward {
    const openLab = steps.find(({ kind, isPassed }) => kind === 'lab' && !isPassed);
    const nextLesson = course.lessons[lessonIndex + 1];
    if (openLab) return { label: t('quiz.toLabs'), onPress: () => open(openLab) };
    if (nextLesson)
      return { label: t('quiz.toNextLesson'), onPress: () => open(undefined, nextLesson) };
    return {
      label: t('quiz.toExam'),
      onPress: () => navigation.navigate('Exam', { course: course.slug }),
    };
  }

  const position = { steps, current, onOpen: open };
  return (
    <Screen>
      <LessonHeader title={lesson.title} onBack={toCourse} {...position} />
      {current.kind === 'text' && (
        <TextStep
          lesson={lesson}
          onPrevious={previousLesson && (() => open(undefined, previousLesson))}
          onNext={() => open(ahead[1])}
          {...position}
        />
      )}
      {/* A lab under another screen gives up its editor and stops its run. */}
      {current.kind === 'lab' && isFocused && (
        <LabStep
          course={course}
          lesson={lesson}
          lab={current.lab}
          onContinue={() => open(ahead[1])}
        />
      )}
      {current.kind === 'quiz' && (
        <QuizStep lesson={lesson} onPrevious={() => open(steps.at(-2))} onward={afterQuiz()} />
      )}
    </Screen>
  );
}
