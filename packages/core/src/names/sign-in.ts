import punycode from 'punycode.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const MAX_EMAIL_LENGTH = 254;

// Text copied from a right-to-left mail often carries invisible direction marks.
const INVISIBLE = /\p{Cf}/gu;
const DOMAIN = /[^@]+$/;
const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** A domain such as müller.ch becomes ASCII, as mail servers and some browsers write it. */
export function normaliseEmail(typed: string): string {
  const address = typed.replace(INVISIBLE, '').trim().toLowerCase().normalize('NFC');
  // Encoding takes quadratic time, and a longer address is refused anyway.
  return address.length > MAX_EMAIL_LENGTH ? address : address.replace(DOMAIN, punycode.toASCII);
}

/** A typed or pasted code without spaces or dashes, its digits in ASCII. */
export function normaliseCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
