import { range, sum } from 'd3-array';
import { COFFEE } from './prices';
import { randomStream } from './random';
import { AISLES, categoryId } from './reference/categories';
import { required } from './required';
import { monthOf, weekStart, type Day } from './time';
import type { Centimes, OrderLine, Platform, Product, Segment, World } from './world';

const MEAN_LINES: Record<Segment, number> = { single: 4, family: 7, business: 10 };
const PLATFORM_EFFECT: Record<Platform, number> = { web: 1, app: 1.12 };
/** Coffee comes on top of the other lines, so its price moves nothing else. */
const COFFEE_LINES = 0.285;
const COFFEE_ELASTICITY = -1.6;
/** Units on a line, with the percentage of lines; the mean is two. */
const QUANTITIES = Object.entries({ 1: 50, 2: 27, 3: 10, 4: 6.5, 5: 2, 6: 3.5, 8: 0.5, 12: 0.5 });
const SEASONAL_SWING = 0.3;
const SAUCE_WITH_PASTA = 0.5;
const PASTA = categoryId('Pasta');
const SAUCES = categoryId('Sauces');
const PEAK_MONTHS = new Map(
  AISLES.flatMap(({ shelves }) => shelves).map(({ name, peakMonth }) => [
    categoryId(name),
    peakMonth,
  ]),
);

export type Shop = Pick<World, 'seed' | 'products' | 'coffeePriceIndex'>;

interface Visit {
  day: Day;
  segment: Segment;
  platform: Platform;
  minimumGoods: Centimes;
}

export const goodsAmountOf = (lines: Iterable<OrderLine>): Centimes =>
  sum(lines, ({ quantity, unitPrice }) => quantity * unitPrice);

export const cogsOf = (lines: Iterable<OrderLine>): Centimes =>
  sum(lines, ({ quantity, unitCost }) => quantity * unitCost);

function popularityIn(month: number, product: Product): number {
  const peak = PEAK_MONTHS.get(product.categoryId);
  const season = peak === undefined ? 0 : Math.cos(((month - peak) * Math.PI) / 6);
  return product.popularity * (1 + SEASONAL_SWING * season);
}

/** Adds products from `draw` until the basket holds `count` more different ones. */
function addProducts(basket: Set<Product>, count: number, draw: () => Product): void {
  const size = basket.size + count;
  while (basket.size < size) basket.add(draw());
}

/** Returns a function that fills one basket after another, with a line for each product. */
export function basketFiller({
  seed,
  products,
  coffeePriceIndex,
}: Shop): (visit: Visit) => OrderLine[] {
  const random = randomStream(seed, 'baskets');
  const samplerOf = (isWanted: (product: Product) => boolean): (() => Product) =>
    random.sampler(products.filter(isWanted), ({ popularity }) => popularity);
  const drawCoffee = samplerOf(({ category }) => category === COFFEE);
  const drawSauce = samplerOf((product) => product.categoryId === SAUCES);
  const groceries = products.filter(({ category }) => category !== COFFEE);
  const monthlySamplers = range(1, 13).map((month) =>
    random.sampler(groceries, (product) => popularityIn(month, product)),
  );
  const drawQuantity = random.sampler(QUANTITIES, ([, share]) => share);

  /** The sauce takes another product's place, which keeps basket sizes as calibrated. */
  function pairSauceWithPasta(basket: Set<Product>): void {
    const others = [...basket].filter((product) => product.categoryId !== PASTA);
    const [replaced] = others;
    if (!replaced || others.length === basket.size || !random.chance(SAUCE_WITH_PASTA)) return;
    basket.delete(replaced);
    basket.add(drawSauce());
  }

  function drawLine(product: Product, day: Day): OrderLine {
    const period = product.prices.findLast(({ from }) => from <= day);
    const { price, unitCost } = required(period, 'a price for every day');
    return {
      productId: product.id,
      quantity: Number(drawQuantity()[0]),
      unitPrice: price,
      unitCost,
    };
  }

  return ({ day, segment, platform, minimumGoods }) => {
    const drawGrocery = required(monthlySamplers[monthOf(day) - 1], 'twelve months');
    const meanLines = MEAN_LINES[segment] * PLATFORM_EFFECT[platform];
    const priceIndex = coffeePriceIndex.get(weekStart(day)) ?? 1;
    const basket = new Set<Product>();
    addProducts(basket, 1 + random.poisson(meanLines - 1), drawGrocery);
    pairSauceWithPasta(basket);
    addProducts(basket, random.poisson(COFFEE_LINES * priceIndex ** COFFEE_ELASTICITY), drawCoffee);

    const lines = [...basket].map((product) => drawLine(product, day));
    while (goodsAmountOf(lines) < minimumGoods) {
      const extra = drawGrocery();
      if (lines.every(({ productId }) => productId !== extra.id)) lines.push(drawLine(extra, day));
    }
    return lines;
  };
}
