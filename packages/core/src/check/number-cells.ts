// Apart from the schemas, so that the SQL worker starts without zod.
import type { Cell } from './table';

export function integerCell(value: bigint): Cell {
  return Number.isSafeInteger(Number(value)) ? Number(value) : { num: String(value) };
}

export function floatCell(value: number): Cell {
  if (Number.isNaN(value)) return null;
  return Number.isFinite(value) ? value : { num: String(value) };
}

/** `decimalCell(1250n, 2)` is 12.50. */
export function decimalCell(unscaled: bigint, scale: number): Cell {
  if (scale === 0) return integerCell(unscaled);
  const sign = unscaled < 0n ? '-' : '';
  const digits = String(sign ? -unscaled : unscaled).padStart(scale + 1, '0');
  return { num: `${sign}${digits.slice(0, -scale)}.${digits.slice(-scale)}` };
}
