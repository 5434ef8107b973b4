import { LOGO_GRID, LOGO_STONES } from '../brand';
import { loop, polygon, roundedRectangle, type Box, type Point } from './paths';
import type { Shape } from './types';

export const COLOURS = {
  paper: '#FFFFFF',
  ink: '#09090B',
  inkMuted: '#52525B',
  emerald: '#047857',
  emeraldDeep: '#065F46',
  forest: '#022C22',
  mint: '#D1FAE5',
};

const SUMMIT: Point = [716, 118];
const CONTOUR_COUNT = 13;

/** From the far ridge to the near one. The card clips what lies outside it. */
// prettier-ignore
const RIDGES: readonly { fill: string; opacity: number; skyline: readonly Point[] }[] = [
  { fill: COLOURS.mint, opacity: 0.1, skyline: [[380, 470], [500, 412], [538, 424], [622, 356], [658, 380], [738, 292], [778, 336], [800, 320], [830, 350]] },
  { fill: COLOURS.forest, opacity: 0.22, skyline: [[250, 470], [404, 428], [452, 440], [572, 402], [616, 420], [696, 366], [752, 402], [792, 378], [830, 398]] },
  { fill: COLOURS.forest, opacity: 0.3, skyline: [[10, 470], [10, 446], [130, 432], [236, 448], [330, 438], [500, 452], [650, 428], [722, 440], [830, 416]] },
];

/** Contour lines round a summit, above a mountain range. `place` mirrors them for Arabic. */
export function scenery(place: (point: Point) => Point): Shape[] {
  const contours = Array.from({ length: CONTOUR_COUNT }, (_, level): Shape => {
    const d = loop((angle) => {
      const relief =
        0.13 * Math.sin(2 * angle + 0.9 + level * 0.07) +
        0.08 * Math.sin(3 * angle + 2.2 - level * 0.1) +
        0.04 * Math.sin(5 * angle + level * 0.18);
      const radius = (14 + 15 * level + 0.9 * level ** 2) * (1 + relief);
      return place([
        SUMMIT[0] + 1.25 * radius * Math.cos(angle),
        SUMMIT[1] + radius * Math.sin(angle),
      ]);
    });
    const opacity = 0.26 * (1 - level / (CONTOUR_COUNT + 2));
    return {
      d,
      fill: 'none',
      stroke: COLOURS.mint,
      strokeWidth: level % 4 === 0 ? 1.3 : 0.7,
      opacity,
    };
  });
  const ridges = RIDGES.map(({ skyline, ...paint }) => ({
    d: polygon([...skyline, [830, 470] as const].map(place)),
    ...paint,
  }));
  return [...contours, ...ridges];
}

/** The logo on a white tile, since its lowest stone has the card's own colour. */
export function logoTile(tile: Box): Shape[] {
  const padding = tile.width / 8;
  const scale = (tile.width - 2 * padding) / LOGO_GRID;
  const stones = LOGO_STONES.map(({ x, y, width, height, rx, fill }) => {
    const box = {
      x: tile.x + padding + x * scale,
      y: tile.y + padding + y * scale,
      width: width * scale,
      height: height * scale,
    };
    return { d: roundedRectangle(box, rx * scale), fill };
  });
  return [{ d: roundedRectangle(tile, tile.width * 0.3), fill: COLOURS.paper }, ...stones];
}
