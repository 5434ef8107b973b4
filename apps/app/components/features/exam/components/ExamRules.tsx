import type { Course } from '@datacairn/core/api';
import { EXAM_COOLDOWN_HOURS, EXAM_MINUTES } from '@datacairn/core/exam';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CheckedItem } from '@/components/ui/CheckedItem';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { useStartExam } from '@/src/queries/exam';
import { useProfile } from '@/src/stores/session.store';

import { ServerButton } from './ServerButton';

export function ExamRules({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useProfile()?.display_name ?? '';
  const start = useStartExam(course.id);
  const rules: [IconName, string][] = [
    ['help-circle', t('exam.rule.questions', { count: course.exam_question_count })],
    ['clock', t('exam.rule.time', { count: EXAM_MINUTES })],
    ['save', t('exam.rule.saving')],
    ['target', t('exam.rule.pass', { mark: format.percent(course.pass_mark) })],
    ['rotate-ccw', t('exam.rule.retake', { count: EXAM_COOLDOWN_HOURS })],
    ['award', t('exam.rule.name', { name })],
  ];

  return (
    <>
      <Card className="gap-4">
        <Text variant="card" heading={2}>
          {t('exam.rules')}
        </Text>
        {rules.map(([icon, rule]) => (
          <CheckedItem key={icon} icon={icon}>
            <Text>{rule}</Text>
          </CheckedItem>
        ))}
      </Card>
      <ServerButton
        size="large"
        label={t('exam.start')}
        busy={start.isPending}
        onPress={() => start.mutate()}
      />
    </>
  );
}
