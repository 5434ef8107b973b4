import { randomStream } from './random';
import { AISLES } from './reference/categories';
import type { Aisle, EditionName, Item, Shelf } from './reference/range/types';

interface Edition {
  label: (name: string) => string;
  priceFactor: number;
  packs?: number;
  tag?: string;
}

const EDITIONS: Record<EditionName | 'plain', Edition> = {
  plain: { label: (name) => name, priceFactor: 1 },
  organic: { label: (name) => `Organic ${name}`, priceFactor: 1.3, tag: 'organic' },
  premium: { label: (name) => `Premium ${name}`, priceFactor: 1.45, tag: 'premium' },
  reserve: { label: (name) => `${name} Réserve`, priceFactor: 1.55, tag: 'premium' },
  family: {
    label: (name) => `${name} Family Size`,
    priceFactor: 1.8,
    packs: 2,
    tag: 'family-size',
  },
  decaf: { label: (name) => `Decaf ${name}`, priceFactor: 1.05, tag: 'decaf' },
  eco: { label: (name) => `Eco ${name}`, priceFactor: 1.2, tag: 'eco' },
};

/** Not the world's seed: the twin lists the same products under the same ids. */
const CATALOGUE_SEED = 1;
const UNBRANDED_SHARE = 0.15;

/** What a product is, before any world gives it a price and a following. */
export interface Listing {
  aisle: Aisle;
  shelf: Shelf;
  /** The item's place on its shelf, from 0 for the most popular. */
  rank: number;
  edition: keyof typeof EDITIONS;
  name: string;
  brand: string | null;
  tags: string[];
  weightG: number;
  typicalFrancs: number;
}

function describe(
  shelf: Shelf,
  item: Item,
  edition: Listing['edition'],
): Omit<Listing, 'aisle' | 'brand'> {
  const [name, weightG, price, ...itemTags] = item;
  const { label, priceFactor, packs = 1, tag } = EDITIONS[edition];
  return {
    shelf,
    rank: shelf.items.indexOf(item),
    edition,
    name: label(name),
    tags: [...shelf.tags, ...itemTags, ...(tag ? [tag] : [])].sort(),
    weightG: weightG * packs,
    typicalFrancs: price * priceFactor,
  };
}

/** All 600 products, in id order. */
export function listCatalogue(): Listing[] {
  const random = randomStream(CATALOGUE_SEED, 'catalogue');
  const listings = AISLES.flatMap((aisle) =>
    aisle.shelves.flatMap((shelf) =>
      shelf.items.flatMap((item) =>
        (['plain', random.pick(aisle.editions)] as const).map((edition) => ({
          ...describe(shelf, item, edition),
          aisle,
          brand: random.pick(aisle.brands),
        })),
      ),
    ),
  );
  const unbranded = new Set(
    random
      .shuffled(listings.filter(({ aisle }) => aisle.hasUnbrandedGoods))
      .slice(0, Math.round(listings.length * UNBRANDED_SHARE)),
  );
  return random
    .shuffled(listings)
    .map((listing) => (unbranded.has(listing) ? { ...listing, brand: null } : listing));
}
