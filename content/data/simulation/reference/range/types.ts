import type { VatClass } from '../../world';

/** Name, pack weight in grams, typical price in francs, then tags of its own. */
export type Item = readonly [name: string, weightG: number, francs: number, ...tags: string[]];

export type EditionName = 'organic' | 'premium' | 'family' | 'reserve' | 'decaf' | 'eco';

/** A leaf category. */
export interface Shelf {
  name: string;
  /** Relative share of order lines. */
  share: number;
  /** The month in which it sells best, if it is seasonal. */
  peakMonth?: number;
  tags: readonly string[];
  /** Most popular first. Each is sold plain and in one of its aisle's editions. */
  items: readonly Item[];
}

/** A second-level category. */
export interface Aisle {
  name: string;
  vatClass: VatClass;
  /** Typical margin rate at today's list prices. */
  margin: number;
  /** Units thrown away for each one sold. */
  wasteRate: number;
  /** Invented names. */
  brands: readonly string[];
  hasUnbrandedGoods?: boolean;
  editions: readonly EditionName[];
  shelves: readonly Shelf[];
}

/** A root category. */
export interface Department {
  name: string;
  aisles: readonly Aisle[];
}
