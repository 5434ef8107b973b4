import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSubmitExam } from '@/src/queries/exam';

import { ServerButton } from './ServerButton';

interface SubmitDialogProps {
  courseId: string;
  attemptId: string;
  openQuestions: number;
  onClose: () => void;
}

export function SubmitDialog({
  courseId,
  attemptId,
  openQuestions,
  onClose,
}: SubmitDialogProps): ReactNode {
  const { t } = useTranslation();
  const submit = useSubmitExam(courseId, attemptId);
  const isComplete = openQuestions === 0;
  return (
    <Dialog title={t('exam.confirmTitle')} onClose={onClose}>
      {!isComplete && (
        <Notice tone="warning" message={t('exam.openQuestions', { count: openQuestions })} />
      )}
      <Text className="text-ink-muted">{t('exam.confirmMessage')}</Text>
      <ServerButton
        variant={isComplete ? 'primary' : 'secondary'}
        label={t('question.submit')}
        busy={submit.isPending}
        onPress={() => submit.mutate()}
      />
      <Button
        variant={isComplete ? 'secondary' : 'primary'}
        label={t('exam.keepWorking')}
        onPress={onClose}
      />
    </Dialog>
  );
}
