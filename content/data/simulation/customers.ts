import type { Arrival } from './arrivals';
import { identityMaker } from './identities';
import { randomStream } from './random';
import type { Customer } from './world';

const SEGMENTS = { single: 45, family: 43, business: 12 };
const UNREFERRED_CHANNELS = { organic: 43, search: 33, social: 24 };
/** Among those who came without a voucher, which makes 15% of everyone. */
const REFERRED_SHARE = 0.164;
/** The share of referrals made by customers who were referred themselves. */
const PASSED_ON_SHARE = 0.5;
const LONGEST_CHAIN = 5;

/** A customer, with what only the simulation knows about them. */
export interface Shopper extends Arrival {
  customer: Customer;
  /** Referrals between the chain's founder and this customer. */
  referralDepth: number;
}

export function drawShoppers(seed: number, arrivals: readonly Arrival[]): Shopper[] {
  const random = randomStream(seed, 'customers');
  const drawIdentity = identityMaker(seed);
  const shoppers: Shopper[] = [];

  function drawReferrer({ signupDay }: Arrival): Shopper | null {
    if (!random.chance(REFERRED_SHARE)) return null;
    const buyers = shoppers.filter(
      ({ kind, firstDay, referralDepth }) =>
        kind === 'regular' && firstDay < signupDay && referralDepth < LONGEST_CHAIN,
    );
    if (buyers.length === 0) return null;
    const referred = buyers.filter(({ referralDepth }) => referralDepth > 0);
    return random.pick(referred.length > 0 && random.chance(PASSED_ON_SHARE) ? referred : buyers);
  }

  for (const arrival of arrivals) {
    const hasVoucher = arrival.voucherArm === 'treatment';
    const referrer = hasVoucher ? null : drawReferrer(arrival);
    const ownChannel = referrer ? 'referral' : random.choose(UNREFERRED_CHANNELS);
    const segment = arrival.kind === 'bargain-hunter' ? 'single' : random.choose(SEGMENTS);
    shoppers.push({
      referralDepth: referrer ? referrer.referralDepth + 1 : 0,
      customer: {
        id: shoppers.length + 1,
        signupDay: arrival.signupDay,
        segment,
        channel: hasVoucher ? 'voucher' : ownChannel,
        referrerId: referrer?.customer.id ?? null,
        ...drawIdentity(segment),
      },
      ...arrival,
    });
  }
  return shoppers;
}
