import { describe, expect, it } from 'vitest';
import { differences, expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';

const LIVE_FILES = `
  SELECT snapshot_id, operation, count(*) AS files, sum(f.row_count) AS live_rows
  FROM lake_snapshots JOIN lake_files f
    ON added_snapshot_id <= snapshot_id AND snapshot_id < coalesce(removed_snapshot_id, 999)
  GROUP BY ALL`;

const TASKS = 'spark_tasks JOIN spark_stages USING (stage_id)';
const joinLoads = (job: string) =>
  `SELECT (task_id - 1) % 200, row_count FROM ${TASKS} WHERE job = '${job}' AND operation = 'join'`;

describe.each(VARIANTS)('the %s storage', (variant) => {
  it('S16: a filter on June skips row groups only when rows are sorted by date', async () => {
    const { sorted, shuffled } = await figures(
      `SELECT avg(is_read) FILTER (layout = 'by_date') AS sorted,
         avg(is_read) FILTER (layout = 'random') AS shuffled
       FROM (SELECT layout, (min_value <= '2025-06-30' AND max_value >= '2025-06-01')::INT AS is_read
         FROM parquet_chunks WHERE column_name = 'order_date')`,
      variant,
    );
    expect(sorted).within(0.01, 0.07);
    expect(shuffled).toBe(1);
  });

  it('holds the same rows in every layout', async () => {
    const comparable = (text: string) => `lpad(${text}, 12, '0')`;
    const distinctSummaries = await query(
      `SELECT DISTINCT column_name, count(*), sum(row_count), sum(null_count),
         min(${comparable('min_value')}), max(${comparable('max_value')})
       FROM parquet_chunks WHERE stored_bytes < raw_bytes GROUP BY layout, column_name`,
      variant,
    );
    expect(distinctSummaries).toHaveLength(6);
  });

  it('S16: the one compaction cuts the live files by over 80% and loses no row', async () => {
    const { kept, lost } = await figures(
      `SELECT files / lag(files) OVER commits AS kept, lag(live_rows) OVER commits - live_rows AS lost
       FROM (${LIVE_FILES}) WINDOW commits AS (ORDER BY snapshot_id) QUALIFY operation = 'compact'`,
      variant,
    );
    expect(kept).toBeLessThan(0.2);
    expect(lost).toBe(0);
  });

  it('has live files that add up to each snapshot', async () => {
    const live = `SELECT snapshot_id, live_rows FROM (${LIVE_FILES})`;
    const stated = 'SELECT snapshot_id, row_count FROM lake_snapshots';
    expect(await differences(live, stated, variant)).toEqual([]);
  });
});

describe.each(VARIANTS)('the %s Spark jobs', (variant) => {
  it('S17: one hot key holds up the join until it is salted', async () => {
    const { hot, skew, speedup } = await figures(
      `SELECT (SELECT sum(row_count) FILTER (key_id = 0) / sum(row_count) FROM spark_keys) AS hot,
         max(duration_ms) FILTER (job = 'baseline') AS slowest,
         slowest / median(duration_ms) FILTER (job = 'baseline') AS skew,
         slowest / max(duration_ms) FILTER (job = 'salted') AS speedup
       FROM ${TASKS} WHERE operation = 'join'`,
      variant,
    );
    expect(hot).within(0.35, 0.45);
    expect(skew).toBeGreaterThan(20);
    expect(speedup).toBeGreaterThan(5);
  });

  it('gives each join task the rows of its keys, with and without salt', async () => {
    const plain = 'SELECT key_id % 200, sum(row_count) FROM spark_keys GROUP BY 1';
    const salted = `SELECT (key_id + salt) % 200,
        sum(if(key_id = 0, row_count // 16 + (salt < row_count % 16)::INT, row_count))
      FROM spark_keys, range(16) salts(salt) WHERE key_id = 0 OR salt = 0 GROUP BY 1`;
    expect(await differences(plain, joinLoads('baseline'), variant)).toEqual([]);
    expect(await differences(salted, joinLoads('salted'), variant)).toEqual([]);
  });

  it('shuffles only in shuffle stages, and least when it broadcasts', async () => {
    const shuffles = await query(
      `SELECT job, bool_and(is_shuffle = (shuffle_bytes > 0)) AS agrees FROM ${TASKS}
       GROUP BY job ORDER BY sum(shuffle_bytes)`,
      variant,
    );
    expect(shuffles).toMatchObject([
      { job: 'broadcast', agrees: true },
      { agrees: true },
      { agrees: true },
    ]);
  });
});

it.each(
  Object.entries({
    'row groups of unequal size': 'SELECT min(row_count), max(row_count) FROM parquet_chunks',
    'chunks without statistics': 'FROM parquet_chunks WHERE min_value IS NULL',
    'spilling stages': `SELECT stage_id, sum(spill_bytes) FROM spark_tasks
      WHERE spill_bytes > 0 GROUP BY 1 QUALIFY count(*) OVER () > 2`,
    'small live files': `SELECT partition_date, count(*) FROM lake_files
      WHERE removed_snapshot_id IS NULL AND size_bytes < 32e6 GROUP BY 1`,
    'files removed over 30 days ago': `SELECT file_id FROM lake_files
      JOIN lake_snapshots ON snapshot_id = removed_snapshot_id WHERE committed_at < '2025-12-02'`,
  }),
)('gives labs %s, and others on the twin', (_, sql) => expectOwnAnswerOnTwin(sql));
