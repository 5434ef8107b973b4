import type { Certificate } from '../api';
import { PRODUCT_NAME } from '../brand';
import { localise, type Locale } from '../locale';

/** The fields of a LinkedIn "Licenses & certifications" entry, under LinkedIn's own names. */
export interface ProfileEntry {
  name: string;
  organizationName: string;
  issueYear: string;
  /** January is 1. */
  issueMonth: string;
  certUrl: string;
  certId: string;
}

/** The day of issue in UTC, so that holder and verifier read the same date wherever they are. */
export function certificateDate(issuedAt: string, locale: Locale): string {
  return new Date(issuedAt).toLocaleDateString(locale === 'en' ? 'en-GB' : locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

export function profileEntry(certificate: Certificate, locale: Locale): ProfileEntry {
  const issued = new Date(certificate.issued_at);
  return {
    name: localise(certificate.course_title, locale),
    organizationName: PRODUCT_NAME,
    issueYear: String(issued.getUTCFullYear()),
    issueMonth: String(issued.getUTCMonth() + 1),
    certUrl: certificate.url,
    certId: certificate.code,
  };
}

export function linkedInUrl(entry: ProfileEntry): string {
  const query = new URLSearchParams({ startTask: 'CERTIFICATION_NAME', ...entry });
  return `https://www.linkedin.com/profile/add?${query.toString()}`;
}

/** Plain ASCII, which every file system and mail client keeps. */
export function certificateFileName({ course_title, code }: Certificate): string {
  const words = course_title.en.match(/[A-Za-z0-9]+/g) ?? [];
  return `${[PRODUCT_NAME, ...words, code].join('-')}.pdf`;
}
