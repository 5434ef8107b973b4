import type { Centimes } from '../simulation/world';

/** 8450 becomes `84.50`. */
export function francsText(amount: Centimes): string {
  return (amount / 100).toFixed(2);
}
