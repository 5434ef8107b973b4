import type { PaidPlan, Plans } from '@datacairn/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServerButton } from '@/components/features/exam/components/ServerButton';
import { Badge } from '@/components/ui/Badge';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Option } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';

import type { Checkout } from '../hooks/use-checkout';

export function PlanPicker({ plans, checkout }: Plans & { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<PaidPlan>('yearly');
  const yearly = plans.find(({ plan }) => plan === 'yearly');
  const monthly = plans.find(({ plan }) => plan === 'monthly');

  if (!yearly || !monthly) return <Notice message={t('errors.billing_unavailable')} />;
  const saving = Math.floor(100 - (100 * yearly.price) / (12 * monthly.price));

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t('paywall.plans')} className="gap-3 md:flex-row">
        {[yearly, monthly].map(({ plan, price, currency }) => (
          <Option
            key={plan}
            selected={plan === chosen}
            className="py-2.5 md:flex-1 md:py-4"
            onPress={() => setChosen(plan)}
          >
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text typeface="heavy">{t(`plan.${plan}`)}</Text>
              {plan === 'yearly' && saving > 0 && (
                <Badge
                  className="border border-brand py-0.5"
                  label={t('paywall.saving', { percent: format.percent(saving) })}
                />
              )}
            </View>
            <Text className="text-ink-muted">
              {t(`paywall.price.${plan}`, { price: format.money(price, currency) })}
            </Text>
          </Option>
        ))}
      </View>
      <ServerButton
        size="large"
        label={t('paywall.subscribe')}
        // A second checkout would charge again for a payment that is only late.
        disabled={checkout.state === 'paid' || checkout.state === 'delayed'}
        busy={checkout.start.isPending}
        onPress={() => checkout.start.mutate(chosen)}
      />
      <ErrorNotice error={checkout.start.error} />
      <Text variant="small" className="text-center text-ink-muted">
        {t('paywall.terms')}
      </Text>
    </View>
  );
}
