import type { Row } from '@datacairn/core/check';
import { describe, expect, it } from 'vitest';

import { planFromSpec, suggestCharts } from './plan';

const table = (names: string, ...rows: Row[]) => ({ columns: names.split(' '), rows });
const month = (number: number) => ({ date: `2025-0${number}-01` });
const kinds = (names: string, ...rows: Row[]) =>
  suggestCharts(table(names, ...rows)).map(({ kind }) => kind);

describe('suggestCharts', () => {
  it('draws names as bars, and never joins them with a line', () => {
    expect(kinds('city orders', ['Bern', 3], ['Chur', 1])).toEqual(['bar']);
  });

  it('offers a line for dates and for periods written as text', () => {
    expect(kinds('month orders', [month(1), 3], [month(2), 5])).toEqual(['bar', 'line']);
    expect(kinds('quarter orders', ['2025Q1', 3], ['2025Q2', 5])).toEqual(['bar', 'line']);
  });

  it('splits long data into series, with time along the bottom', () => {
    const long = table(
      'city month n',
      ['Bern', month(1), 3],
      ['Bern', month(2), 4],
      ['Chur', month(1), 1],
    );
    expect(suggestCharts(long)).toMatchObject([
      { kind: 'bar', x: 1, series: 0, y: [2] },
      { kind: 'line', x: 1, series: 0 },
      { kind: 'heatmap', x: 1, series: 0 },
    ]);
  });

  it('does not take an id for a figure', () => {
    expect(kinds('product_id name', [1, 'Milk'], [2, 'Eggs'], [3, 'Kale'])).toEqual([]);
  });

  it('offers a scatter chart for two figures', () => {
    expect(kinds('price sold', [2, 40], [2, 35], [2, 35])).toEqual(['scatter']);
  });

  it('offers nothing for a single row or column', () => {
    expect([kinds('a b', [1, 2]), kinds('a', [1], [2])]).toEqual([[], []]);
  });
});

describe('planFromSpec', () => {
  const spec = { kind: 'bar' as const, x: 'city', y: ['orders'] };

  it('finds columns whatever their case', () => {
    expect(planFromSpec(table('Orders CITY', [3, 'Bern']), spec)).toEqual({
      kind: 'bar',
      x: 1,
      y: [0],
    });
  });

  it('draws no bar for each of thousands of rows', () => {
    const rows = Array.from({ length: 5000 }, (_, order): Row => ['Bern', order]);
    expect(planFromSpec(table('city orders', ...rows), spec)).toBeUndefined();
  });

  it('gives up on a result without those columns or without numbers', () => {
    expect(planFromSpec(table('city n', ['Bern', 3]), spec)).toBeUndefined();
    expect(planFromSpec(table('city orders', ['Bern', '3']), spec)).toBeUndefined();
  });
});
