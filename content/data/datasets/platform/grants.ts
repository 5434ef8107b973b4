import { randomStream } from '../../simulation/random';
import { defineTable } from '../../table';
import { perWorld } from '../per-world';
import { sample } from '../planting';
import { CATALOGUED_TABLES } from './catalog';

const GRANT_COUNT = 40;

/** The one role that never gets more than it needs, and so no personal data. */
export const OUTSIDE_ROLE = 'contractor';

const NEEDED_TABLES = {
  analyst: ['orders', 'order_items', 'products', 'customers', 'web_sessions'],
  auditor: ['access_log', 'ledger'],
  [OUTSIDE_ROLE]: ['products', 'order_items'],
  engineer: ['customers', 'orders', 'order_items', 'products', 'deliveries', 'web_sessions'],
  finance: ['ledger', 'orders', 'order_items'],
  marketing: ['customers', 'web_sessions', 'orders'],
  operations: ['deliveries', 'orders', 'products'],
  support: ['tickets', 'customers', 'orders', 'deliveries'],
};

interface Grant {
  role: string;
  table: string;
  isUsed: boolean;
}

/** What each role needs, and further grants that have piled up, some of them never used. */
export const grantsOf = perWorld((world): Grant[] => {
  const random = randomStream(world.seed, 'grants');
  const possible = Object.entries(NEEDED_TABLES).flatMap(([role, needs]) =>
    CATALOGUED_TABLES.map((table) => ({ role, table, isUsed: needs.includes(table) })),
  );
  const needed = possible.filter((grant) => grant.isUsed);
  const others = possible.filter((grant) => !grant.isUsed && grant.role !== OUTSIDE_ROLE);
  const unusedCount = random.int(5, 8);
  const piledUp = sample(random, others, GRANT_COUNT - needed.length);
  return [...needed, ...piledUp.map((grant, i) => ({ ...grant, isUsed: i >= unusedCount }))];
});

export const grants = defineTable({
  name: 'grants',
  description: 'One row per permission: a role may read and export a table.',
  rows: grantsOf,
  columns: {
    role: ['text', 'The job role that holds the permission.', (grant) => grant.role],
    table_name: ['text', 'The table, as in data_catalog.', (grant) => grant.table],
  },
  sortKey: ['role', 'table_name'],
});
