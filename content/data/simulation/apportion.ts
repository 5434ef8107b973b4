import { cumsum, sum } from 'd3-array';
import { required } from './required';

/** Splits a whole number among items by weight, into whole parts that add up to it exactly. */
export function apportion<T>(
  total: number,
  items: readonly T[],
  weight: (item: T) => number,
): [item: T, part: number][] {
  const weights = items.map(weight);
  const whole = sum(weights);
  const bounds = cumsum(weights).map((running) => Math.round((total * running) / whole));
  return items.map((item, i) => [item, required(bounds[i], 'a bound') - (bounds[i - 1] ?? 0)]);
}
