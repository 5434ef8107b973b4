import type { CatalogueCourse } from '@datacairn/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Outcomes } from '@/components/features/course/components/Outcomes';
import { CheckedItem } from '@/components/ui/CheckedItem';
import { ContentText } from '@/components/ui/ContentText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';
import { useLocale } from '@/src/i18n/use-locale';
import { usePlans } from '@/src/queries/plans';
import type { Tone } from '@/src/theme/tones';

import type { Checkout, CheckoutState } from '../hooks/use-checkout';
import { ManageButton } from './ManageButton';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';

const BENEFITS = ['courses', 'certificates', 'datasets'] as const;
const STATE_TONES: Record<CheckoutState, Tone> = {
  opened: 'neutral',
  paid: 'neutral',
  delayed: 'warning',
  declined: 'danger',
  abandoned: 'warning',
};

export function Offer({
  course,
  checkout,
}: {
  course?: CatalogueCourse;
  checkout: Checkout;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const plans = usePlans();
  const { state } = checkout;
  // On a phone the course comes last, so that the plans and Subscribe need no scrolling.
  const isPhone = useBreakpoint() === 'phone';
  const syllabus = course && (
    <View className="gap-3 md:flex-1">
      <ContentText text={course.title} variant="card" heading={2} />
      <Outcomes outcomes={course.outcomes} />
    </View>
  );
  return (
    <>
      {state && (
        <Notice
          tone={STATE_TONES[state]}
          title={t(`paywall.stateTitle.${state}`)}
          message={t(`paywall.stateMessage.${state}`)}
        />
      )}
      <View className="gap-5 md:flex-row">
        {!isPhone && syllabus}
        <View className="justify-center gap-1 rounded-panel bg-brand-tint px-4 py-3 md:flex-1 md:gap-3 md:p-5">
          {BENEFITS.map((benefit) => (
            <CheckedItem key={benefit} icon="check-circle">
              <Text variant={isPhone ? 'small' : 'body'} className="leading-6">
                {t(`paywall.benefit.${benefit}`)}
              </Text>
            </CheckedItem>
          ))}
          {locale !== 'en' && (
            <CheckedItem icon="info">
              <Text variant={isPhone ? 'small' : 'body'} className="leading-6">
                {t('paywall.inEnglish')}
              </Text>
            </CheckedItem>
          )}
        </View>
      </View>
      {plans.data ? (
        <PlanPicker plans={plans.data.plans} checkout={checkout} />
      ) : (
        <QueryState query={plans} blocks={[84, 84]} />
      )}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <RestoreButton />
        <ManageButton variant="ghost" size="small" />
      </View>
      {isPhone && syllabus}
    </>
  );
}
