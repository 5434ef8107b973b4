import { cellNumber } from '@datacairn/core/check';
import { extent, groups, max, sort } from 'd3-array';
import { scaleBand, scaleLinear, type ScaleBand } from 'd3-scale';

import { isSequence } from './plan';
import {
  axisLabels,
  boxPath,
  fitText,
  LABEL_GAP,
  shortenDates,
  shortNumber,
  widestText,
  type Label,
  type Reading,
  type Scene,
  type Size,
} from './scene';
import { allPoints, type ChartData } from './series';

const ROW_HEIGHT = 28;
const HEADER_HEIGHT = 22;
const TITLE_HEIGHT = 16;
const TILE_GAP = 2;
const SHADES = 20;
const MAX_HEADER_WIDTH = 80;
/** Narrower columns have no room for even the start of every name. */
const MIN_NAMED_WIDTH = 20;

/** A pivoted result has a column for each of the map's columns, and is drawn as the grid shows it. */
export function unpivot({ series, categories, xName }: ChartData): ChartData {
  const tiles = series.flatMap(({ name, points }) =>
    points.map((point) => ({ ...point, row: point.label, x: name, label: name })),
  );
  const rows = new Map(groups(tiles, ({ row }) => row));
  return {
    xName: '',
    yName: '',
    seriesName: xName,
    categories: series.map(({ name }) => name),
    series: categories.map((name) => ({ name, points: rows.get(name) ?? [] })),
  };
}

/** From 0 to 1, or from -1 to 1 around zero where the values have both signs. */
export function heatScale(data: ChartData): {
  low: number;
  high: number;
  heat: (y: number) => number;
} {
  const [low = 0, high = 0] = extent(allPoints(data), ({ y }) => y);
  const domain = low < 0 && high > 0 ? [0, Math.max(-low, high)] : [low, high];
  return { low, high, heat: scaleLinear(domain, [0, 1]) };
}

function hasOrderedColumns(data: ChartData): boolean {
  return isSequence(allPoints(data).map(({ x }) => x));
}

function columnNames(data: ChartData): string[] {
  if (!hasOrderedColumns(data)) return data.categories;
  const inOrder = sort(
    allPoints(data),
    ({ x }) => cellNumber(x) ?? 0,
    ({ label }) => label,
  );
  return [...new Set(inOrder.map(({ label }) => label))];
}

/** A skipped name cannot be guessed as a skipped number can, so crowded names take turns on two lines. */
function columnHeaders(data: ChartData, band: ScaleBand<string>, width: number): Label[] {
  const names = shortenDates(band.domain());
  const xs = band.domain().map((name) => (band(name) ?? 0) + band.bandwidth() / 2);
  const y = (data.xName ? TITLE_HEIGHT : 0) + HEADER_HEIGHT / 2;
  if (hasOrderedColumns(data) || band.bandwidth() < MIN_NAMED_WIDTH) {
    return axisLabels(
      names.map((name) => fitText(name, MAX_HEADER_WIDTH)),
      xs,
      y,
      width,
    );
  }
  const lines = widestText(names) > band.bandwidth() - TILE_GAP ? 2 : 1;
  return names.map((name, index) => {
    const room = (index === names.length - 1 ? (lines + 1) / 2 : lines) * band.bandwidth();
    const text = fitText(name, room - TILE_GAP);
    const x = Math.min(xs[index] ?? 0, width - widestText([text]) / 2);
    return { x, y: y + (index % lines) * TITLE_HEIGHT, text, anchor: 'middle' };
  });
}

export function heatMapScene(data: ChartData, { width }: Size): Scene {
  const rowNames = shortenDates(data.series.map(({ name }) => name));
  const rowTitle = data.seriesName ?? '';
  const left = Math.min(widestText([rowTitle, ...rowNames]), width * 0.3) + LABEL_GAP;
  const band = scaleBand(columnNames(data), [left, width]);
  const tileWidth = Math.max(1, band.bandwidth() - TILE_GAP);
  const tileHeight = ROW_HEIGHT - TILE_GAP;
  const centreX = (name: string): number => (band(name) ?? 0) + band.bandwidth() / 2;
  const headers = columnHeaders(data, band, width);
  const headerY = max(headers, ({ y }) => y) ?? 0;
  const top = headerY + HEADER_HEIGHT / 2;
  const centreY = (row: number): number => top + (row + 0.5) * ROW_HEIGHT;
  const height = centreY(rowNames.length - 0.5);

  const readings = data.series.flatMap(({ name: series, points }, row) =>
    points.map((point): Reading => ({ x: centreX(point.label), y: centreY(row), series, point })),
  );
  const { heat } = heatScale(data);
  const shades = groups(readings, ({ point }) => Math.round(heat(point.y) * SHADES) / SHADES);
  const values = readings.map(({ x, y, point }): Label => {
    const text = shortNumber(point.y, point.y, Math.abs(point.y) < 1000 ? 3 : 4);
    return { x, y, text, anchor: 'middle', strong: true };
  });
  const rowLabel = (name: string, y: number): Label => {
    const x = left - LABEL_GAP;
    return { x, y, text: fitText(name, x), anchor: 'end' };
  };
  return {
    height,
    gridPath: '',
    baselinePath: '',
    readings,
    marks: shades.map(([shade, tiles]) => ({
      shape: 'tiles',
      heat: shade,
      path: tiles
        .map(({ x, y }) => boxPath(x - tileWidth / 2, y - tileHeight / 2, tileWidth, tileHeight))
        .join(''),
    })),
    labels: [
      ...headers,
      { ...rowLabel(rowTitle, headerY), strong: true },
      ...rowNames.map((name, row) => rowLabel(name, centreY(row))),
      ...(widestText(values.map(({ text }) => text)) <= tileWidth ? values : []),
      {
        x: (left + width) / 2,
        y: TITLE_HEIGHT / 2,
        text: data.xName,
        anchor: 'middle',
        strong: true,
      },
    ],
  };
}
