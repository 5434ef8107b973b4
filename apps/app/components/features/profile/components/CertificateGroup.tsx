import { certificateDate } from '@datacairn/core/certificate';
import { localise } from '@datacairn/core/locale';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/ui/QueryState';
import { useLocale } from '@/src/i18n/use-locale';
import { useCertificates } from '@/src/queries/certificates';

import { GroupRow, RowGroup } from './RowGroup';

export function CertificateGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const certificates = useCertificates();
  return (
    <RowGroup title={t('profile.certificates')}>
      {!certificates.data && <QueryState query={certificates} blocks={[68]} />}
      {certificates.data?.length === 0 && (
        <GroupRow
          icon="award"
          tone="neutral"
          label={t('profile.noCertificates')}
          value={t('profile.earnCertificate')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Catalogue' })}
        />
      )}
      {certificates.data?.map(({ id, course_title, issued_at }) => (
        <GroupRow
          key={id}
          icon="award"
          label={localise(course_title, locale)}
          value={certificateDate(issued_at, locale)}
          onPress={() => navigation.navigate('Certificate', { id })}
        />
      ))}
    </RowGroup>
  );
}
