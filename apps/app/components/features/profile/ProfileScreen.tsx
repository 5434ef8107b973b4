import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlanSummary } from '@/components/features/paywall/hooks/use-plan-summary';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SplitView } from '@/components/layout/SplitView';
import { Button } from '@/components/ui/Button';
import { useProfile } from '@/src/stores/session.store';
import { signOut } from '@/src/sync/session';

import { CertificateGroup } from './components/CertificateGroup';
import { Identity } from './components/Identity';
import { PreferenceGroup } from './components/PreferenceGroup';
import { GroupRow, RowGroup } from './components/RowGroup';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const plan = usePlanSummary();
  if (!profile) return null;

  return (
    <Screen>
      <ScrollArea className="pt-5">
        <SplitView asideFirst asideWidth={320} aside={<Identity profile={profile} />}>
          <CertificateGroup />
          <PreferenceGroup profile={profile} />
          <RowGroup title={t('profile.account')}>
            <GroupRow
              icon="star"
              label={t('profile.subscription')}
              value={plan}
              onPress={() => navigation.navigate('Paywall')}
            />
            <GroupRow
              icon="hard-drive"
              label={t('profile.storage')}
              onPress={() => navigation.navigate('Storage')}
            />
            <GroupRow
              icon="shield"
              label={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
          <View className="gap-3 md:flex-row">
            <Button
              variant="secondary"
              icon="log-out"
              className="md:flex-1"
              label={t('profile.signOut')}
              onPress={signOut}
            />
            <Button
              variant="danger"
              icon="trash-2"
              className="md:flex-1"
              label={t('deleteAccount.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </View>
        </SplitView>
      </ScrollArea>
    </Screen>
  );
}
