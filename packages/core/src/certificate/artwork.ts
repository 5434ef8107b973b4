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
const MOUNTAINS: readonly { fill: string; outline: readonly Point[] }[] = [
  { fill: '#0E9468', outline: [[400, 470], [516, 414], [548, 424], [630, 358], [662, 380], [740, 292], [780, 336], [800, 320], [830, 350], [830, 470]] },
  { fill: '#0A7F5B', outline: [[740, 292], [780, 336], [830, 392], [830, 470], [770, 470], [738, 372], [748, 340]] },
  { fill: '#34D399', outline: [[740, 292], [766, 320.6], [752, 316], [744, 328], [731, 316], [712, 323.6]] },
  { fill: '#05523D', outline: [[270, 470], [414, 430], [462, 440], [582, 402], [622, 420], [698, 368], [752, 402], [792, 378], [830, 398], [830, 470]] },
  { fill: '#033F30', outline: [[10, 470], [10, 446], [130, 432], [236, 448], [330, 438], [500, 452], [650, 428], [722, 440], [830, 416], [830, 470]] },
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
  const mountains = MOUNTAINS.map(({ fill, outline }) => ({
    d: polygon(outline.map(place)),
    fill,
  }));
  return [...contours, ...mountains];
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
