import { canonicalText, cellNumber, cellType, formatCell } from './cells';
import type { Cell } from './table';
import type { NearMiss } from './verdict';

function decimalsShown(cell: Cell): number {
  const [digits = '', exponent = '0'] = (formatCell(cell) ?? '').split('e');
  return Math.max(0, (digits.split('.')[1]?.length ?? 0) - Number(exponent));
}

function numbersOf(cells: Cell[]): { sorted: number[]; decimals: number } {
  const numbers = cells.filter((cell) => cellType(cell) === 'number');
  return {
    sorted: numbers.map((cell) => Number(cellNumber(cell))).sort((a, b) => a - b),
    decimals: numbers.reduce<number>((most, cell) => Math.max(most, decimalsShown(cell)), 0),
  };
}

/** Whether one of two columns holds the other's numbers with fewer decimals. */
export function oneIsRounded(first: Cell[], second: Cell[]): boolean {
  const [a, b] = [numbersOf(first), numbersOf(second)];
  const reach = 0.500001 * 10 ** -Math.min(a.decimals, b.decimals);
  return (
    a.decimals !== b.decimals &&
    a.sorted.length === b.sorted.length &&
    a.sorted.every((value, index) => Math.abs(value - Number(b.sorted[index])) <= reach)
  );
}

/** What a cell says once its type is forgotten: '5' and 5 agree, and so do true, 'True' and 1. */
function untyped(cell: Cell): string | number {
  const text = canonicalText(cell).toLowerCase();
  if (text === 'true' || text === 'false') return Number(text === 'true');
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : canonicalText({ date: text });
}

function textNearMiss(a: string, b: string): NearMiss | undefined {
  if (a.toUpperCase() === b.toUpperCase()) return 'case';
  return a.replace(/\s/g, '') === b.replace(/\s/g, '') ? 'spaces' : undefined;
}

/** For two cells that do not match: the one thing in which they differ, if there is only one. */
export function findNearMiss(a: Cell, b: Cell): NearMiss | undefined {
  if (a === null || b === null) return undefined;
  const type = cellType(a);
  if (type !== cellType(b)) return untyped(a) === untyped(b) ? 'type' : undefined;
  if (type === 'number') return oneIsRounded([a], [b]) ? 'rounding' : undefined;
  return type === 'text' ? textNearMiss(canonicalText(a), canonicalText(b)) : undefined;
}
