import type { Certificate } from '@datacairn/core/api';
import type { CertificateLayout } from '@datacairn/core/certificate';
import type { Locale } from '@datacairn/core/locale';

/** How a certificate leaves the app on this platform. */
export interface Handover {
  savePdf: (certificate: Certificate, layout: CertificateLayout, locale: Locale) => Promise<void>;
  /** Resolves to false where there is no share sheet. */
  shareLink: (url: string) => Promise<boolean>;
}
