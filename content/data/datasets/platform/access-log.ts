import { range, sort } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import {
  day,
  daysBetween,
  HOUR,
  LAST_DAY,
  momentOf,
  weekdayOf,
  type Day,
  type Moment,
} from '../../simulation/time';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { dealer, sample } from '../planting';
import { catalogOf, type CatalogColumn } from './catalog';
import { grantsOf, OUTSIDE_ROLE } from './grants';

const YEAR = daysBetween(day('2025-01-01'), LAST_DAY);
const LEAK_START = day('2025-08-18');
const COUNTS = { routine: 19_770, ungranted: 80, nightShift: 20, leak: 130 };
const UNREAD_COLUMNS = 7;

const HEADCOUNT = 48;
const STAFF = {
  analyst: 9,
  auditor: 2,
  [OUTSIDE_ROLE]: 4,
  engineer: 6,
  finance: 5,
  marketing: 6,
  operations: 7,
  support: 9,
};

interface User {
  id: number;
  role: string;
  /** The columns of their daily work, and those for which they hold no grant. */
  usual: CatalogColumn[];
  forbidden: CatalogColumn[];
}

interface Access {
  user: User;
  column: CatalogColumn;
  action: 'read' | 'export';
  rows: number;
  at: Moment;
}

const isPersonal = (column: CatalogColumn): boolean => column.sensitivity === 'personal';

function drawUsers(world: World, random: Random): User[] {
  const catalog = catalogOf(world);
  const dispensable = catalog.filter(({ name }) => !name.endsWith('_id') && name !== 'email');
  const unread = sample(random, dispensable, UNREAD_COLUMNS);
  const read = catalog.filter((column) => !unread.includes(column));
  const dealRole = dealer(random, STAFF);
  return range(1, HEADCOUNT + 1).map((id) => {
    const role = dealRole();
    const held = grantsOf(world).filter((grant) => grant.role === role);
    const usage = new Map(held.map((grant) => [grant.table, grant.isUsed]));
    const usual = read.filter(({ table }) => usage.get(table));
    return { id, role, usual, forbidden: read.filter(({ table }) => !usage.has(table)) };
  });
}

function accessesOf(world: World): Access[] {
  const random = randomStream(world.seed, 'access-log');
  const users = drawUsers(world, random);
  const anyUser = random.sampler(users, () => random.logNormal(1, 0.5));
  const workday = random.sampler(YEAR, (date) => (weekdayOf(date) < 5 ? 1 : 0.12));
  const daytime = (): Moment => momentOf(workday(), random.uniform(7, 19.5) * HOUR);
  const night = (date: Day): Moment => momentOf(date, random.uniform(0.2, 4.8) * HOUR);
  const engineers = users.filter((user) => user.role === 'engineer');
  const leaker = random.pick(users.filter((user) => user.role === OUTSIDE_ROLE));
  const leaked = leaker.forbidden.filter((one) => one.table === 'customers' && isPersonal(one));

  const kinds: Record<keyof typeof COUNTS, () => Omit<Access, 'rows'>> = {
    routine() {
      const user = anyUser();
      const column = random.pick(user.usual);
      const action = random.choose({ read: 9, export: 1 });
      const isAtNight = random.chance(0.04) && !(action === 'export' && isPersonal(column));
      return { user, column, action, at: isAtNight ? night(workday()) : daytime() };
    },
    ungranted() {
      const user = random.pick(users.filter(({ forbidden }) => forbidden.length > 0));
      return { user, column: random.pick(user.forbidden), action: 'read', at: daytime() };
    },
    nightShift() {
      const user = random.pick(engineers);
      const column = random.pick(user.usual.filter(isPersonal));
      return { user, column, action: 'export', at: night(workday()) };
    },
    leak() {
      const at = night(random.int(LEAK_START, LAST_DAY));
      return { user: leaker, column: random.pick(leaked), action: 'export', at };
    },
  };

  const accesses = (Object.keys(COUNTS) as (keyof typeof COUNTS)[])
    .flatMap((kind) => range(Math.round(COUNTS[kind] * world.scale)).map(kinds[kind]))
    .map((access) => {
      const rows = access.action === 'export' ? random.int(100, 6_000) : random.logNormal(40, 1.1);
      return { ...access, rows: Math.ceil(rows) };
    });
  return sort(accesses, (access) => access.at);
}

export const accessLog = defineTable({
  name: 'access_log',
  description: 'One row per time that someone read or exported a warehouse column in 2025.',
  rows: accessesOf,
  columns: {
    access_id: ['integer', 'Identifies the access; ids follow time.', (_, i) => i + 1],
    user_id: ['integer', 'The employee or contractor.', (access) => access.user.id],
    role: ['text', 'Their one job role, as in grants.', (access) => access.user.role],
    table_name: ['text', 'The table, as in data_catalog.', (access) => access.column.table],
    column_name: ['text', 'The column within that table.', (access) => access.column.name],
    action: ['text', 'read (on screen) or export (to a file).', (access) => access.action],
    row_count: ['integer', 'Rows returned.', (access) => access.rows],
    accessed_at: ['timestamp', 'When it happened.', (access) => access.at],
  },
  sortKey: ['access_id'],
});
