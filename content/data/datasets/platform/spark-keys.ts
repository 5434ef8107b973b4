import { range, rollup, sum } from 'd3-array';
import { randomStream } from '../../simulation/random';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { perWorld } from '../per-world';

export const PARTITIONS = 200;
const KEYS = 5_000;
const HOT_KEY = 0;

/** Rows by join key; a key is its position. */
const keyRowsOf = perWorld((world): number[] => {
  const random = randomStream(world.seed, 'spark-keys');
  const known = range(1, KEYS).map(() => Math.ceil(random.logNormal(15_000, 1)));
  const hotShare = random.uniform(0.37, 0.43);
  return [Math.round((sum(known) * hotShare) / (1 - hotShare)), ...known];
});

/** Rows by partition, with the hot key split evenly over `salts`, remainder to the lowest. */
export function partitionLoads(world: World, salts: number): number[] {
  const pieces = keyRowsOf(world).flatMap((rows, key) => {
    const parts = key === HOT_KEY ? salts : 1;
    return range(parts).map((salt) => ({
      partition: (key + salt) % PARTITIONS,
      rows: Math.ceil((rows - salt) / parts),
    }));
  });
  const loads = rollup(
    pieces,
    (own) => sum(own, (piece) => piece.rows),
    (piece) => piece.partition,
  );
  return range(PARTITIONS).map((partition) => loads.get(partition) ?? 0);
}

export const sparkKeys = defineTable({
  name: 'spark_keys',
  description: 'One row per key of the Spark join. Its partition is key_id modulo 200.',
  rows: keyRowsOf,
  columns: {
    key_id: ['integer', 'The join key; 0 stands for all anonymous visitors.', (_, key) => key],
    row_count: ['integer', 'Click rows with this key.', (rows) => rows],
  },
  sortKey: ['key_id'],
});
