import { isOverdue, wouldRenew } from '@datacairn/core/access';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/i18n/use-format';
import { useEntitlement, useHasPro } from '@/src/queries/entitlement';

/** The learner's plan, and when it renews or ends. */
export function usePlanSummary(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const entitlement = useEntitlement().data;
  const hasPro = useHasPro();

  if (!entitlement?.current_period_end) return t('plan.free');
  const hasEnded = !hasPro && !isOverdue(entitlement);
  if (hasEnded || entitlement.plan === 'none') return t('plan.ended');
  const terms = {
    plan: t(`plan.${entitlement.plan}`),
    date: format.date(entitlement.current_period_end),
  };
  if (entitlement.status === 'past_due') return t('plan.pastDue', terms);
  return wouldRenew(entitlement) ? t('plan.renews', terms) : t('plan.ends', terms);
}
