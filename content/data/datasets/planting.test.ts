import { describe, expect, it } from 'vitest';
import { randomStream } from '../simulation/random';
import { dealer, quota, redrawUntil, sample } from './planting';

const repeat = <T>(times: number, draw: () => T) => Array.from({ length: times }, draw);

describe.each([1, 2, 3])('planting under seed %i', (seed) => {
  const random = randomStream(seed, 'test');

  it('deals each whole deck in its exact proportions', () => {
    const deal = dealer(random, { a: 3, b: 1, never: 0 });
    expect(repeat(4, deal).sort()).toEqual(['a', 'a', 'a', 'b']);
    expect(repeat(4, deal).sort()).toEqual(['a', 'a', 'a', 'b']);
  });

  it('meets a quota exactly', () => {
    expect(repeat(600, quota(random, 1, 200)).filter(Boolean)).toHaveLength(3);
  });

  it('samples without repeats, rounding the count', () => {
    expect(new Set(sample(random, [1, 2, 3, 4, 5], 3.6)).size).toBe(4);
  });

  it('redraws until a draw is accepted, but not for ever', () => {
    const roll = () => random.int(1, 6);
    expect(redrawUntil(roll, (pips) => pips === 6)).toBe(6);
    expect(() => redrawUntil(roll, (pips) => pips === 7)).toThrow('nothing acceptable');
  });
});
