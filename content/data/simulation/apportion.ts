import { cumsum, pairs, sum } from 'd3-array';

/** Splits a whole number into whole parts, in proportion to `weights`, that add up to it exactly. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const allWeight = sum(weights);
  const bounds = Array.from(cumsum(weights), (weight) => Math.round((total * weight) / allWeight));
  return pairs([0, ...bounds], (from, to) => to - from);
}
