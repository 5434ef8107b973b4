import { greatest, least, sort, sum } from 'd3-array';
import { apportion } from '../../simulation/apportion';
import { randomStream, type Random } from '../../simulation/random';
import { dayOf, isoDate } from '../../simulation/time';
import type { Centimes, Hub, World } from '../../simulation/world';
import { defineTable } from '../../table';
import { francsText } from '../francs-text';

const ROW_GROUPS = 120;
const BUNDLES = 48_000;
const CUSTOMERS = 1_000_000;

const LAYOUTS = ['random', 'by_date', 'by_customer'] as const;
type Layout = (typeof LAYOUTS)[number];

/** A run of like orders. Twelve million rows are modelled as bundles that layouts move whole. */
interface Bundle {
  firstId: number;
  rows: number;
  date: string;
  customerId: number;
  hub: Hub;
  voucher: string | null;
  amount: Centimes;
}

type Packing = [encoding: string, bytesPerValue: number];

interface FileColumn {
  name: string;
  plainBytes: number;
  /** The bundle's extreme values; none when it holds NULL. */
  values: (bundle: Bundle) => (number | string)[];
  format?: (value: number | string) => string;
  packing: Packing;
  /** Where a layout puts like values side by side. */
  packingIn?: Partial<Record<Layout, Packing>>;
}

const COLUMNS: FileColumn[] = [
  {
    name: 'order_id',
    plainBytes: 4,
    values: ({ firstId, rows }) => [firstId, firstId + rows - 1],
    packing: ['PLAIN', 3.2],
    packingIn: { by_date: ['DELTA_BINARY_PACKED', 0.04], by_customer: ['PLAIN', 3] },
  },
  {
    name: 'order_date',
    plainBytes: 4,
    values: ({ date }) => [date],
    packing: ['RLE_DICTIONARY', 1.35],
    packingIn: { by_date: ['RLE_DICTIONARY', 0.004], by_customer: ['RLE_DICTIONARY', 1.25] },
  },
  {
    name: 'customer_id',
    plainBytes: 4,
    values: ({ customerId }) => [customerId],
    packing: ['PLAIN', 2.8],
    packingIn: { by_customer: ['DELTA_BINARY_PACKED', 0.16] },
  },
  {
    name: 'hub',
    plainBytes: 10,
    values: ({ hub }) => [hub],
    packing: ['RLE_DICTIONARY', 0.22],
    packingIn: { by_customer: ['RLE_DICTIONARY', 0.07] },
  },
  {
    name: 'voucher_code',
    plainBytes: 13,
    values: ({ voucher }) => (voucher === null ? [] : [voucher]),
    packing: ['RLE_DICTIONARY', 1.4],
    packingIn: { by_date: ['RLE_DICTIONARY', 0.6] },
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
  column: string;
  encoding: string;
  rows: number;
  nulls: number;
  min: string | null;
  max: string | null;
  rawBytes: number;
  storedBytes: number;
}

/** In order of time, with the shop's own mix of days, hubs, vouchers and amounts. */
function drawBundles(world: World, random: Random): Bundle[] {
  const models = Array.from({ length: BUNDLES }, () => random.pick(world.orders));
  let nextId = 1;
  return sort(models, (order) => order.id).map((order) => {
    const rows = random.int(100, 400);
    nextId += rows;
    return {
      firstId: nextId - rows,
      rows,
      date: isoDate(dayOf(order.orderedAt)),
      customerId: random.int(1, CUSTOMERS),
      hub: order.customer.hub,
      voucher: order.voucherCode,
      amount: order.netAmount,
    };
  });
}

function rowGroupsOf(bundles: Bundle[], layout: Layout, random: Random): Bundle[][] {
  const arrange = {
    random: () => random.shuffled(bundles),
    by_date: () => [...bundles],
    by_customer: () => sort(bundles, (bundle) => bundle.customerId),
  };
  const queue = arrange[layout]();
  const sizes = Array.from({ length: ROW_GROUPS }, () => random.uniform(0.9, 1.1));
  return apportion(BUNDLES, sizes, (size) => size).map(([, count]) => queue.splice(0, count));
}

function chunkOf(group: Bundle[], column: FileColumn, layout: Layout, random: Random): Chunk {
  const { name, values, plainBytes, format = String } = column;
  const [encoding, bytesPerValue] = column.packingIn?.[layout] ?? column.packing;
  const rows = sum(group, (bundle) => bundle.rows);
  const filled = sum(group, (bundle) => (values(bundle).length > 0 ? bundle.rows : 0));
  const extremes = group.flatMap(values);
  const asText = (value?: number | string): string | null =>
    value === undefined ? null : format(value);
  return {
    column: name,
    encoding,
    rows,
    nulls: rows - filled,
    min: asText(least(extremes)),
    max: asText(greatest(extremes)),
    // One bit a row says whether it is NULL.
    rawBytes: filled * plainBytes + Math.ceil(rows / 8),
    storedBytes: HEADER_BYTES + Math.round(filled * bytesPerValue * random.uniform(0.97, 1.03)),
  };
}

export const parquetChunks = defineTable({
  name: 'parquet_chunks',
  description: 'One row per column chunk of a far larger orders file, stored in three row orders.',
  rows: (world) => {
    const random = randomStream(world.seed, 'parquet-chunks');
    const bundles = drawBundles(world, random);
    return LAYOUTS.flatMap((layout) =>
      rowGroupsOf(bundles, layout, random).flatMap((group, rowGroup) =>
        COLUMNS.map((column) => ({ layout, rowGroup, ...chunkOf(group, column, layout, random) })),
      ),
    );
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
