import { flatGroup, sum } from 'd3-array';
import type { Random } from '../../simulation/random';
import { day, dayOf, MINUTE, type Day, type Moment } from '../../simulation/time';
import { dealer, sample } from '../planting';
import type { Device, Visit } from './visits';

const STEPS = ['visit', 'product', 'cart', 'checkout', 'purchase'] as const;
export type Step = (typeof STEPS)[number];

export interface TimedStep {
  step: Step;
  at: Moment;
}

const MEDIAN_SECONDS_TO_REACH = { visit: 0, product: 40, cart: 120, checkout: 300, purchase: 170 };
const LONGEST_STEP = 25 * MINUTE;

const USUAL_COMPLETION = 0.68;
const ANDROID_FAULT = { from: day('2025-11-10'), to: day('2025-11-16'), completion: 0.35 };

function completionRate(date: Day, device: Device): number {
  const isFaulty = device === 'android' && date >= ANDROID_FAULT.from && date <= ANDROID_FAULT.to;
  return isFaulty ? ANDROID_FAULT.completion : USUAL_COMPLETION;
}

/** Orders are given, so each day and device gets the failed checkouts that its rate implies. */
function drawFailedCheckouts(visits: Visit[], random: Random): Visit[] {
  return flatGroup(
    visits,
    (visit) => dayOf(visit.endsAt),
    (visit) => visit.device,
  ).flatMap(([date, device, peers]) => {
    const browsing = peers.filter((visit) => !visit.order);
    const expected = (peers.length - browsing.length) * (1 / completionRate(date, device) - 1);
    const count = Math.floor(expected * random.uniform(0.75, 1.25) + random.uniform());
    return sample(random, browsing, count);
  });
}

/** Decides how far down the funnel each of these visits gets. */
export function lastStepDealer(visits: Visit[], random: Random): (visit: Visit) => Step {
  const failedCheckouts = new Set(drawFailedCheckouts(visits, random));
  const dealEarlyExit = dealer(random, { visit: 8, product: 7, cart: 2 });
  return (visit) => {
    if (visit.order) return 'purchase';
    return failedCheckouts.has(visit) ? 'checkout' : dealEarlyExit();
  };
}

/** The steps up to `last`, ending at `endsAt` and hurried if they would start before `earliest`. */
export function timeSteps(
  last: Step,
  { earliest, endsAt }: { earliest: Moment; endsAt: Moment },
  random: Random,
): TimedStep[] {
  const steps = STEPS.slice(0, STEPS.indexOf(last) + 1);
  const waits = steps.map((step) =>
    Math.min(MEDIAN_SECONDS_TO_REACH[step] * random.logNormal(1, 0.8), LONGEST_STEP),
  );
  const pace = Math.min(1, (endsAt - earliest) / Math.max(1, sum(waits)));
  return steps.map((step, i) => ({
    step,
    at: endsAt - Math.floor(pace * sum(waits.slice(i + 1))),
  }));
}
