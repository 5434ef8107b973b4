/** Unwraps a lookup that can only miss if the generator itself is wrong. */
export function required<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`The data generator expected ${what}.`);
  return value;
}
