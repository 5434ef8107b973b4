import { range, sort } from 'd3-array';
import { randomStream } from './random';
import { seasonWeight } from './seasons';
import { day, daysBetween, FIRST_DAY, LAST_DAY, type Day } from './time';
import type { Arm } from './world';

const CUSTOMERS = 6000;
const BROWSERS = 500;
const BARGAIN_HUNTERS = 375;
/** Prospects in each arm of the voucher test who would have bought with or without one. */
const REGULARS_PER_ARM = 125;
const VOUCHER_TEST = { first: day('2024-03-01'), last: day('2024-05-31') };
const OPENING_RUSH_DAYS = 60;
const GROWTH_OVER_PERIOD = 0.25;

/** How and when someone became a customer. */
export interface Arrival {
  /** Browsers sign up and never order; bargain hunters come only because of the voucher. */
  kind: 'regular' | 'browser' | 'bargain-hunter';
  signupDay: Day;
  /** The day of the first order, which a browser never places. */
  firstDay: Day;
  voucherArm: Arm | null;
}

function arrivalWeight(date: Day): number {
  const age = date - FIRST_DAY;
  const trend = 1 + (GROWTH_OVER_PERIOD * age) / (LAST_DAY - FIRST_DAY);
  return trend * seasonWeight(date) * (age < OPENING_RUSH_DAYS ? 2 : 1);
}

/** Everyone who ever signs up, earliest first. */
export function drawArrivals(seed: number, scale: number): Arrival[] {
  const random = randomStream(seed, 'arrivals');
  const scaled = (count: number): number => Math.round(count * scale);
  const anyDay = random.sampler(daysBetween(FIRST_DAY, LAST_DAY), arrivalWeight);
  const testDay = random.sampler(daysBetween(VOUCHER_TEST.first, VOUCHER_TEST.last), arrivalWeight);

  function arrive(kind: Arrival['kind'], firstDay: Day, voucherArm: Arm | null): Arrival {
    const hesitation = random.chance(0.6) ? 0 : Math.ceil(random.exponential(4));
    const earliest = voucherArm ? VOUCHER_TEST.first : FIRST_DAY;
    return { kind, firstDay, voucherArm, signupDay: Math.max(earliest, firstDay - hesitation) };
  }

  const openArms = range(scaled(REGULARS_PER_ARM)).flatMap((): Arm[] => ['control', 'treatment']);
  const regulars = range(scaled(CUSTOMERS) - scaled(BROWSERS) - scaled(BARGAIN_HUNTERS)).map(() => {
    const firstDay = anyDay();
    const isDuringTest = firstDay >= VOUCHER_TEST.first && firstDay <= VOUCHER_TEST.last;
    return arrive('regular', firstDay, isDuringTest ? (openArms.pop() ?? null) : null);
  });
  const everyone = [
    ...regulars,
    ...range(scaled(BROWSERS)).map(() => arrive('browser', anyDay(), null)),
    ...range(scaled(BARGAIN_HUNTERS)).map(() => arrive('bargain-hunter', testDay(), 'treatment')),
  ];
  return sort(random.shuffled(everyone), ({ signupDay }) => signupDay);
}
