import { groups, range, sum } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import { HOUR, LAST_DAY, momentOf, type Day, type Moment } from '../../simulation/time';
import { defineTable } from '../../table';
import { perWorld } from '../per-world';
import { sample } from '../planting';

const SNAPSHOTS = 120;
const COMPACTION = 100;
const DELETIONS = [14, 31, 47, 62, 78, 93, 116];
const APPENDS = SNAPSHOTS - DELETIONS.length - 1;
const FIRST_PARTITION = LAST_DAY - APPENDS + 1;
const FILE_OVERHEAD_BYTES = 180_000;

type Operation = 'append' | 'delete' | 'compact';

/** In the night after the latest partition's day. */
const COMMIT_HOURS: Record<Operation, number> = { append: 1, delete: 3, compact: 4 };

interface Contents {
  partition: Day;
  rows: number;
}

interface LakeFile extends Contents {
  addedIn: number;
  removedIn: number | null;
  bytes: number;
}

interface Snapshot {
  id: number;
  at: Moment;
  operation: Operation;
  rows: number;
}

type Commit = (
  live: LakeFile[],
  day: Day,
  random: Random,
) => { removed: LakeFile[]; added: Contents[] };

const COMMITS: Record<Operation, Commit> = {
  append(_, day, random) {
    const fresh = range(random.int(17, 31)).map(() => ({
      partition: day,
      rows: Math.ceil(random.logNormal(60_000, 0.9)),
    }));
    const stragglers = range(random.int(0, 3)).map(() => ({
      partition: Math.max(FIRST_PARTITION, day - random.int(1, 3)),
      rows: random.int(500, 5_000),
    }));
    return { removed: [], added: [...fresh, ...stragglers] };
  },
  // Files never change, so erasing a few rows rewrites each file that holds one.
  delete(live, _, random) {
    const removed = sample(random, live, random.int(3, 7));
    const added = removed.map(({ partition, rows }) => ({
      partition,
      rows: Math.floor(rows * random.uniform(0.97, 0.999)),
    }));
    return { removed, added };
  },
  compact(live) {
    const added = groups(live, (file) => file.partition).map(([partition, files]) => ({
      partition,
      rows: sum(files, (file) => file.rows),
    }));
    return { removed: live, added };
  },
};

function operationOf(id: number): Operation {
  if (id === COMPACTION) return 'compact';
  return DELETIONS.includes(id) ? 'delete' : 'append';
}

const lakeOf = perWorld((world) => {
  const random = randomStream(world.seed, 'lake');
  const files: LakeFile[] = [];
  const live = (): LakeFile[] => files.filter((file) => file.removedIn === null);
  let day = FIRST_PARTITION - 1;

  const snapshots = range(1, SNAPSHOTS + 1).map((id): Snapshot => {
    const operation = operationOf(id);
    if (operation === 'append') day++;
    const { removed, added } = COMMITS[operation](live(), day, random);
    for (const file of removed) file.removedIn = id;
    for (const contents of added) {
      const bytes = FILE_OVERHEAD_BYTES + Math.round(contents.rows * random.uniform(96, 104));
      files.push({ ...contents, addedIn: id, removedIn: null, bytes });
    }
    const at = momentOf(day + 1, (COMMIT_HOURS[operation] + random.uniform(0, 0.7)) * HOUR);
    return { id, at, operation, rows: sum(live(), (file) => file.rows) };
  });
  return { snapshots, files };
});

export const lakeSnapshots = defineTable({
  name: 'lake_snapshots',
  description: 'One row per commit to a large lakehouse table of clicks.',
  rows: (world) => lakeOf(world).snapshots,
  columns: {
    snapshot_id: ['integer', 'Identifies the commit; ids follow time.', (commit) => commit.id],
    committed_at: ['timestamp', 'When readers began to see it.', (commit) => commit.at],
    operation: ['text', 'append, delete or compact.', (commit) => commit.operation],
    row_count: ['integer', 'Rows in the whole table after the commit.', (commit) => commit.rows],
  },
  sortKey: ['snapshot_id'],
});

export const lakeFiles = defineTable({
  name: 'lake_files',
  description: 'One row per data file that the lakehouse table has ever held.',
  rows: (world) => lakeOf(world).files,
  columns: {
    file_id: ['integer', 'Identifies the file.', (_, i) => i + 1],
    partition_date: ['date', 'The day whose clicks it holds.', (file) => file.partition],
    added_snapshot_id: ['integer', 'First snapshot in which it is live.', (file) => file.addedIn],
    removed_snapshot_id: [
      'integer',
      'First snapshot without it; NULL while it is live.',
      (file) => file.removedIn,
    ],
    row_count: ['integer', 'Rows in the file.', (file) => file.rows],
    size_bytes: ['bigint', 'Size of the file.', (file) => file.bytes],
  },
  sortKey: ['file_id'],
});
