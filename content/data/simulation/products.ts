import { rollup, sum } from 'd3-array';
import { listCatalogue, type Listing } from './catalogue';
import { francs, roundTo } from './money';
import { COFFEE, drawPriceHistory, priceStep } from './prices';
import { randomStream, type Random } from './random';
import { categoryId } from './reference/categories';
import { required } from './required';
import type { Day } from './time';
import type { Product } from './world';

const NEVER_SOLD = 20;
/** Today's list price of the average unit sold. */
const MEAN_PRICE = { coffee: francs(13), other: francs(7.1) };

interface Draft extends Listing {
  popularity: number;
  relativePrice: number;
}

const priceGroup = ({ aisle }: Listing): keyof typeof MEAN_PRICE =>
  aisle.name === COFFEE ? 'coffee' : 'other';

/** Shares out each shelf's demand, and moves each price a little from the typical one. */
function draft(random: Random, listings: Listing[]): Draft[] {
  const niche = listings.filter(
    ({ edition, aisle }) => edition !== 'plain' && aisle.name !== COFFEE,
  );
  const neverSold = new Set(random.shuffled(niche).slice(0, NEVER_SOLD));
  const drawn = listings.map((listing) => {
    const appeal = random.logNormal(listing.edition === 'plain' ? 1 : 0.45, 0.3);
    return { listing, appeal: neverSold.has(listing) ? 0 : appeal / (listing.rank + 2) };
  });
  const shelfAppeal = rollup(
    drawn,
    (shelf) => sum(shelf, ({ appeal }) => appeal),
    ({ listing }) => listing.shelf.name,
  );
  return drawn.map(({ listing, appeal }) => ({
    ...listing,
    popularity:
      (listing.shelf.share * appeal) / required(shelfAppeal.get(listing.shelf.name), 'a shelf'),
    relativePrice: random.logNormal(listing.typicalFrancs, 0.06),
  }));
}

export function drawProducts(seed: number, coffeePriceIndex: ReadonlyMap<Day, number>): Product[] {
  const random = randomStream(seed, 'products');
  const drafts = draft(random, listCatalogue());
  const meanRelativePrice = rollup(
    drafts,
    (group) =>
      sum(group, (each) => each.popularity * each.relativePrice) /
      sum(group, (each) => each.popularity),
    priceGroup,
  );

  return drafts.map((product, index) => {
    const { aisle } = product;
    const group = priceGroup(product);
    const level = MEAN_PRICE[group] / required(meanRelativePrice.get(group), 'a price level');
    const listPrice = roundTo(priceStep(aisle.name), product.relativePrice * level);
    const unitCost = Math.round(listPrice * (1 - aisle.margin + random.uniform(-0.05, 0.05)));
    const weeklyIndex = group === 'coffee' ? coffeePriceIndex : new Map<Day, number>();
    return {
      id: index + 1,
      name: product.name,
      categoryId: categoryId(product.shelf.name),
      category: aisle.name,
      brand: product.brand,
      tags: product.tags,
      isOrganic: product.edition === 'organic',
      weightG: product.weightG,
      vatClass: aisle.vatClass,
      listPrice,
      unitCost,
      prices: drawPriceHistory(random, aisle.name, { listPrice, unitCost }, weeklyIndex),
      popularity: product.popularity,
    };
  });
}
