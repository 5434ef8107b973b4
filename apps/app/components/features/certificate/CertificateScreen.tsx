import { certificateDate } from '@datacairn/core/certificate';
import { localise } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/boundary/NotFoundScreen';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SplitView } from '@/components/layout/SplitView';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { useLocale } from '@/src/i18n/use-locale';
import { useCertificates } from '@/src/queries/certificates';

import { CertificateActions } from './components/CertificateActions';
import { CertificateArtwork } from './components/CertificateArtwork';
import { Fact } from './components/Fact';

export function CertificateScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const certificates = useCertificates();
  const certificate = certificates.data?.find((candidate) => candidate.id === id);

  if (certificates.isSuccess && !certificates.isFetching && !certificate) return <NotFoundScreen />;
  return (
    <Screen>
      <Header title={t('certificateScreen.title')} />
      <ScrollArea>
        {certificate ? (
          <SplitView
            asideWidth={380}
            aside={
              <>
                <CertificateActions certificate={certificate} />
                <Card>
                  <Fact label={t('verificationPage.name')} value={certificate.issued_name} />
                  <Fact
                    label={t('verificationPage.course')}
                    value={localise(certificate.course_title, locale)}
                  />
                  <Fact
                    label={t('certificateDocument.issued')}
                    value={certificateDate(certificate.issued_at, locale)}
                  />
                  <Fact
                    canCopy
                    isLiteral
                    label={t('certificateDocument.code')}
                    value={certificate.code}
                  />
                </Card>
              </>
            }
          >
            <CertificateArtwork certificate={certificate} />
          </SplitView>
        ) : (
          <QueryState query={certificates} blocks={[250, 56, 56]} />
        )}
      </ScrollArea>
    </Screen>
  );
}
