import { formatCell, type ResultTable } from '@datacairn/core/check';
import type { DatasetTable } from '@datacairn/core/content';

/** A result for the terminal. A long one keeps its first and last rows. */
export function tableText({ columns, rows }: ResultTable, maxRows = 16): string {
  const lines = rows.map((row) => row.map((cell) => formatCell(cell) ?? 'NULL').join(' | '));
  const hidden = lines.length - maxRows;
  if (hidden > 0) lines.splice(Math.ceil(maxRows * 0.75), hidden, `… (${rows.length} rows in all)`);
  return [columns.join(' | '), ...lines].join('\n');
}

/** What the schema panel tells a learner. */
export function schemaText(tables: DatasetTable[]): string {
  return tables
    .flatMap((table) => [
      `${table.name} (${table.row_count} rows): ${table.description}`,
      ...table.columns.map(({ name, type, description }) => `  ${name} ${type}: ${description}`),
    ])
    .join('\n');
}
