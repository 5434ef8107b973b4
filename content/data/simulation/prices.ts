import { range, sort } from 'd3-array';
import { roundTo } from './money';
import { randomStream, type Random } from './random';
import { day, FIRST_DAY, weekStart, type Day } from './time';
import type { Centimes, PricePeriod, Product } from './world';

export const COFFEE = 'Coffee';

const START_OF_2024 = day('2024-01-01');
const START_OF_2025 = day('2025-01-01');
const YEARLY_RISE = 1.02;
const DAIRY_COST_RISE_2025 = 1.12;
const WEEKS_A_YEAR = 52;
const COFFEE_CUTS = [0.9, 0.8];
const WEEKS_A_YEAR_PER_CUT = 9;

type ListTerms = Pick<Product, 'listPrice' | 'unitCost'>;

/** List prices move in five centimes; coffee's in ten, which keeps its reduced prices whole. */
export const priceStep = (category: string): Centimes => (category === COFFEE ? 10 : 5);

/** Draws the weeks of the coffee price test. Both years get equally many, so margins compare. */
export function drawCoffeePriceIndex(seed: number): Map<Day, number> {
  const random = randomStream(seed, 'coffee-weeks');
  const year = range(WEEKS_A_YEAR).map(
    (week) => COFFEE_CUTS[Math.floor(week / WEEKS_A_YEAR_PER_CUT)] ?? 1,
  );
  const indices = [...random.shuffled(year), ...random.shuffled(year)];
  return new Map(indices.map((index, week) => [START_OF_2024 + 7 * week, index]));
}

/** Works back from today's list price and cost through each January's rise. */
function listTermsByDay(random: Random, category: string, now: ListTerms): (on: Day) => ListTerms {
  const step = priceStep(category);
  const yearBefore = ({ listPrice, unitCost }: ListTerms, costRise: number): ListTerms => ({
    listPrice: roundTo(step, listPrice / (YEARLY_RISE + random.uniform(-0.01, 0.01))),
    unitCost: Math.round(unitCost / (costRise + random.uniform(-0.01, 0.01))),
  });
  const in2024 = yearBefore(now, category === 'Dairy' ? DAIRY_COST_RISE_2025 : YEARLY_RISE);
  const in2023 = yearBefore(in2024, YEARLY_RISE);
  return (on) => {
    if (on >= START_OF_2025) return now;
    return on >= START_OF_2024 ? in2024 : in2023;
  };
}

/** A product's periods of unchanged price and cost, from opening day on. */
export function drawPriceHistory(
  random: Random,
  category: string,
  now: ListTerms,
  weeklyIndex: ReadonlyMap<Day, number>,
): PricePeriod[] {
  const termsOn = listTermsByDay(random, category, now);
  const weekBounds = [...weeklyIndex.keys()].flatMap((monday) => [monday, monday + 7]);
  return sort(new Set([FIRST_DAY, START_OF_2024, START_OF_2025, ...weekBounds]))
    .map((from) => {
      const terms = termsOn(from);
      const index = weeklyIndex.get(weekStart(from)) ?? 1;
      return { from, ...terms, price: Math.round(terms.listPrice * index) };
    })
    .filter(
      ({ price, unitCost }, i, all) =>
        price !== all[i - 1]?.price || unitCost !== all[i - 1]?.unitCost,
    )
    .map((period, i, all) => ({ ...period, to: all[i + 1]?.from ?? null }));
}
