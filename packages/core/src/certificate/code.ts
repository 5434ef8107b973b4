import { normaliseCode } from '../names';

/** Crockford's base 32, which leaves out I, L, O and U. */
export const CERTIFICATE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CERTIFICATE_CODE_LENGTH = 10;

const CODE = new RegExp(`^[${CERTIFICATE_CODE_ALPHABET}]{${CERTIFICATE_CODE_LENGTH}}$`);

/** The code that someone meant by what they typed or pasted, be it the whole link; else null. */
export function readCertificateCode(typed: string): string | null {
  const code = normaliseCode(/\/verify\/([^/?#]+)/i.exec(typed)?.[1] ?? typed)
    .replace(/[iIlLıİ]/g, '1')
    .replace(/[oO]/g, '0')
    .toUpperCase();
  return CODE.test(code) ? code : null;
}
