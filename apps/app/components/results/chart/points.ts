import { extent, sort } from 'd3-array';
import { line } from 'd3-shape';

import { valueFrame } from './frame';
import {
  axisLabels,
  LABEL_GAP,
  tickPath,
  type Mark,
  type Reading,
  type Scene,
  type Size,
} from './scene';
import { allPoints, type ChartData } from './series';
import { xAxis } from './x-axis';

/** Dots any closer together would hide the line that joins them. */
const MIN_DOT_SPACING = 14;
const DENSE_FROM = 100;

/** A circle, square, diamond or triangle by series, so that colour is not the only key. */
export function dotPath(x: number, y: number, r: number, series: number): string {
  const [side, tip] = [r * 1.8, r * 1.3];
  switch (series % 4) {
    case 0:
      return `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0`;
    case 1:
      return `M${x - side / 2},${y - side / 2}h${side}v${side}h${-side}z`;
    case 2:
      return `M${x},${y - tip}l${tip},${tip}l${-tip},${tip}l${-tip},${-tip}z`;
    default:
      return `M${x},${y - tip}L${x + tip},${y + r}H${x - tip}z`;
  }
}

function dots(readings: Reading[], series: number, radius: number, opacity?: number): Mark {
  const path = readings.map(({ x, y }) => dotPath(x, y, radius, series)).join('');
  return { shape: 'dots', series, path, opacity };
}

/** Starts at zero unless that would flatten the data against the top. */
function valueDomain(data: ChartData): [number, number] {
  const [low = 0, high = 0] = extent(allPoints(data), ({ y }) => y);
  if (low === high) return [Math.min(0, low), Math.max(0, high) || 1];
  return [low > 0 && low < high / 2 ? 0 : low, high];
}

function pointScene(
  data: ChartData,
  size: Size,
  draw: (readings: Reading[], series: number) => Mark[],
): Scene {
  const [low, high] = valueDomain(data);
  const frame = valueFrame([low, high], data.xName, size);
  const axis = xAxis(allPoints(data), [frame.left + LABEL_GAP, frame.right]);
  const placed = data.series.map(({ name, points }) =>
    points
      .map((point): Reading => ({ x: axis.place(point), y: frame.y(point.y), series: name, point }))
      .filter(({ x }) => Number.isFinite(x)),
  );
  const xLabels = axisLabels(axis.tickTexts, axis.tickPlaces, frame.xLabelY, size.width);
  const zeroPath = low < 0 && high > 0 ? `M${frame.left},${frame.y(0)}H${size.width}` : '';
  return {
    height: size.height,
    gridPath: frame.gridPath,
    baselinePath: zeroPath + tickPath(xLabels),
    marks: placed.flatMap(draw),
    readings: placed.flat(),
    labels: [...frame.labels, ...xLabels],
  };
}

export function lineScene(data: ChartData, size: Size): Scene {
  const isDotted = data.categories.length * MIN_DOT_SPACING <= size.width;
  return pointScene(data, size, (readings, series) => {
    const path = line()(sort(readings, ({ x }) => x).map(({ x, y }) => [x, y])) ?? '';
    const stroke: Mark = { shape: 'line', series, path };
    return isDotted || readings.length === 1 ? [stroke, dots(readings, series, 3)] : [stroke];
  });
}

export function scatterScene(data: ChartData, size: Size): Scene {
  const radius = allPoints(data).length < DENSE_FROM ? 4 : 2;
  return pointScene(data, size, (readings, series) => [dots(readings, series, radius, 0.8)]);
}
