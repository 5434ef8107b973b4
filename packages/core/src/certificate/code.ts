import { normaliseCode } from '../names';

/** Crockford's base 32, which leaves out I, L, O and U. */
export const CERTIFICATE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CERTIFICATE_CODE_LENGTH = 10;

const CODE = new RegExp(`^[${CERTIFICATE_CODE_ALPHABET}]{${CERTIFICATE_CODE_LENGTH}}$`);

/** Latin slips, then the Greek and Cyrillic capitals that look the same as a code's character. */
const LOOK_ALIKES = {
  '0': 'OΟО',
  '1': 'ILİΙІ',
  A: 'ΑА',
  B: 'ΒВ',
  C: 'С',
  E: 'ΕЕ',
  H: 'ΗН',
  J: 'Ј',
  K: 'ΚК',
  M: 'ΜМ',
  N: 'Ν',
  P: 'ΡР',
  S: 'Ѕ',
  T: 'ΤТ',
  X: 'ΧХ',
  Y: 'ΥУ',
  Z: 'Ζ',
};

function meantBy(capital: string): string {
  return Object.entries(LOOK_ALIKES).find(([, slips]) => slips.includes(capital))?.[0] ?? capital;
}

/** The code that someone meant by what they typed or pasted, be it the whole link; else null. */
export function readCertificateCode(typed: string): string | null {
  const code = normaliseCode(/\/verify\/([^/?#]+)/i.exec(typed)?.[1] ?? typed)
    .replace(/[\p{P}<>]/gu, '')
    .toUpperCase()
    .replace(/\p{L}/gu, meantBy);
  return CODE.test(code) ? code : null;
}
