import type { Course } from '@datacairn/core/api';
import { EXAM_MINUTES } from '@datacairn/core/exam';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cooldown } from '@/components/features/exam/components/Cooldown';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useServerBlock } from '@/src/exam/use-server-block';
import { useFormat } from '@/src/i18n/use-format';
import { useCourseCertificate } from '@/src/queries/certificates';
import { useExam } from '@/src/queries/exam';

export function ExamCard({
  course,
  lessonsLeft,
}: {
  course: Course;
  lessonsLeft: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const serverBlock = useServerBlock();
  const certificate = useCourseCertificate(course.id);
  const state = useExam(course.id, lessonsLeft === 0 && !certificate).data?.state;
  const isRunning = state?.status === 'running';
  const obstacle = lessonsLeft > 0 ? t('exam.lessonsLeft', { count: lessonsLeft }) : serverBlock;
  const terms = [
    t('exam.questions', { count: course.exam_question_count }),
    format.duration(EXAM_MINUTES * 60_000),
  ];

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconDisc icon="award" />
        <View className="flex-1">
          <Text variant="card" heading={2}>
            {t('exam.title')}
          </Text>
          <Text variant="small" className="text-ink-muted">
            {certificate ? t('exam.passedNote') : terms.join(' · ')}
          </Text>
        </View>
      </View>
      {certificate ? (
        <Button
          label={t('exam.viewCertificate')}
          onPress={() => navigation.navigate('Certificate', { id: certificate.id })}
        />
      ) : (
        <>
          <Button
            label={isRunning ? t('exam.resume') : t('exam.take')}
            icon={lessonsLeft > 0 ? 'lock' : undefined}
            // An open attempt can be answered offline, so nothing bars the way back into it.
            disabled={!isRunning && (obstacle !== undefined || state?.status === 'cooling_down')}
            onPress={() => navigation.navigate('Exam', { course: course.slug })}
          />
          {state?.status === 'cooling_down' && <Cooldown endsAt={state.cooldown_ends_at} />}
          {!isRunning && obstacle !== undefined && (
            <Text variant="small" className="text-center text-ink-muted">
              {obstacle}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
