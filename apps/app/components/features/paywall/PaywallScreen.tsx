import { isOverdue } from '@datacairn/core/access';
import { localise } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { ActionFill } from '@/components/ui/ActionFill';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useScrollReset } from '@/src/hooks/use-scroll-reset';
import { useLocale } from '@/src/i18n/use-locale';
import { useEntitlement, useHasPro } from '@/src/queries/entitlement';

import { Membership } from './components/Membership';
import { Offer } from './components/Offer';
import { Overdue } from './components/Overdue';
import { useCheckout } from './hooks/use-checkout';
import { useWantedCourse } from './hooks/use-wanted-course';

interface PaywallScreenProps {
  courseSlug: string | undefined;
  /** Set on the way back from the checkout. */
  outcome?: string;
  onClose: () => void;
}

export function PaywallScreen({ courseSlug, outcome, onClose }: PaywallScreenProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const hasPro = useHasPro();
  const entitlement = useEntitlement().data;
  const checkout = useCheckout(outcome);
  const course = useWantedCourse(courseSlug, outcome !== undefined);
  const scrollView = useScrollReset(checkout.state);
  const wayIn =
    entitlement && isOverdue(entitlement) ? (
      <Overdue />
    ) : (
      <Offer course={course} checkout={checkout} />
    );

  return (
    <Screen>
      <ScrollArea ref={scrollView} width="text">
        <View className="border-line md:overflow-hidden md:rounded-card md:border md:bg-card">
          <View className="items-center gap-1 overflow-hidden rounded-card bg-action p-5 md:rounded-none md:p-6">
            <ActionFill radius={0} />
            <IconButton
              icon="x"
              colour="white"
              label={t('common.close')}
              className="absolute end-3 top-3 bg-black/20 web:!outline-white"
              onPress={onClose}
            />
            <View className="mb-2 h-[64px] w-[64px] -rotate-6 items-center justify-center rounded-input bg-white md:h-[80px] md:w-[80px]">
              <Logo size={48} />
            </View>
            <Text variant="hero" heading={1} className="text-center text-white">
              {t('paywall.title')}
            </Text>
            <Text className="text-center text-white">
              {course
                ? t('paywall.leadForCourse', { course: localise(course.title, locale) })
                : t('paywall.lead')}
            </Text>
          </View>
          <View className="gap-4 pt-4 md:gap-5 md:p-8">
            {hasPro ? <Membership course={course} /> : wayIn}
          </View>
        </View>
      </ScrollArea>
    </Screen>
  );
}
