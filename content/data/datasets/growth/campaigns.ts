import type { Random } from '../../simulation/random';
import type { Visit } from './visits';

export interface Campaign {
  id: number;
  name: string;
  source: 'search' | 'social';
  /** Its relative share of the source's visits that end without an order, and with one. */
  reach: { browsing: number; buying: number };
  relativeClickPrice: number;
  clickRate: number;
}

type Row = [
  name: string,
  source: Campaign['source'],
  browsing: number,
  buying: number,
  relativeClickPrice: number,
  clickRate: number,
];

const ROWS: Row[] = [
  ['Brand name', 'search', 20, 46, 0.4, 0.11],
  ['Grocery delivery', 'search', 36, 29, 1.5, 0.042],
  ['Organic vegetables', 'search', 24, 18, 1.1, 0.035],
  ['Rival shops', 'search', 20, 7, 1.9, 0.018],
  ['Family dinners', 'social', 30, 31, 0.8, 0.012],
  ['Fondue season', 'social', 26, 19, 0.7, 0.015],
  ['Recipe videos', 'social', 32, 10, 0.5, 0.008],
  ['Forgotten basket', 'social', 12, 40, 1.2, 0.024],
];

export const CAMPAIGNS: readonly Campaign[] = ROWS.map(
  ([name, source, browsing, buying, relativeClickPrice, clickRate], i) => ({
    id: i + 1,
    name,
    source,
    reach: { browsing, buying },
    relativeClickPrice,
    clickRate,
  }),
);

/** The campaign whose ad was clicked, or null when the visit was not paid for. */
export function drawCampaign(visit: Visit, random: Random): Campaign | null {
  const candidates = CAMPAIGNS.filter((campaign) => campaign.source === visit.source);
  if (candidates.length === 0) return null;
  return random.sampler(candidates, ({ reach }) => (visit.order ? reach.buying : reach.browsing))();
}
