import type { Goal } from '@datacairn/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function GoalText({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text typeface="bold">{t(`level.${goal}`)}</Text>
      <Text variant="small" className="text-ink-muted">
        {t(`onboarding.goal.${goal}`)}
      </Text>
    </>
  );
}
