import { describe, expect, it } from 'vitest';
import { expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';
import { accessLog } from './access-log';

const TOP_NIGHT_EXPORTER = `
  SELECT sum(count(*)) OVER () AS exports, count(*) / exports AS share, count(g.role) AS granted
  FROM access_log a JOIN data_catalog USING (table_name, column_name)
  LEFT JOIN grants g ON g.role = a.role AND g.table_name = a.table_name
  WHERE action = 'export' AND sensitivity = 'personal' AND hour(accessed_at) < 5
  GROUP BY user_id ORDER BY share DESC LIMIT 1`;

it('S20: personal data is exported at night 100 to 200 times', async () => {
  expect((await figures(TOP_NIGHT_EXPORTER)).exports).within(100, 200);
});

describe.each(VARIANTS)('the %s governance', (variant) => {
  it('S20: one user without a grant makes most of those exports', async () => {
    const { share, granted } = await figures(TOP_NIGHT_EXPORTER, variant);
    expect(share).within(0.81, 0.95);
    expect(granted).toBe(0);
  });

  it('has 80 catalogued columns and 40 grants, and logs nothing else', async () => {
    expect(
      await figures(
        `SELECT (SELECT count(DISTINCT (table_name, column_name)) FROM data_catalog) AS catalogued,
           (SELECT count(DISTINCT (role, table_name)) FROM grants) AS granted, count(*) AS strays
         FROM access_log ANTI JOIN data_catalog USING (table_name, column_name)`,
        variant,
      ),
    ).toEqual({ catalogued: 80, granted: 40, strays: 0 });
  });

  it('catalogues the real columns of the access log, to be kept for 180 days', async () => {
    expect(
      await query(
        `SELECT column_name AS name, retention_days AS days FROM data_catalog
         WHERE table_name = 'access_log'`,
        variant,
      ),
    ).toEqual(accessLog.columns.map(({ name }) => ({ name, days: 180 })));
  });
});

it.each(
  Object.entries({
    'unowned personal columns': `SELECT table_name, column_name FROM data_catalog
      WHERE sensitivity = 'personal' AND owner IS NULL`,
    'unread columns': `SELECT table_name, column_name FROM data_catalog
      ANTI JOIN access_log USING (table_name, column_name)`,
    'orders kept too long': `SELECT order_id FROM orders WHERE ordered_at < DATE '2026-01-01'
      - (SELECT DISTINCT retention_days FROM data_catalog WHERE table_name = 'orders')`,
    'unused grants': 'FROM grants ANTI JOIN access_log USING (role, table_name)',
    'several roles acting without a grant': `SELECT role, count(*) FROM access_log
      ANTI JOIN grants USING (role, table_name) GROUP BY 1 QUALIFY count(*) OVER () > 2`,
  }),
)('gives labs %s, and others on the twin', (_, sql) => expectOwnAnswerOnTwin(sql));
