import { randomStream } from '../../simulation/random';
import { defineTable, type Table } from '../../table';
import { webSessions } from '../growth/traffic';
import { ledger } from '../operations/finance';
import { deliveries } from '../operations/logistics';
import { perWorld } from '../per-world';
import { quota } from '../planting';
import { customers } from '../shop/customers';
import { orderItems, orders } from '../shop/orders';
import { products } from '../shop/products';
import { tickets } from '../support/tickets';

export interface CatalogColumn {
  table: string;
  name: string;
  sensitivity: 'public' | 'internal' | 'personal';
  owner: string | null;
  retentionDays: number;
}

const namesOf = (table: Table): { table: string; columns: string[] } => ({
  table: table.name,
  columns: table.columns.map((column) => column.name),
});

// The access log is drawn from this catalogue, so its definition cannot be imported here.
const ACCESS_LOG = {
  table: 'access_log',
  columns: 'access_id user_id role table_name column_name action row_count accessed_at'.split(' '),
};

const ENTRIES = [
  { ...namesOf(customers), team: 'customer_care', retentionDays: 1_095 },
  { ...namesOf(orders), team: 'sales', retentionDays: 730 },
  { ...namesOf(orderItems), team: 'sales', retentionDays: 730 },
  { ...namesOf(products), team: 'purchasing', retentionDays: 3_650 },
  { ...namesOf(deliveries), team: 'logistics', retentionDays: 365 },
  { ...namesOf(tickets), team: 'customer_care', retentionDays: 540 },
  { ...namesOf(webSessions), team: 'marketing', retentionDays: 395 },
  { ...namesOf(ledger), team: 'finance', retentionDays: 3_650 },
  { ...ACCESS_LOG, team: 'security', retentionDays: 180 },
];

export const CATALOGUED_TABLES = ENTRIES.map((entry) => entry.table);

const PERSONAL_COLUMNS = new Set([
  'customer_id',
  'full_name',
  'email',
  'birth_year',
  'city',
  'postcode',
  'referrer_id',
  'driver_id',
  'summary',
  'visitor_id',
  'user_id',
]);

function sensitivityOf(table: string, column: string): CatalogColumn['sensitivity'] {
  if (PERSONAL_COLUMNS.has(column)) return 'personal';
  return table === products.name && column !== 'unit_cost' ? 'public' : 'internal';
}

export const catalogOf = perWorld((world): CatalogColumn[] => {
  const random = randomStream(world.seed, 'data-catalog');
  const isUnowned = {
    personal: quota(random, 1, 3),
    internal: () => random.chance(0.14),
    public: () => random.chance(0.1),
  };
  return ENTRIES.flatMap(({ table, columns, team, retentionDays }) =>
    columns.map((name) => {
      const sensitivity = sensitivityOf(table, name);
      const steward = random.chance(0.15) ? 'data_platform' : team;
      const owner = isUnowned[sensitivity]() ? null : steward;
      return { table, name, sensitivity, owner, retentionDays };
    }),
  );
});

export const dataCatalog = defineTable({
  name: 'data_catalog',
  description: 'One row per governed column in the warehouse, with its owner and its rules.',
  rows: catalogOf,
  columns: {
    table_name: ['text', 'The table that holds the column.', (column) => column.table],
    column_name: ['text', 'The column; unique within its table.', (column) => column.name],
    sensitivity: ['text', 'public, internal or personal.', (column) => column.sensitivity],
    owner: ['text', 'The team that answers for it; NULL if none does.', (column) => column.owner],
    retention_days: [
      'integer',
      'Days for which rows may be kept; the same throughout a table.',
      (column) => column.retentionDays,
    ],
  },
  sortKey: ['table_name'],
});
