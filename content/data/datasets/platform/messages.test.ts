import { describe, expect, it } from 'vitest';
import { differences, expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';

const CHANGES = `(FROM customer_cdc QUALIFY loaded_at = min(loaded_at) OVER (PARTITION BY lsn))`;
const IN_BUSY_BATCH = `loaded_at::DATE = '2025-12-15'`;

describe.each(VARIANTS)('the %s change log', (variant) => {
  it('S18: loads some messages over a day late, and some twice', async () => {
    const { late, repeated, movers } = await figures(
      `SELECT avg((loaded_at > changed_at + INTERVAL 1 DAY)::INT) AS late,
         1 - count(DISTINCT lsn) / count(*) AS repeated,
         count(DISTINCT customer_id || canton) / count(DISTINCT customer_id) - 1 AS movers
       FROM customer_cdc`,
      variant,
    );
    expect(late).within(0.02, 0.04);
    expect(repeated).within(0.015, 0.025);
    expect(movers).within(0.07, 0.09);
  });

  it('replays to the customers by lsn, but not by time of loading', async () => {
    const replay = (order: string) => `SELECT customer_id, canton, email FROM customer_cdc
      QUALIFY row_number() OVER (PARTITION BY customer_id ORDER BY ${order} DESC) = 1 AND op <> 'D'`;
    const truth = 'SELECT customer_id, canton, email FROM customers';
    expect(await differences(replay('lsn'), truth, variant)).toEqual([]);
    expect(await differences(replay('loaded_at'), truth, variant)).not.toEqual([]);
  });

  it.each(
    Object.entries({
      'order before its customer was inserted': `FROM customer_cdc JOIN orders USING (customer_id)
        WHERE op = 'I' AND changed_at >= ordered_at`,
      'impossible load time': `FROM customer_cdc
        WHERE loaded_at <= changed_at OR loaded_at >= '2026-01-01'`,
      'history out of order': `SELECT customer_id FROM ${CHANGES} GROUP BY 1
        HAVING NOT regexp_full_match(string_agg(op, '' ORDER BY lsn), 'IU*D?')
          OR list(changed_at ORDER BY lsn) <> list(DISTINCT changed_at ORDER BY changed_at)`,
      'move to another hub': `SELECT canton FROM customer_cdc JOIN orders USING (customer_id)
        GROUP BY 1 HAVING count(DISTINCT hub) > 1`,
    }),
  )('has no %s', async (_, sql) => {
    expect(await query(sql, variant)).toEqual([]);
  });
});

describe.each(VARIANTS)('the %s stream', (variant) => {
  it('S18: delivers some events late and some twice, but all within six hours', async () => {
    const { late, repeated, hours } = await figures(
      `SELECT avg((arrived_at > event_at + INTERVAL 5 MINUTE)::INT) AS late,
         1 - count(DISTINCT event_id) / count(*) AS repeated,
         max(epoch(arrived_at - event_at)) / 3600 AS hours FROM stream_events`,
      variant,
    );
    expect(late).within(0.03, 0.05);
    expect(repeated).within(0.005, 0.015);
    expect(hours).within(1, 6);
  });

  it('holds the events of its week, with offsets in order of arrival', async () => {
    const streamed = `SELECT DISTINCT event_id, visitor_id, step, event_at FROM stream_events QUALIFY
      log_offset + 1 = row_number() OVER (PARTITION BY partition_id ORDER BY arrived_at, log_offset)`;
    const truth = `SELECT event_id, visitor_id, step, event_at
      FROM events JOIN web_sessions USING (session_id)
      WHERE event_at::DATE BETWEEN '2025-12-01' AND '2025-12-07'`;
    expect(await differences(streamed, truth, variant)).toEqual([]);
  });
});

it.each(
  Object.entries({
    'a batch with inserts, updates and deletes': `SELECT op, count(*) FROM customer_cdc
      WHERE ${IN_BUSY_BATCH} GROUP BY 1 QUALIFY count(*) OVER () = 3`,
    'repeats in that batch': `SELECT lsn FROM customer_cdc WHERE ${IN_BUSY_BATCH}
      GROUP BY 1 HAVING count(*) > 1`,
    'customers changed twice in that batch': `SELECT customer_id FROM ${CHANGES}
      WHERE ${IN_BUSY_BATCH} GROUP BY 1 HAVING count(*) > 1`,
    'late changes in that batch': `FROM customer_cdc
      WHERE ${IN_BUSY_BATCH} AND changed_at < '2025-12-14'`,
    'stale updates in that batch': `FROM ${CHANGES} QUALIFY ${IN_BUSY_BATCH}
      AND lsn < max(lsn) FILTER (loaded_at < '2025-12-15') OVER (PARTITION BY customer_id)`,
    'events that miss their window by an hour': `FROM stream_events QUALIFY event_at
      < max(event_at) OVER (PARTITION BY partition_id ORDER BY log_offset) - INTERVAL 65 MINUTE`,
    'repeats after ten minutes of state have expired': `SELECT event_id FROM stream_events
      GROUP BY 1 HAVING max(arrived_at) > min(arrived_at) + INTERVAL 10 MINUTE`,
    'purchases made in time that arrive after the alert': `SELECT p.event_id
      FROM stream_events c JOIN stream_events p USING (visitor_id)
      WHERE c.step = 'checkout' AND p.step = 'purchase'
        AND p.event_at BETWEEN c.event_at AND c.event_at + INTERVAL 15 MINUTE
        AND p.arrived_at > c.event_at + INTERVAL 15 MINUTE`,
  }),
)('gives labs %s, and others on the twin', (_, sql) => expectOwnAnswerOnTwin(sql));
