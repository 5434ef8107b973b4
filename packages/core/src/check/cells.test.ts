import { describe, expect, it } from 'vitest';

import { clipText, formatCell } from './cells';
import { cellsMatch } from './equality';
import { findNearMiss } from './near-miss';
import { decimalCell, floatCell, integerCell } from './number-cells';
import { cellSchema, type Cell } from './table';
import type { NearMiss } from './verdict';

describe('formatCell', () => {
  it.each<[Cell, string | null]>([
    [decimalCell(1250n, 2), '12.50'],
    [decimalCell(-5n, 2), '-0.05'],
    [decimalCell(84n, 0), '84'],
    [integerCell(76100000000000017n), '76100000000000017'],
    [floatCell(Number.NaN), null],
    [floatCell(-Infinity), '-Infinity'],
    [floatCell(-0), '0'],
    [{ date: '2025-03-30 02:30:00' }, '2025-03-30 02:30:00'],
    [true, 'true'],
    ['', ''],
  ])('shows %j as %j after a trip through JSON', (cell, shown) => {
    expect(formatCell(cellSchema.parse(JSON.parse(JSON.stringify(cell))))).toBe(shown);
  });
});

describe('cellsMatch', () => {
  it.each<[Cell, Cell]>([
    [{ num: '12.50' }, 12.5],
    [0.1 + 0.2, { num: '0.3' }],
    [{ num: '76100000000000017' }, { num: '76100000000000017.00' }],
    [{ num: '100000000000000000000' }, 1e20],
    [{ num: '123456789012.34' }, 123456789012.34],
    [{ num: 'Infinity' }, { num: 'Infinity' }],
    [{ date: '2025-03-30' }, { date: '2025-03-30 00:00:00' }],
    [{ date: '2025-03-30 10:00:00.500' }, { date: '2025-03-30 10:00:00.5' }],
    ['Zürich', 'Zu\u0308rich'],
    [null, null],
  ])('takes %j for %j', (a, b) => {
    expect([cellsMatch(a, b, 1e-6), cellsMatch(b, a, 1e-6)]).toEqual([true, true]);
  });

  it.each<[Cell, Cell]>([
    ['5', 5],
    [true, 1],
    [null, ''],
    [null, 0],
    ['Zürich', 'Zurich'],
    [{ num: '76100000000000017' }, { num: '76100000000000018' }],
    [{ num: '76100000000000017' }, 76100000000000016],
    [{ num: '900000000000000.01' }, { num: '900000000000000.02' }],
    [{ num: 'Infinity' }, { num: '-Infinity' }],
    [4_000_000_000.4, 4_000_000_000],
    [{ date: '2025-03-30' }, '2025-03-30'],
    [{ date: '2025-03-30' }, { date: '2025-03-30 00:00:00.001' }],
  ])('tells %j from %j', (a, b) => {
    expect([cellsMatch(a, b, 1e-6), cellsMatch(b, a, 1e-6)]).toEqual([false, false]);
  });

  it('counts a difference of exactly the tolerance as within it', () => {
    expect(cellsMatch(0.07, 0.06, 0.01)).toBe(true);
    expect(cellsMatch(0.0701, 0.06, 0.01)).toBe(false);
  });

  it('allows integers beyond 2^53 no tolerance', () => {
    expect(cellsMatch({ num: '76100000000000017' }, { num: '76100000000000018' }, 5)).toBe(false);
  });
});

describe('findNearMiss', () => {
  it.each<[Cell, Cell, NearMiss | undefined]>([
    ['5', 5, 'type'],
    ['12.5', { num: '12.50' }, 'type'],
    [1, true, 'type'],
    ['False', false, 'type'],
    ['2025-03-30', { date: '2025-03-30 00:00:00' }, 'type'],
    [13.7, 13.6667, 'rounding'],
    [{ num: '41.40' }, 41, 'rounding'],
    ['bern', 'Bern', 'case'],
    [' Bern', 'Bern', 'spaces'],
    [12.35, 12.34, undefined],
    [{ num: '12.50' }, { num: '12.53' }, undefined],
    ['6', 5, undefined],
    ['', 0, undefined],
    [null, '', undefined],
  ])('finds that %j and %j differ in %s', (a, b, nearMiss) => {
    expect(findNearMiss(a, b)).toBe(nearMiss);
  });
});

describe('clipText', () => {
  it('never cuts a character in two', () => {
    expect(clipText('ab🧀cd', 4)).toBe('ab…');
    expect(clipText('abcd', 4)).toBe('abcd');
  });
});
