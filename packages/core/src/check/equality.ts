import { canonicalText, cellKey, cellNumber } from './cells';
import type { Cell, Row } from './table';

/** 0.07 - 0.06 is a hair over 0.01 in doubles, yet within a tolerance of 0.01. */
const SUBTRACTION_NOISE = 1 + 1e-6;
/** From here on, a double may be too coarse to tell two decimals apart. */
const COARSE_FROM = 1e9;

function hasExactDigits(cell: Cell): boolean {
  return typeof cell !== 'number' || Number.isInteger(cell);
}

function exactDistance(a: Cell, b: Cell): number {
  const [wholeA = '', fractionA = ''] = canonicalText(a).split('.');
  const [wholeB = '', fractionB = ''] = canonicalText(b).split('.');
  const scale = Math.max(fractionA.length, fractionB.length);
  const difference =
    BigInt(wholeA + fractionA.padEnd(scale, '0')) - BigInt(wholeB + fractionB.padEnd(scale, '0'));
  return Math.abs(Number(difference)) / 10 ** scale;
}

export function cellsMatch(a: Cell, b: Cell, floatTol: number): boolean {
  if (a === b) return true;
  const x = cellNumber(a);
  const y = cellNumber(b);
  if (x === undefined || y === undefined) return cellKey(a) === cellKey(b);

  const size = Math.max(Math.abs(x), Math.abs(y));
  if (size > Number.MAX_SAFE_INTEGER) return cellKey(a) === cellKey(b);
  const needsDigits = size >= COARSE_FROM && hasExactDigits(a) && hasExactDigits(b);
  return (needsDigits ? exactDistance(a, b) : Math.abs(x - y)) <= floatTol * SUBTRACTION_NOISE;
}

/** The first column in which two rows differ, or -1. */
export function firstDifference(a: Row, b: Row, floatTol: number): number {
  return a.findIndex((cell, column) => !cellsMatch(cell, b[column] ?? null, floatTol));
}
