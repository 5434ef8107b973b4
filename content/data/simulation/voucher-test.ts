import { range } from 'd3-array';
import type { Shopper } from './customers';
import { francs } from './money';
import { randomStream } from './random';
import type { Prospect } from './world';

export const VOUCHER = { code: 'WELCOME30', discount: francs(30), minimumGoods: francs(50) };

const PROSPECTS_PER_ARM = 10_000;

/** Hides each arm's buyers among the prospects who never ordered. */
export function drawProspects(
  seed: number,
  scale: number,
  shoppers: readonly Shopper[],
): Prospect[] {
  const prospects = (['control', 'treatment'] as const).flatMap((arm) => {
    const buyers = shoppers.filter(({ voucherArm }) => voucherArm === arm);
    return range(PROSPECTS_PER_ARM * scale).map((place) => ({
      arm,
      customerId: buyers[place]?.customer.id ?? null,
    }));
  });
  return randomStream(seed, 'prospects')
    .shuffled(prospects)
    .map((prospect, index) => ({ id: index + 1, ...prospect }));
}
