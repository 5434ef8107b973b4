import type { Canton, Hub, Language } from '../world';

const ROWS: [code: string, name: string, language: Language, population: number, hub: Hub][] = [
  ['AG', 'Aargau', 'de', 727_000, 'Bern'],
  ['AI', 'Appenzell Innerrhoden', 'de', 16_600, 'Zurich'],
  ['AR', 'Appenzell Ausserrhoden', 'de', 56_500, 'Zurich'],
  ['BE', 'Bern', 'de', 1_064_000, 'Bern'],
  ['BL', 'Basel-Landschaft', 'de', 299_000, 'Bern'],
  ['BS', 'Basel-Stadt', 'de', 200_000, 'Bern'],
  ['FR', 'Fribourg', 'fr', 342_000, 'Lausanne'],
  ['GE', 'Geneva', 'fr', 524_000, 'Lausanne'],
  ['GL', 'Glarus', 'de', 42_100, 'Zurich'],
  ['GR', 'Graubünden', 'de', 205_000, 'Zurich'],
  ['JU', 'Jura', 'fr', 74_500, 'Lausanne'],
  ['LU', 'Lucerne', 'de', 433_000, 'Zurich'],
  ['NE', 'Neuchâtel', 'fr', 178_000, 'Lausanne'],
  ['NW', 'Nidwalden', 'de', 45_000, 'Zurich'],
  ['OW', 'Obwalden', 'de', 39_300, 'Zurich'],
  ['SG', 'St. Gallen', 'de', 535_000, 'Zurich'],
  ['SH', 'Schaffhausen', 'de', 87_100, 'Zurich'],
  ['SO', 'Solothurn', 'de', 287_000, 'Bern'],
  ['SZ', 'Schwyz', 'de', 167_000, 'Zurich'],
  ['TG', 'Thurgau', 'de', 295_000, 'Zurich'],
  ['TI', 'Ticino', 'it', 358_000, 'Zurich'],
  ['UR', 'Uri', 'de', 37_900, 'Zurich'],
  ['VD', 'Vaud', 'fr', 846_000, 'Lausanne'],
  ['VS', 'Valais', 'fr', 366_000, 'Lausanne'],
  ['ZG', 'Zug', 'de', 133_000, 'Zurich'],
  ['ZH', 'Zurich', 'de', 1_606_000, 'Zurich'],
];

/** Populations are approximate. */
export const CANTONS: readonly Canton[] = ROWS.map(([code, name, language, population, hub]) => ({
  code,
  name,
  language,
  population,
  hub,
}));

export const HUBS: readonly Hub[] = ['Zurich', 'Bern', 'Lausanne'];

/** Each hub's share of customers. */
export const HUB_SHARES: Readonly<Record<Hub, number>> = {
  Zurich: 0.48,
  Bern: 0.28,
  Lausanne: 0.24,
};
