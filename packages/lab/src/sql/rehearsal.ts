import { quoteName } from './duckdb';

const SAMPLE = `
  WITH t AS MATERIALIZED (
    SELECT i::INTEGER AS id, (i % 600)::INTEGER AS parent_id, 'label ' || i % 7 AS label,
      (i % 999 / 7)::DECIMAL(12, 2) AS amount,
      TIMESTAMP '2025-01-01' + to_days((i % 400)::INTEGER) AS moment
    FROM range(20000) AS r(i))`;

const COMMON_QUERIES = [
  `SELECT a.label, c.label, sum(b.id * b.amount) AS total, count(*)
   FROM t AS a JOIN t AS b USING (id) JOIN t AS c ON c.id = b.parent_id
   WHERE a.label = 'label 1' GROUP BY ALL ORDER BY total DESC`,
  `SELECT date_trunc('month', a.moment), count(DISTINCT b.id), round(avg(b.amount), 2),
     rank() OVER (ORDER BY sum(a.amount))
   FROM t AS a LEFT JOIN t AS b USING (id)
   WHERE year(a.moment) = 2025 GROUP BY ALL ORDER BY 3 DESC LIMIT 5`,
];

/** Browsers compile each function on its first call. These queries call those that most labs need. */
export function rehearsalQueries(tableNames: readonly string[]): string[] {
  const scans = tableNames
    .map(quoteName)
    .map(
      (name) =>
        `SELECT max(COLUMNS(*)) FROM ${name} WHERE #1 IN (SELECT #1 FROM ${name} LIMIT 20000)`,
    );
  return [...COMMON_QUERIES.map((query) => `${SAMPLE} ${query}`), ...scans];
}
