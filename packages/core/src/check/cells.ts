import type { Cell } from './table';

export type CellType = 'missing' | 'boolean' | 'number' | 'text' | 'date';

export function cellType(cell: Cell): CellType {
  if (cell === null) return 'missing';
  if (typeof cell === 'boolean') return 'boolean';
  if (typeof cell === 'string') return 'text';
  return typeof cell === 'number' || 'num' in cell ? 'number' : 'date';
}

/** A cell as the grid shows it, the same in every locale and time zone; `null` when missing. */
export function formatCell(cell: Cell): string | null {
  if (cell === null) return null;
  if (typeof cell !== 'object') return String(cell);
  return 'num' in cell ? cell.num : cell.date;
}

/** The nearest double, or `undefined` for a cell that is no number. */
export function cellNumber(cell: Cell): number | undefined {
  if (typeof cell === 'number') return cell;
  return cellType(cell) === 'number' ? Number(formatCell(cell)) : undefined;
}

function withoutTrailingZeros(text: string): string {
  return text.replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

/** One spelling for all cells of a type that mean the same: 12.50 and 12.5, a date and its midnight. */
export function canonicalText(cell: Cell): string {
  const text = formatCell(cell) ?? '';
  if (typeof cell === 'string') return text.normalize('NFC');
  if (typeof cell === 'number') return Number.isInteger(cell) ? String(BigInt(cell)) : text;
  return withoutTrailingZeros(text).replace(/ 00:00:00$/, '');
}

/** Equal for two cells exactly when they are equal with no tolerance. */
export function cellKey(cell: Cell): string {
  return `${cellType(cell)}:${canonicalText(cell)}`;
}

/** Cuts text to `length` characters at most, marking the cut. */
export function clipText(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
