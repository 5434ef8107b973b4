import { expect, it } from 'vitest';
import { createTable, openDatabase } from './database';
import { simulate } from './simulation/simulate';
import { day, HOUR, momentOf } from './simulation/time';
import { defineTable, type Table } from './table';

const world = simulate('twin');

async function asText(table: Table) {
  const database = await openDatabase();
  await createTable(database, table, world);
  return (await database.runAndReadAll(`SELECT COLUMNS(*)::VARCHAR FROM ${table.name}`)).getRows();
}

const numbers = (
  kind: 'integer' | 'bigint' | 'double' | 'money' | 'percent' | 'date' | 'timestamp',
  values: (number | null)[],
) =>
  defineTable({
    name: 'samples',
    description: 'Samples.',
    rows: () => values,
    columns: { value: [kind, 'A value.', (value) => value] },
    sortKey: [],
  });

it.each([
  ['money', 1_250, '12.50'],
  ['money', -999_999_999_999, '-9999999999.99'],
  ['bigint', 2 ** 40, '1099511627776'],
  ['percent', 8.1, '8.1'],
  ['date', day('2025-03-30'), '2025-03-30'],
  ['timestamp', momentOf(day('2025-03-30'), 2.5 * HOUR), '2025-03-30 02:30:00'],
] as const)('stores the %s %d as %s', async (kind, value, text) => {
  expect(await asText(numbers(kind, [value, null]))).toEqual([[text], [null]]);
});

it.each([
  ['money', 12.5],
  ['integer', NaN],
  ['double', Infinity],
] as const)('refuses a %s column that holds %d', async (kind, value) => {
  await expect(asText(numbers(kind, [1, value]))).rejects.toThrow(
    `samples.value is ${kind} but holds ${value}.`,
  );
});

it('sorts by the key and keeps ties in their given order', async () => {
  const table = defineTable({
    name: 'towns',
    description: 'Towns.',
    rows: () => ['Zug', 'Biel', 'Bern', 'Baar'],
    columns: {
      initial: ['text', 'First letter.', (town) => town.charAt(0)],
      town: ['text', 'Name.', (town) => town],
    },
    sortKey: ['initial'],
  });
  expect((await asText(table)).map(([, town]) => town)).toEqual(['Biel', 'Bern', 'Baar', 'Zug']);
});
