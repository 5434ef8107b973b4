import { describe, expect, it } from 'vitest';

import { columnsNear, layOutGrid } from './layout';

describe('layOutGrid', () => {
  it('stretches a narrow result to the space given, and lines numbers up on the point', () => {
    const table = {
      columns: ['name', 'price'],
      rows: [
        ['Milk', { num: '1.80' }],
        ['Kale', null],
      ],
    };
    const layout = layOutGrid(table, 600, 1);
    expect(layout.width).toBe(600);
    expect(layout.columns).toMatchObject([
      { isNumeric: false },
      { isNumeric: true, fractionChars: 3 },
    ]);
  });

  it('sets cells closer when that brings the last column onto a phone', () => {
    const table = { columns: ['is_delivery_day', 'order_count', 'day_count'], rows: [] };
    expect(layOutGrid(table, 348, 1)).toMatchObject({
      width: 348,
      columns: [{ chars: 15 }, { chars: 11 }, { chars: 9 }],
    });
  });

  it('keeps room for every character when text is twice as large', () => {
    const table = { columns: ['at'], rows: [[{ date: '2025-03-30 02:30:00' }]] };
    expect(layOutGrid(table, 100, 2)).toMatchObject({ rowHeight: 72, columns: [{ chars: 19 }] });
  });

  it('lines up row labels after the row numbers', () => {
    const table = { columns: ['n'], rows: [[1], [2]], labels: ['count', 'max'] };
    const { heading, gutter } = layOutGrid(table, 350, 1);
    expect([heading('#'), heading('2', 'max')]).toEqual(['#      ', '2 max  ']);
    expect(gutter).toBe(71);
  });

  it('draws a part of 50 columns, but always all that are on screen', () => {
    const columns = Array.from({ length: 50 }, (_, index) => `column_${index}`);
    const layout = layOutGrid({ columns, rows: [] }, 350, 1);
    for (let scroll = 0; scroll < layout.width; scroll += 37) {
      const drawn = columnsNear(layout, Math.round(scroll / 350), 350);
      const onScreen = layout.columns.filter(
        ({ left, width }) => left + width > scroll && left < scroll + 350,
      );
      expect(drawn).toEqual(expect.arrayContaining(onScreen));
      expect(drawn.length).toBeLessThan(15);
    }
  });
});
