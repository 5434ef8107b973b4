import { createHmac, randomInt } from 'node:crypto';

/** Hashes a value so that it cannot be guessed from the database alone. */
export type KeyedHash = (purpose: string, ...values: string[]) => string;

export function createKeyedHash(secret: string): KeyedHash {
  return (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
