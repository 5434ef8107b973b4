import { extent, range } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';

import { valueWriter, withEmptyBins } from './bar-text';
import { valueFrame } from './frame';
import { isSequence } from './plan';
import {
  axisLabels,
  boxPath,
  fitText,
  LABEL_GAP,
  shortenDates,
  tickPath,
  widestText,
  type Label,
  type Mark,
  type Reading,
  type Scene,
  type Size,
} from './scene';
import { allPoints, type ChartData, type Point } from './series';

type Bar = Reading & { path: string };

const NAME_HEIGHT = 20;
const GROUP_GAP = 10;

/** A bar's length means something only from zero. */
function domainFromZero(data: ChartData): number[] {
  const [low = 0, high = 0] = extent(allPoints(data), ({ y }) => y);
  return low === 0 && high === 0 ? [0, 1] : [Math.min(0, low), Math.max(0, high)];
}

function joinPaths(bars: Bar[]): string {
  return bars.map(({ path }) => path).join('');
}

/** Colour tells the series apart, or, where there is only one, the signs. */
function barMarks(bars: Bar[][]): Mark[] {
  if (bars.length > 1) {
    return bars.map((own, series) => ({ shape: 'bars', series, path: joinPaths(own) }));
  }
  const all = bars.flat();
  return [
    { shape: 'bars', series: 0, path: joinPaths(all.filter(({ point }) => point.y >= 0)) },
    { shape: 'barsBelowZero', path: joinPaths(all.filter(({ point }) => point.y < 0)) },
  ];
}

function placeBars(
  data: ChartData,
  place: (point: Point, seriesIndex: number) => Pick<Bar, 'x' | 'y' | 'path'>,
): Pick<Scene, 'marks' | 'readings'> {
  const bars = data.series.map(({ name, points }, index) =>
    points.map((point): Bar => ({ ...place(point, index), series: name, point })),
  );
  return { readings: bars.flat(), marks: barMarks(bars) };
}

function uprightBars(data: ChartData, size: Size): Scene {
  const write = valueWriter(data);
  const { y, left, right, ...frame } = valueFrame(domainFromZero(data), data.xName, size);
  const categories = withEmptyBins(data.categories);
  const group = scaleBand(categories, [left, right]).padding(0.2);
  const slot = scaleBand(range(data.series.length), [0, group.bandwidth()]).paddingInner(0.1);
  const thickness = Math.min(slot.bandwidth(), 64);

  const { marks, readings } = placeBars(data, (point, index) => {
    const x = (group(point.label) ?? 0) + (slot(index) ?? 0) + slot.bandwidth() / 2;
    const [end, zero] = [y(point.y), y(0)];
    const path = boxPath(x - thickness / 2, Math.min(end, zero), thickness, Math.abs(end - zero));
    return { x, y: end, path };
  });
  const values = readings.map(({ x, y: end, point }): Label => {
    const text = write(point);
    return { x, y: Math.min(end, y(0)) - LABEL_GAP, text, anchor: 'middle', strong: true };
  });
  const valueRoom = data.series.length > 1 ? slot.step() : group.step() - 2;
  const valuesFit = widestText(values.map(({ text }) => text)) <= valueRoom;
  const centres = categories.map((name) => (group(name) ?? 0) + group.bandwidth() / 2);
  const xLabels = axisLabels(shortenDates(categories), centres, frame.xLabelY, size.width);
  return {
    height: size.height,
    gridPath: frame.gridPath,
    baselinePath: `M${left},${y(0)}H${size.width}${tickPath(xLabels)}`,
    marks,
    readings,
    labels: [...frame.labels, ...xLabels, ...(valuesFit ? values : [])],
  };
}

function sidewaysBars(data: ChartData, width: number): Scene {
  const write = valueWriter(data);
  const namesWidth = widestText(data.categories) + LABEL_GAP;
  // Long names go above their bars, where a phone has room for them.
  const above = namesWidth > width * 0.38;
  const thickness = data.series.length > 1 || above ? 16 : 22;
  const barsTop = above ? NAME_HEIGHT : 0;
  const barsHeight = data.series.length * (thickness + 2) - 2;
  const step = barsTop + barsHeight + GROUP_GAP;
  const height = Math.max(0, data.categories.length * step - GROUP_GAP);
  const valuesWidth = widestText(allPoints(data).map(write)) + LABEL_GAP;
  const x = scaleLinear(domainFromZero(data), [above ? 0 : namesWidth, width - valuesWidth]);

  const { marks, readings } = placeBars(data, (point, index) => {
    const top = data.categories.indexOf(point.label) * step + barsTop + index * (thickness + 2);
    const [end, zero] = [x(point.y), x(0)];
    const path = boxPath(Math.min(end, zero), top, Math.abs(end - zero), thickness);
    return { x: end, y: top + thickness / 2, path };
  });
  const names = data.categories.map((name, index): Label => {
    const top = index * step;
    return above
      ? { x: 0, y: top + NAME_HEIGHT / 2, text: fitText(name, width), anchor: 'start' }
      : { x: namesWidth - LABEL_GAP, y: top + barsHeight / 2, text: name, anchor: 'end' };
  });
  const values = readings.map(({ x: end, y, point }): Label => {
    const text = write(point);
    return { x: Math.max(end, x(0)) + LABEL_GAP - 2, y, text, anchor: 'start', strong: true };
  });
  const baselinePath = above
    ? names.map((_, index) => `M${x(0)},${index * step + barsTop - 2}v${barsHeight + 4}`).join('')
    : `M${x(0)},0V${height}`;
  return { height, gridPath: '', baselinePath, marks, readings, labels: [...names, ...values] };
}

/** Time and numbers run along the bottom; names are listed downwards, where they can be read. */
export function barScene(data: ChartData, size: Size): Scene {
  return isSequence(allPoints(data).map(({ x }) => x))
    ? uprightBars(data, size)
    : sidewaysBars(data, size.width);
}
