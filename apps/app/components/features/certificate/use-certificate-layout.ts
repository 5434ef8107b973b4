import type { Certificate } from '@datacairn/core/api';
import { certificateLayout, type CertificateLayout } from '@datacairn/core/certificate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/src/i18n/use-locale';

export function useCertificateLayout(certificate: Certificate): CertificateLayout {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(
    () => certificateLayout(certificate, locale, (key) => t(key)),
    [certificate, locale, t],
  );
}
