import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { compareTables } from './compare';
import { decimalCell, integerCell } from './number-cells';
import type { Cell, Row } from './table';

const SEEDED = { seed: 20250330, numRuns: 300 };
const FLOAT_TOL = 0.01;

// Steps of 0.4 tolerances, so that being close is often not transitive.
const closeNumber = fc.integer({ min: 0, max: 8 }).map((step) => step * 0.004);
const anyCell: fc.Arbitrary<Cell> = fc.oneof(
  closeNumber,
  fc.constantFrom<Cell>(null, '', 'Bern', 'bern', true, false, { date: '2025-03-30' }),
  fc.bigInt({ min: -300n, max: 300n }).map((cents) => decimalCell(cents, 2)),
  fc.bigInt({ min: 2n ** 60n, max: 2n ** 60n + 2n }).map(integerCell),
);

const rowsOf = (cell: fc.Arbitrary<Cell>, count: number) =>
  fc.array(fc.tuple(cell, cell), { minLength: count, maxLength: count });
const twoResults = (cell: fc.Arbitrary<Cell>) =>
  fc
    .integer({ min: 1, max: 6 })
    .chain((count) => fc.tuple(rowsOf(cell, count), rowsOf(cell, count)));
const shuffled = (rows: Row[]) => fc.shuffledSubarray(rows, { minLength: rows.length });

function verdict(actual: Row[], expected: Row[], orderMatters = false) {
  const columns = ['a', 'b'];
  const rules = { orderMatters, floatTol: FLOAT_TOL };
  return compareTables({ columns, rows: actual }, { columns, rows: expected }, rules)?.kind;
}

function somePairingFits([row, ...rest]: Row[], expected: Row[]): boolean {
  if (!row) return true;
  return expected.some(
    (other, position) =>
      row.every((cell, column) => Math.abs(Number(cell) - Number(other[column])) <= FLOAT_TOL) &&
      somePairingFits(rest, expected.toSpliced(position, 1)),
  );
}

describe('compareTables', () => {
  it('never changes an unordered verdict when rows are shuffled', () => {
    fc.assert(
      fc.property(twoResults(anyCell), fc.gen(), ([actual, expected], pick) => {
        expect(verdict(pick(shuffled, expected), expected)).toBeUndefined();
        expect(verdict(pick(shuffled, actual), expected)).toBe(verdict(actual, expected));
      }),
      SEEDED,
    );
  });

  it('always fails a cell changed beyond tolerance', () => {
    fc.assert(
      fc.property(twoResults(anyCell), fc.nat(), fc.boolean(), ([rows], place, orderMatters) => {
        const changed = rows.map((row, position) =>
          position === place % rows.length ? row.with(place % 2, 3 + FLOAT_TOL * 1.1) : row,
        );
        expect(verdict(changed, rows, orderMatters)).toBe('value');
      }),
      SEEDED,
    );
  });

  it('passes exactly when trying every pairing of rows finds one that fits', () => {
    fc.assert(
      fc.property(twoResults(closeNumber), ([actual, expected]) => {
        expect(verdict(actual, expected) === undefined).toBe(somePairingFits(actual, expected));
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });
});
