import { clipText } from '@datacairn/core/check';
import { max } from 'd3-array';

import type { Point } from './series';

export interface Size {
  width: number;
  height: number;
}

export interface Label {
  x: number;
  /** The middle of the text. */
  y: number;
  text: string;
  anchor: 'start' | 'middle' | 'end';
  strong?: boolean;
}

/** All shapes of one colour share a path, so that 10,000 points are still few elements. */
export type Mark =
  | { shape: 'bars' | 'line' | 'dots'; path: string; series: number; opacity?: number }
  /** `heat` runs from -1 to 1. */
  | { shape: 'tiles'; path: string; heat: number };

/** What the chart says when the pointer is nearest to this spot. */
export interface Reading {
  x: number;
  y: number;
  series: string;
  point: Point;
}

/** A chart as plain geometry, ready to paint. */
export interface Scene {
  height: number;
  gridPath: string;
  baselinePath: string;
  marks: Mark[];
  labels: Label[];
  readings: Reading[];
}

export const LABEL_SIZE = 12;
export const LABEL_GAP = 8;
const CHAR_WIDTH = LABEL_SIZE * 0.6;

/** An estimate, since SVG text cannot be measured before it is drawn. */
export function widestText(texts: string[]): number {
  const chars = max(texts, (text) => text.length + (text.match(/[MWmw]/g)?.length ?? 0) * 0.75);
  return (chars ?? 0) * CHAR_WIDTH;
}

export function fitText(text: string, width: number): string {
  return clipText(text, Math.max(2, Math.round(width / CHAR_WIDTH)));
}

const UNITS = [
  { from: 1e9, size: 1e9, suffix: 'B' },
  { from: 1e6, size: 1e6, suffix: 'M' },
  { from: 1e4, size: 1e3, suffix: 'k' },
];

/** A number short enough for an axis. The numbers of one axis share the unit of its `largest`. */
export function shortNumber(value: number, largest = value, digits = 4): string {
  const unit = value === 0 ? undefined : UNITS.find(({ from }) => Math.abs(largest) >= from);
  return `${Number((value / (unit?.size ?? 1)).toPrecision(digits))}${unit?.suffix ?? ''}`;
}

/** Drops the part that every date shares: midnight, then the first of the month. */
export function shortenDates(labels: string[]): string[] {
  return [/^(\d{4}-\d\d-\d\d) 00:00$/, /^(\d{4}-\d\d)-01$/].reduce(
    (texts, shared) =>
      texts.every((text) => shared.test(text))
        ? texts.map((text) => text.replace(shared, '$1'))
        : texts,
    labels,
  );
}

/** As many labels of a horizontal axis as fit side by side, nudged inside the chart. */
export function axisLabels(texts: string[], xs: number[], y: number, width: number): Label[] {
  const room = widestText(texts) + LABEL_GAP;
  const labels: Label[] = [];
  texts.forEach((text, index) => {
    const half = widestText([text]) / 2;
    const x = Math.min(Math.max(xs[index] ?? 0, half), width - half);
    const isClear = x - (labels.at(-1)?.x ?? -Infinity) >= room;
    if (isClear) labels.push({ x, y, text, anchor: 'middle' });
  });
  return labels;
}

export function boxPath(x: number, y: number, width: number, height: number): string {
  const r = Math.min(3, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (dx: number, dy: number): string => `a${r},${r} 0 0 1 ${dx},${dy}`;
  return (
    `M${x + r},${y}h${across}${corner(r, r)}v${down}${corner(-r, r)}` +
    `h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}z`
  );
}
