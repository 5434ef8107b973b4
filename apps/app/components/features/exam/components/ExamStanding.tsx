import type { Course, ExamState } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateArtwork } from '@/components/features/certificate/components/CertificateArtwork';
import { LessonRow } from '@/components/features/course/components/LessonRow';
import { Score } from '@/components/question/Score';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { useProgress } from '@/src/sync/progress';

import { Cooldown } from './Cooldown';
import { ExamRules } from './ExamRules';

interface LessonListProps {
  course: Course;
  title: string;
  ids: string[];
  toRevisit?: boolean;
}

function LessonList({ course, title, ids, toRevisit }: LessonListProps): ReactNode {
  const lessons = ids.flatMap((id) => course.lessons.filter((lesson) => lesson.id === id));
  return (
    <Card className="gap-1 p-3">
      <Text typeface="heavy" heading={2} className="p-2.5">
        {title}
      </Text>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} courseSlug={course.slug} lesson={lesson} toRevisit={toRevisit} />
      ))}
    </Card>
  );
}

/** The exam while no attempt is open: what is left to do, the rules, or the result. */
export function ExamStanding({ course, state }: { course: Course; state: ExamState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const progress = useProgress();

  switch (state.status) {
    case 'locked': {
      const ids = course.lessons
        .map(({ id }) => id)
        .filter((id) => progress[id]?.status !== 'done');
      return (
        <LessonList
          course={course}
          ids={ids}
          title={t('exam.lessonsLeft', { count: state.lessons_left })}
        />
      );
    }
    case 'ready':
    case 'running':
      return <ExamRules course={course} />;
    case 'cooling_down':
      return (
        <>
          <Score
            score={state.score}
            isPassed={false}
            title={t('exam.failedTitle')}
            message={t('exam.failedMessage', { mark: format.percent(course.pass_mark) })}
          />
          <Cooldown endsAt={state.cooldown_ends_at} />
          <LessonList
            toRevisit
            course={course}
            ids={state.revisit_lesson_ids}
            title={t('exam.revisit')}
          />
        </>
      );
    case 'passed':
      return (
        <>
          <Score
            score={state.score}
            isPassed
            title={t('exam.passedTitle')}
            message={t('exam.passedNote')}
          />
          <Button
            size="large"
            icon="award"
            label={t('exam.viewCertificate')}
            onPress={() => navigation.navigate('Certificate', { id: state.certificate.id })}
          />
          <CertificateArtwork certificate={state.certificate} />
        </>
      );
  }
}
