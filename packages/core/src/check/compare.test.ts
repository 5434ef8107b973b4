import { describe, expect, it } from 'vitest';

import { compareTables } from './compare';
import type { Row } from './table';

const anyOrder = { orderMatters: false, floatTol: 1e-6 };
const inOrder = { ...anyOrder, orderMatters: true };
const table = (names: string, ...rows: Row[]) => ({ columns: names.split(' '), rows });

describe('columns', () => {
  it.each([
    ['Name PRICE', 'name price', undefined],
    ['name', 'name price', { kind: 'missing_column', column: 'price' }],
    ['name', 'name name', { kind: 'missing_column', column: 'name' }],
    [
      'city sum(amount)',
      'city revenue',
      {
        kind: 'missing_column',
        column: 'revenue',
        standIn: { column: 'sum(amount)', columnIndex: 1 },
      },
    ],
    ['price stock name', 'name price', { kind: 'extra_column', column: 'stock', columnIndex: 1 }],
    ['id name id', 'id name', { kind: 'extra_column', column: 'id', columnIndex: 2 }],
    ['a c b', 'a b c', { kind: 'column_order', expected: ['a', 'b', 'c'], columnIndex: 1 }],
  ])('holds "%s" against "%s"', (actual, expected, mismatch) => {
    expect(compareTables(table(actual), table(expected), anyOrder)).toEqual(mismatch);
  });

  it('lets an unnamed value take the expected name, on either side', () => {
    const unnamed = { ...table('city value', ['Bern', 3]), unnamed: true };
    const named = table('city orders', ['Bern', 3]);
    expect(compareTables(unnamed, named, anyOrder)).toBeUndefined();
    expect(compareTables(named, unnamed, anyOrder)).toBeUndefined();
  });

  it('asks for the labels that an unnamed Series lacks', () => {
    const series = { ...table('value', [3]), unnamed: true };
    expect(compareTables(series, table('city orders', ['Bern', 3]), anyOrder)).toEqual({
      kind: 'missing_column',
      column: 'city',
    });
  });
});

describe('rows', () => {
  it('reports the count before the order', () => {
    expect(compareTables(table('n', [2], [1]), table('n', [1], [2], [3]), inOrder)).toEqual({
      kind: 'row_count',
      actual: 2,
      expected: 3,
    });
  });

  it('says so when only the order is wrong, and only where it matters', () => {
    const [actual, expected] = [table('n', [2], [1]), table('n', [1], [2])];
    expect(compareTables(actual, expected, inOrder)).toEqual({ kind: 'row_order' });
    expect(compareTables(actual, expected, anyOrder)).toBeUndefined();
  });

  it('counts duplicates', () => {
    const mismatch = compareTables(table('n', [1], [1], [2]), table('n', [1], [2], [2]), anyOrder);
    expect(mismatch).toMatchObject({ kind: 'value', rowIndex: 1, actual: 1, expected: 2 });
  });

  it('passes floats whose noise makes them sort differently', () => {
    const actual = table('kg label', [0.6, 'b'], [0.6000000000000001, 'a']);
    const expected = table('kg label', [0.6, 'a'], [0.6000000000000001, 'b']);
    expect(compareTables(actual, expected, anyOrder)).toBeUndefined();
  });

  it('gives up an exact partner when another row has no other', () => {
    const rules = { orderMatters: false, floatTol: 1 };
    expect(compareTables(table('n', [1], [2]), table('n', [1], [0]), rules)).toBeUndefined();
  });

  it("points at the wrong cell in the learner's own order", () => {
    const actual = table('revenue city', [60, 'Chur'], [99, 'Bern'], [49, 'Basel']);
    const expected = table('revenue city', [41, 'Bern'], [49, 'Basel'], [60, 'Chur']);
    expect(compareTables(actual, expected, anyOrder)).toEqual({
      kind: 'value',
      column: 'revenue',
      columnIndex: 0,
      rowIndex: 1,
      actual: 99,
      expected: 41,
    });
  });

  it("blames the figure, not the label, when a wrong figure equals another row's", () => {
    const actual = table('orders city', [2, 'Bern'], [1, 'Basel']);
    const expected = table('orders city', [2, 'Basel'], [3, 'Bern']);
    const mismatch = compareTables(actual, expected, anyOrder);
    expect(mismatch).toMatchObject({ column: 'orders', actual: 2, expected: 3 });
  });

  it('finds the row that differs only in case', () => {
    const actual = table('city', ['BERN'], ['CHUR']);
    const mismatch = compareTables(actual, table('city', ['Chur'], ['Bern']), anyOrder);
    expect(mismatch).toMatchObject({ actual: 'BERN', expected: 'Bern', nearMiss: 'case' });
  });

  it('blames rounding only when it explains the whole column', () => {
    const actual = table('n', [97.8], [95.26]);
    const against = (...rows: Row[]) => compareTables(actual, table('n', ...rows), inOrder);
    expect(against([98], [95])).toMatchObject({ nearMiss: 'rounding' });
    expect(against([98], [95.3])).toMatchObject({ kind: 'value', nearMiss: undefined });
    expect(against([98], [91])).toMatchObject({ kind: 'value', nearMiss: undefined });
  });

  it('pairs 10,000 rounded rows in reverse order, and finds one wrong among them', () => {
    const rules = { orderMatters: false, floatTol: 0.01 };
    const rows = Array.from({ length: 10_000 }, (_, i) => [i / 700, (i % 97) / 30]);
    const rounded = rows.map((row) => row.map((n) => Math.round(n * 100) / 100)).reverse();
    const expected = table('a b', ...rows);
    expect(compareTables(table('a b', ...rounded), expected, rules)).toBeUndefined();
    const spoilt = table('a b', ...rounded.with(236, [-5, 1]));
    expect(compareTables(spoilt, expected, rules)).toMatchObject({ column: 'a', rowIndex: 236 });
  });
});
