export const MAX_NAME_LENGTH = 60;

export type NameProblem = 'empty' | 'too_long' | 'forbidden_character';

// Controls, line breaks, lone surrogates, and the direction embeddings, overrides and isolates.
const FORBIDDEN = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function normaliseName(typed: string): string {
  return typed.trim().normalize('NFC');
}

/** Why a typed display name cannot be saved, or null when it can. */
export function nameProblem(typed: string): NameProblem | null {
  const name = normaliseName(typed);
  if (FORBIDDEN.test(name)) return 'forbidden_character';
  if (!VISIBLE.test(name)) return 'empty';
  return [...name].length > MAX_NAME_LENGTH ? 'too_long' : null;
}
