import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useTimeLeft } from '@/src/exam/use-time-left';
import { useFormat } from '@/src/i18n/use-format';

export function Cooldown({ endsAt }: { endsAt: string }): ReactNode {
  const { t } = useTranslation();
  const time = useFormat().duration(useTimeLeft(endsAt));
  return (
    <Notice role="timer" aria-live="off" icon="clock" message={t('exam.cooldown', { time })} />
  );
}
