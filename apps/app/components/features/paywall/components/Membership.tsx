import type { CatalogueCourse } from '@datacairn/core/api';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useGoHome } from '@/src/hooks/use-go-back';

import { usePlanSummary } from '../hooks/use-plan-summary';
import { ManageButton } from './ManageButton';

/** The Paywall for someone who has Pro. */
export function Membership({ course }: { course?: CatalogueCourse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = useGoHome();
  return (
    <>
      <Notice tone="brand" title={t('paywall.active')} message={usePlanSummary()} />
      <View className="gap-3">
        {course ? (
          <Button
            label={t('paywall.openCourse')}
            trailingIcon="arrow-right"
            onPress={() =>
              navigation.dispatch(StackActions.replace('Course', { course: course.slug }))
            }
          />
        ) : (
          <Button label={t('paywall.browse')} trailingIcon="arrow-right" onPress={goHome} />
        )}
        <ManageButton variant="secondary" />
      </View>
    </>
  );
}
