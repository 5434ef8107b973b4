import { createHash } from 'node:crypto';
import { bisectRight, cumsum, shuffler } from 'd3-array';
import {
  randomExponential,
  randomGamma,
  randomLcg,
  randomLogNormal,
  randomNormal,
  randomPoisson,
} from 'd3-random';
import { required } from './required';

export interface Random {
  /** Uniform in [min, max); [0, 1) by default. */
  uniform(min?: number, max?: number): number;
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  chance(probability: number): boolean;
  normal(mean: number, deviation: number): number;
  logNormal(median: number, sigma: number): number;
  exponential(mean: number): number;
  gamma(shape: number, mean: number): number;
  poisson(mean: number): number;
  pick<T>(items: readonly T[]): T;
  /** One key, in proportion to its weight: `choose({ app: 3, web: 1 })`. */
  choose<K extends string>(weights: Readonly<Record<K, number>>): K;
  /** For many weighted draws from one list. */
  sampler<T>(items: readonly T[], weight: (item: T, index: number) => number): () => T;
  shuffled<T>(items: readonly T[]): T[];
}

/**
 * The random stream called `name` under `seed`. Streams are independent of one another, so
 * drawing more from one, or adding another, changes no other table.
 */
export function randomStream(seed: number, name: string): Random {
  const state = createHash('sha256').update(`${seed}/${name}`).digest().readUInt32BE();
  const source = randomLcg(state / 2 ** 32);
  const normal = randomNormal.source(source)();
  const logNormal = randomLogNormal.source(source);
  const exponential = randomExponential.source(source)(1);
  const gamma = randomGamma.source(source);
  const poisson = randomPoisson.source(source);
  const shuffle = shuffler(source);

  const random: Random = {
    uniform: (min = 0, max = 1) => min + source() * (max - min),
    int: (min, max) => Math.floor(random.uniform(min, max + 1)),
    chance: (probability) => source() < probability,
    normal: (mean, deviation) => mean + deviation * normal(),
    logNormal: (median, sigma) => logNormal(Math.log(median), sigma)(),
    exponential: (mean) => mean * exponential(),
    gamma: (shape, mean) => gamma(shape, mean / shape)(),
    poisson: (mean) => poisson(mean)(),
    pick: (items) => required(items[random.int(0, items.length - 1)], 'an item to pick'),
    choose<K extends string>(weights: Readonly<Record<K, number>>): K {
      return random.sampler(Object.keys(weights) as K[], (key) => weights[key])();
    },
    sampler<T>(items: readonly T[], weight: (item: T, index: number) => number): () => T {
      const bounds = cumsum(items.map(weight));
      const total = required(bounds.at(-1), 'an item to sample');
      return () => required(items[bisectRight(bounds, source() * total)], 'a positive weight');
    },
    shuffled: (items) => shuffle([...items]),
  };
  return random;
}
