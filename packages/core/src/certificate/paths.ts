import { encode } from 'uqr';

export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function path(...parts: (string | number)[]): string {
  return parts.map((part) => (typeof part === 'number' ? Number(part.toFixed(2)) : part)).join(' ');
}

export function roundedRectangle({ x, y, width, height }: Box, radius: number): string {
  const [right, bottom] = [x + width, y + height];
  const corner = path('A', radius, radius, 0, 0, 1);
  return [
    path('M', x + radius, y),
    path('H', right - radius, corner, right, y + radius),
    path('V', bottom - radius, corner, right - radius, bottom),
    path('H', x + radius, corner, x, bottom - radius),
    path('V', y + radius, corner, x + radius, y, 'Z'),
  ].join(' ');
}

export function polygon(points: readonly Point[]): string {
  return path(...points.flatMap((point, index) => [index === 0 ? 'M' : 'L', ...point]), 'Z');
}

/** A smooth closed curve that is pulled towards `pointAt(angle)` all the way round. */
export function loop(pointAt: (angle: number) => Point): string {
  const count = 24;
  const step = (2 * Math.PI) / count;

  function midway(index: number): Point {
    const [from, to] = [pointAt(index * step), pointAt((index + 1) * step)];
    return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  }

  const curves = Array.from({ length: count }, (_, index) =>
    path('Q', ...pointAt(index * step), ...midway(index)),
  );
  return path('M', ...midway(-1), ...curves, 'Z');
}

/** One path for all the dark modules, so that no seams show between them. */
export function qrCode(text: string, { x, y, width }: Box): string {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  const unit = width / size;
  return data
    .flatMap((modules, row) => {
      const [top, bottom] = [y + row * unit, y + (row + 1) * unit];
      return [...modules.map(Number).join('').matchAll(/1+/g)].map((run) => {
        const [left, right] = [x + run.index * unit, x + (run.index + run[0].length) * unit];
        return path('M', left, top, 'H', right, 'V', bottom, 'H', left, 'Z');
      });
    })
    .join(' ');
}
