import { cellNumber } from '@datacairn/core/check';
import { extent, groups, sort } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';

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

/** A pivoted result has a column for each of the map's columns, and is drawn as the grid shows it. */
export function unpivot({ series, categories }: ChartData): ChartData {
  const tiles = series.flatMap(({ name, points }) =>
    points.map((point) => ({ ...point, row: point.label, x: name, label: name })),
  );
  const rows = new Map(groups(tiles, ({ row }) => row));
  return {
    xName: '',
    yName: '',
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

function columnNames(data: ChartData): string[] {
  const points = allPoints(data);
  if (!isSequence(points.map(({ x }) => x))) return data.categories;
  const inOrder = sort(
    points,
    ({ x }) => cellNumber(x) ?? 0,
    ({ label }) => label,
  );
  return [...new Set(inOrder.map(({ label }) => label))];
}

export function heatMapScene(data: ChartData, { width }: Size): Scene {
  const rowNames = shortenDates(data.series.map(({ name }) => name));
  const left = Math.min(widestText(rowNames), width * 0.3) + LABEL_GAP;
  const columns = columnNames(data);
  const band = scaleBand(columns, [left, width]);
  const tileWidth = Math.max(1, band.bandwidth() - TILE_GAP);
  const tileHeight = ROW_HEIGHT - TILE_GAP;
  const centreX = (name: string): number => (band(name) ?? 0) + band.bandwidth() / 2;
  const top = HEADER_HEIGHT + (data.xName ? TITLE_HEIGHT : 0);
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
  const headers = shortenDates(columns).map((name) =>
    fitText(name, Math.max(tileWidth - LABEL_GAP, 72)),
  );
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
      ...axisLabels(headers, columns.map(centreX), top - HEADER_HEIGHT / 2, width),
      ...rowNames.map((name, row): Label => {
        const x = left - LABEL_GAP;
        return { x, y: centreY(row), text: fitText(name, x), anchor: 'end' };
      }),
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
