import type { Certificate } from '@datacairn/core/api';
import { linkedInUrl, profileEntry } from '@datacairn/core/certificate';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useLocale } from '@/src/i18n/use-locale';
import { showToast } from '@/src/stores/toast.store';

import { handover } from '../handover';
import { useCertificateLayout } from '../use-certificate-layout';
import { ProfileEntryDialog } from './ProfileEntryDialog';

export function CertificateActions({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const layout = useCertificateLayout(certificate);
  const entry = profileEntry(certificate, locale);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const pdf = useMutation({ mutationFn: () => handover.savePdf(certificate, layout, locale) });
  const share = useMutation({
    async mutationFn() {
      if (await handover.shareLink(certificate.url)) return;
      await setStringAsync(certificate.url);
      showToast(t('certificateScreen.linkCopied'));
    },
  });

  function addToProfile(): void {
    setIsEntryOpen(true);
    // Unlike expo-linking's, this opens a new tab on the web, so the fields stay at hand.
    void Linking.openURL(linkedInUrl(entry));
  }

  return (
    <View className="gap-3">
      <Button icon="share-2" label={t('certificateScreen.share')} onPress={() => share.mutate()} />
      <Button
        variant="secondary"
        icon="download"
        label={t('certificateScreen.download')}
        busy={pdf.isPending}
        onPress={() => pdf.mutate()}
      />
      <Button
        variant="secondary"
        icon="linkedin"
        label={t('certificateScreen.addToProfile')}
        onPress={addToProfile}
      />
      <ErrorNotice error={pdf.error ?? share.error} />
      {isEntryOpen && <ProfileEntryDialog entry={entry} onClose={() => setIsEntryOpen(false)} />}
    </View>
  );
}
