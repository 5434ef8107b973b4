import { describe, expect, it } from 'vitest';
import { differences, expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';

const DAILY_ORDERS =
  '(SELECT ordered_at::DATE AS run_date, count(*) AS placed FROM orders GROUP BY 1)';
const EDGES = `dbt_edges JOIN dbt_nodes p ON p.node_id = parent_id
  JOIN dbt_nodes c ON c.node_id = child_id`;
const BUILT_ON_STG_ORDERS = `
  WITH RECURSIVE below AS (
    SELECT child_id FROM ${EDGES} WHERE p.node_name = 'stg_orders'
    UNION SELECT e.child_id FROM dbt_edges e JOIN below ON e.parent_id = below.child_id)
  SELECT node_name FROM below JOIN dbt_nodes ON node_id = child_id WHERE kind = 'model'`;
const INCIDENT = `SELECT node_name FROM dbt_results JOIN dbt_nodes USING (node_id)
  WHERE run_date = '2025-11-18'`;

describe.each(VARIANTS)('the %s nightly builds', (variant) => {
  it('S19: a retry loads the orders of 18 November twice', async () => {
    const overloaded = await query(
      `SELECT run_date, string_agg(status, ' ' ORDER BY attempt) AS attempts,
         sum(rows_written) / placed AS copies
       FROM pipeline_runs JOIN ${DAILY_ORDERS} USING (run_date)
       WHERE task = 'load_orders' GROUP BY run_date, placed HAVING copies > 1`,
      variant,
    );
    expect(overloaded).toEqual([{ run_date: '2025-11-18', attempts: 'fail success', copies: 2 }]);
  });

  it('S19: the uniqueness test then fails, and every model downstream is skipped', async () => {
    const skipped = `${INCIDENT} AND status = 'skipped' AND kind = 'model'`;
    expect(await query(`${INCIDENT} AND status = 'fail'`, variant)).toEqual([
      { node_name: 'unique_stg_orders_order_id' },
    ]);
    expect(await differences(skipped, BUILT_ON_STG_ORDERS, variant)).toEqual([]);
    expect((await query(skipped, variant)).length).within(8, 20);
  });

  it('reads each day of orders, and writes or rejects every row read', async () => {
    const unexplained = `FROM pipeline_runs LEFT JOIN ${DAILY_ORDERS} USING (run_date)
      WHERE rows_read <> rows_written + rows_rejected OR rows_written < 0
        OR (task = 'load_orders' AND status = 'success' AND rows_read <> coalesce(placed, 0))`;
    expect(await query(unexplained, variant)).toEqual([]);
  });

  it('has an acyclic graph in which two marts read sources directly', async () => {
    expect(
      await figures(
        `SELECT count(DISTINCT (parent_id, child_id)) AS edges,
           count_if(parent_id >= child_id) AS backwards,
           count(DISTINCT child_id) FILTER (p.kind = 'source' AND c.layer = 'mart') AS bypassing
         FROM ${EDGES}`,
        variant,
      ),
    ).toEqual({ edges: 90, backwards: 0, bypassing: 2 });
  });
});

it.each(
  Object.entries({
    'retries by task': 'SELECT task, count_if(attempt > 1) FROM pipeline_runs GROUP BY 1',
    'missed deadlines': `SELECT task, run_date FROM pipeline_runs
      WHERE status = 'success' AND ended_at > run_date + INTERVAL 30 HOUR`,
    'days on which a task never succeeded': `SELECT task, run_date FROM pipeline_runs
      GROUP BY ALL HAVING count_if(status = 'success') = 0`,
    'rejected orders': `FROM pipeline_runs WHERE task = 'load_orders' AND rows_rejected > 0`,
    'parents of fct_orders': `SELECT p.node_name FROM ${EDGES} WHERE c.node_name = 'fct_orders'`,
    'descendants of stg_orders': BUILT_ON_STG_ORDERS,
    'marts that bypass staging': `SELECT c.node_name FROM ${EDGES}
      WHERE p.kind = 'source' AND c.layer = 'mart'`,
    'untested models': `SELECT node_name FROM dbt_nodes WHERE kind = 'model'
      EXCEPT SELECT p.node_name FROM ${EDGES} WHERE c.kind = 'test'`,
    'failing tests': `SELECT node_id, count(*) FROM dbt_results WHERE status = 'fail' GROUP BY 1`,
  }),
)('gives labs %s, and others on the twin', (_, sql) => expectOwnAnswerOnTwin(sql));
