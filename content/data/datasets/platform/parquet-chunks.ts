import { greatest, least, sort, sum } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import { required } from '../../simulation/required';
import { defineTable } from '../../table';
import { francsText } from '../francs-text';
import { drawBundles, LAYOUTS, rowGroupsOf, type Bundle, type Layout } from './parquet-layouts';

type Packing = [encoding: string, bytesPerValue: number];

interface FileColumn {
  name: string;
  plainBytes: number;
  /** The bundle's extreme values; none when it holds NULL. */
  values: (bundle: Bundle) => (number | string)[];
  format?: (value: number | string) => string;
  packing: Packing;
  /** The layout that puts like values side by side, and how well they pack there. */
  clustered?: Partial<Record<Layout, Packing>>;
}

const COLUMNS: FileColumn[] = [
  {
    name: 'order_id',
    plainBytes: 4,
    values: ({ firstId, rows }) => [firstId, firstId + rows - 1],
    packing: ['PLAIN', 3.2],
    clustered: { by_date: ['DELTA_BINARY_PACKED', 0.04] },
  },
  {
    name: 'order_date',
    plainBytes: 4,
    values: ({ date }) => [date],
    packing: ['RLE_DICTIONARY', 1.35],
    clustered: { by_date: ['RLE_DICTIONARY', 0.004] },
  },
  {
    name: 'customer_id',
    plainBytes: 4,
    values: ({ customerId }) => [customerId],
    packing: ['PLAIN', 2.8],
    clustered: { by_customer: ['DELTA_BINARY_PACKED', 0.16] },
  },
  {
    name: 'hub',
    plainBytes: 10,
    values: ({ hub }) => [hub],
    packing: ['RLE_DICTIONARY', 0.22],
    clustered: { by_customer: ['RLE_DICTIONARY', 0.07] },
  },
  {
    name: 'voucher_code',
    plainBytes: 13,
    values: ({ voucher }) => (voucher === null ? [] : [voucher]),
    packing: ['RLE_DICTIONARY', 1.4],
    clustered: { by_date: ['RLE_DICTIONARY', 0.6] },
  },
  {
    name: 'net_amount',
    plainBytes: 8,
    values: ({ amount }) => [amount],
    format: (centimes) => francsText(Number(centimes)),
    packing: ['PLAIN', 2.1],
  },
];

const HEADER_BYTES = 64;

interface Chunk {
  layout: Layout;
  rowGroup: number;
  column: string;
  encoding: string;
  rows: number;
  nulls: number;
  min: string | null;
  max: string | null;
  rawBytes: number;
  storedBytes: number;
}

function chunksOf(groups: Bundle[][], column: FileColumn, layout: Layout, random: Random): Chunk[] {
  const { name, values, plainBytes, format = String } = column;
  const clustered = column.clustered?.[layout];
  const [encoding, bytesPerValue] = clustered ?? column.packing;
  const inFile = sort(groups.flat().flatMap(values));

  return groups.map((group, rowGroup) => {
    const rows = sum(group, (bundle) => bundle.rows);
    const filled = sum(group, (bundle) => (values(bundle).length > 0 ? bundle.rows : 0));
    const held = group.flatMap(values);
    // A hundred thousand scattered rows come nearer the file's extremes than a few bundles do.
    if (!clustered) held.push(random.pick(inFile.slice(0, 4)), random.pick(inFile.slice(-4)));
    return {
      layout,
      rowGroup,
      column: name,
      encoding,
      rows,
      nulls: rows - filled,
      min: filled > 0 ? format(required(least(held), 'a minimum')) : null,
      max: filled > 0 ? format(required(greatest(held), 'a maximum')) : null,
      // One bit a row says whether it is NULL.
      rawBytes: filled * plainBytes + Math.ceil(rows / 8),
      storedBytes: HEADER_BYTES + Math.round(filled * bytesPerValue * random.uniform(0.97, 1.03)),
    };
  });
}

export const parquetChunks = defineTable({
  name: 'parquet_chunks',
  description: 'One row per column chunk of a far larger orders file, stored in three row orders.',
  rows: (world) => {
    const random = randomStream(world.seed, 'parquet-chunks');
    const bundles = drawBundles(world, random);
    return LAYOUTS.flatMap((layout) => {
      const groups = rowGroupsOf(bundles, layout, random);
      return COLUMNS.flatMap((column) => chunksOf(groups, column, layout, random));
    });
  },
  columns: {
    layout: ['text', 'Order of the same rows: random, by_date or by_customer.', (c) => c.layout],
    row_group: ['integer', 'Position of the row group in its file, from 0.', (c) => c.rowGroup],
    column_name: ['text', 'The column that the chunk holds.', (c) => c.column],
    encoding: ['text', 'PLAIN, RLE_DICTIONARY or DELTA_BINARY_PACKED.', (c) => c.encoding],
    row_count: ['integer', 'Rows in the row group, repeated for its six chunks.', (c) => c.rows],
    null_count: ['integer', 'Rows that are NULL in this column.', (c) => c.nulls],
    min_value: ['text', 'Smallest value, as text; NULL if all are NULL.', (c) => c.min],
    max_value: ['text', 'Largest value, as text; NULL if all are NULL.', (c) => c.max],
    raw_bytes: ['bigint', 'Size before encoding and compression.', (c) => c.rawBytes],
    stored_bytes: ['bigint', 'Size in the file.', (c) => c.storedBytes],
  },
  sortKey: ['layout', 'row_group'],
});
