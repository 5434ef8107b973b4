import { clipText } from '@datacairn/core/check';
import { max, range, sum } from 'd3-array';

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

type AxisLabel = Label & { tick: number };

/** All shapes of one colour share a path, so that 10,000 points are still few elements. */
export type Mark =
  | { shape: 'bars' | 'line' | 'dots'; path: string; series: number; opacity?: number }
  | { shape: 'barsBelowZero'; path: string }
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
export const AXIS_LABEL_DROP = 16;
const LEAST_AXIS_GAP = 6;

/** The most that a character of each kind takes in the labels' typeface, in ems. */
const CHARACTER_EMS = [
  { kind: /[ .,:;!'"ijlI]/, ems: 0.32 },
  { kind: /[1frt()]/, ems: 0.44 },
  { kind: /[MWmw@%]/, ems: 1.01 },
  { kind: /[A-Z#&]/, ems: 0.83 },
  { kind: /[4_=…]/, ems: 0.73 },
  { kind: /[-cehknsuvxyz]/, ems: 0.62 },
];
const USUAL_EMS = 0.68;

/** A generous estimate, since SVG text cannot be measured before it is drawn. */
function textWidth(text: string): number {
  const ems = sum(
    text,
    (character) => CHARACTER_EMS.find(({ kind }) => kind.test(character))?.ems ?? USUAL_EMS,
  );
  return Math.ceil(ems * LABEL_SIZE);
}

export function widestText(texts: string[]): number {
  return max(texts, textWidth) ?? 0;
}

export function fitText(text: string, width: number): string {
  const length = range(text.length, 2, -1).find((each) => textWidth(clipText(text, each)) <= width);
  return clipText(text, length ?? 2);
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

/** Drops the part that every date shares: the day, or else midnight and the first of the month. */
export function shortenDates(labels: string[]): string[] {
  const day = /^\d{4}-\d\d-\d\d /.exec(labels[0] ?? '')?.[0];
  if (day && labels.length > 1 && labels.every((label) => label.startsWith(day))) {
    return labels.map((label) => label.slice(day.length));
  }
  return [/^(\d{4}-\d\d-\d\d) 00:00$/, /^(\d{4}-\d\d)-01$/].reduce(
    (texts, shared) =>
      texts.every((text) => shared.test(text))
        ? texts.map((text) => text.replace(shared, '$1'))
        : texts,
    labels,
  );
}

/** As many labels of a horizontal axis as fit side by side, nudged from their `tick` into the chart. */
export function axisLabels(texts: string[], xs: number[], y: number, width: number): AxisLabel[] {
  const room = widestText(texts) + LEAST_AXIS_GAP;
  const labels: AxisLabel[] = [];
  texts.forEach((text, index) => {
    const [tick, half] = [xs[index] ?? 0, textWidth(text) / 2];
    const x = Math.min(Math.max(tick, half), width - half);
    const isClear = x - (labels.at(-1)?.x ?? -Infinity) >= room;
    if (isClear) labels.push({ x, y, text, anchor: 'middle', tick });
  });
  return labels;
}

/** A date is wider than the bar or point that it names, so a stroke shows which one is meant. */
export function tickPath(labels: AxisLabel[]): string {
  return labels.map(({ tick, y }) => `M${tick},${y - AXIS_LABEL_DROP}v5`).join('');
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
