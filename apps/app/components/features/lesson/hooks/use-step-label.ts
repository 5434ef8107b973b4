import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';

import type { Step } from '../steps';

const ICONS: Record<Step['kind'], IconName> = {
  text: 'book-open',
  lab: 'code',
  quiz: 'help-circle',
};

export function useStepLabel(): (step: Step) => { label: string; icon: IconName } {
  const { t } = useTranslation();
  return (step) => ({
    label:
      step.kind === 'lab'
        ? t('lesson.step.lab', { number: step.lab.order })
        : t(`lesson.step.${step.kind}`),
    icon: step.isPassed ? 'check' : ICONS[step.kind],
  });
}
