import { cellType, formatCell, type Cell } from '@datacairn/core/check';
import { extent, max, sort } from 'd3-array';
import { scaleLinear, scalePoint, scaleUtc } from 'd3-scale';

import { isSequence } from './plan';
import { fitText, shortenDates, shortNumber } from './scene';
import { plottable, type Point } from './series';

export interface XAxis {
  /** No finite number for a point that has no place on the axis. */
  place: (point: Point) => number;
  tickTexts: string[];
  tickPlaces: number[];
}

type Span = [number, number];

const TICK_SPACING = 64;
const MAX_NAME_WIDTH = 110;

function timeOf(cell: Cell): number {
  const [day, time = '00:00:00'] = (formatCell(cell) ?? '').split(' ');
  return Date.parse(`${day}T${time}Z`);
}

function numberAxis(points: Point[], span: Span, tickCount: number): XAxis {
  const values = points.flatMap(({ x }) => plottable(x) ?? []);
  const [low = 0, high = 0] = extent(values);
  const scale = scaleLinear([low, high], span);
  const wholeOnly = values.every(Number.isInteger);
  const ticks = scale.ticks(tickCount).filter((tick) => !wholeOnly || Number.isInteger(tick));
  return {
    place: ({ x }) => scale(plottable(x) ?? NaN),
    tickTexts: ticks.map((tick) => shortNumber(tick, max(ticks, Math.abs), 8)),
    tickPlaces: ticks.map(scale),
  };
}

function timeAxis(points: Point[], span: Span, tickCount: number): XAxis {
  const times = sort(new Set(points.map(({ x }) => timeOf(x)).filter(Number.isFinite)));
  const scale = scaleUtc([times[0] ?? 0, times.at(-1) ?? 0], span);
  const round = scale.ticks(tickCount);
  // A tick between two months of monthly data would name a day that the data doesn't have.
  const ticks = round.length < times.length ? round : times.map((time) => new Date(time));
  return {
    place: ({ x }) => scale(timeOf(x)),
    tickTexts: shortenDates(ticks.map((tick) => tick.toISOString().slice(0, 16).replace('T', ' '))),
    tickPlaces: ticks.map(scale),
  };
}

function nameAxis(points: Point[], span: Span): XAxis {
  const names = [...new Set(points.map(({ label }) => label))];
  if (isSequence(points.map(({ x }) => x))) names.sort();
  const scale = scalePoint(names, span);
  return {
    place: ({ label }) => scale(label) ?? NaN,
    tickTexts: names.map((name) => fitText(name, MAX_NAME_WIDTH)),
    tickPlaces: names.map((name) => scale(name) ?? 0),
  };
}

export function xAxis(points: Point[], span: Span): XAxis {
  const types = new Set(points.map(({ x }) => cellType(x)));
  types.delete('missing');
  const tickCount = Math.max(2, (span[1] - span[0]) / TICK_SPACING);
  if (types.size === 1 && types.has('number')) return numberAxis(points, span, tickCount);
  if (types.size === 1 && types.has('date')) return timeAxis(points, span, tickCount);
  return nameAxis(points, span);
}
