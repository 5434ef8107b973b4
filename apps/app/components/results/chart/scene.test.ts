import type { Cell, Row } from '@datacairn/core/check';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { barScene } from './bars';
import { heatMapScene } from './heat-map';
import { lineScene, scatterScene } from './points';
import { shortenDates, shortNumber } from './scene';
import { chartData } from './series';

const SIZE = { width: 320, height: 240 };
const dataOf = (rows: Row[], series?: number) =>
  chartData({ columns: ['x', 'y', 'group'], rows }, { kind: 'bar', x: 0, y: [1], series });

describe('scenes', () => {
  it('draws bars from zero, so that twice the value is twice as long', () => {
    const { readings } = barScene(
      dataOf([
        ['a', 0],
        ['b', 100],
        ['c', 200],
      ]),
      SIZE,
    );
    const [zero, half, whole] = readings.map(({ x }) => x);
    expect(whole! - zero!).toBeCloseTo(2 * (half! - zero!));
  });

  it('spaces dates by time and leaves out missing values', () => {
    const days = ['2025-03-01', '2025-03-02', '2025-03-03', '2025-03-05'];
    const rows = days.map((date, index): Row => [{ date }, index === 2 ? null : index]);
    const [first, second, last] = lineScene(dataOf(rows), SIZE).readings.map(({ x }) => x);
    expect(last! - first!).toBeCloseTo(4 * (second! - first!));
  });

  it("orders a heat map's numbered columns as numbers", () => {
    const { readings } = heatMapScene(
      dataOf(
        [
          [10, 1, 'a'],
          [2, 1, 'a'],
        ],
        2,
      ),
      SIZE,
    );
    expect(readings[0]!.x).toBeGreaterThan(readings[1]!.x);
  });

  it('gives finite geometry for any result', () => {
    const cell = fc.oneof(
      fc.double({ noNaN: true }),
      fc.constantFrom<Cell>(null, 0, '', true, { num: 'Infinity' }),
      fc.constantFrom<Cell>({ date: '2025-03-30' }, { date: 'infinity' }, '2025-03'),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(cell, cell, cell), { maxLength: 6 }), (rows) => {
        for (const layOut of [barScene, lineScene, scatterScene, heatMapScene]) {
          const { marks, labels, gridPath, baselinePath, height } = layOut(dataOf(rows, 2), SIZE);
          const drawn = [
            gridPath,
            baselinePath,
            marks.map(({ path }) => path),
            labels.map(({ x, y }) => [x, y]),
          ];
          expect(drawn.join()).not.toMatch(/NaN|Infinity/);
          expect(height).toBeGreaterThanOrEqual(0);
        }
      }),
      { seed: 7, numRuns: 400 },
    );
  });
});

describe('axis text', () => {
  it('shortens numbers to one unit an axis', () => {
    expect([0, 5000, 15_000].map((tick) => shortNumber(tick, 15_000))).toEqual(['0', '5k', '15k']);
    expect([2025, 41.099999, 1_234_567].map((value) => shortNumber(value))).toEqual([
      '2025',
      '41.1',
      '1.235M',
    ]);
  });

  it('drops only what all dates share', () => {
    expect(shortenDates(['2025-01-01 00:00', '2025-02-01 00:00'])).toEqual(['2025-01', '2025-02']);
    expect(shortenDates(['2025-01-01', '2025-01-08'])).toEqual(['2025-01-01', '2025-01-08']);
  });
});
