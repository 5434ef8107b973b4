import { afterEach, expect, it, vi } from 'vitest';
import { randomStream } from './random';
import { simulate } from './simulate';

afterEach(() => vi.unstubAllEnvs());

it('gives the same world in any time zone, and another under another seed', () => {
  const inZone = (zone: string, seed?: number) => {
    vi.stubEnv('TZ', zone);
    const { customers, orders, deliveries } = simulate('twin', seed);
    return JSON.stringify([customers, orders, deliveries]);
  };
  const east = inZone('Pacific/Auckland');
  expect(inZone('America/Los_Angeles') === east).toBe(true);
  expect(inZone('Pacific/Auckland', 2) === east).toBe(false);
});

it('keeps named random streams apart', () => {
  const first = randomStream(1, 'orders').uniform();
  const orders = randomStream(1, 'orders');
  expect(randomStream(1, 'stock').uniform()).not.toBe(first);
  expect(orders.uniform()).toBe(first);
});
