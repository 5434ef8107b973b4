export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

// Text copied from a right-to-left mail often carries invisible direction marks.
const INVISIBLE = /\p{Cf}/gu;
const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function normaliseEmail(typed: string): string {
  return typed.replace(INVISIBLE, '').trim().toLowerCase();
}

/** A typed or pasted code without spaces or dashes, its digits in ASCII. */
export function normaliseCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
