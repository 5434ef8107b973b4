import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Row } from '@datacairn/core/check';
import { range } from 'd3-array';
import { create as openFont, type Font } from 'fontkit';
import { describe, expect, it } from 'vitest';

import { withEmptyBins } from './bar-text';
import { barScene } from './bars';
import { heatMapScene } from './heat-map';
import { LABEL_SIZE, shortenDates, widestText, type Scene } from './scene';
import { chartData } from './series';

const SIZE = { width: 316, height: 240 };
const FONT = '@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf';
const dataOf = (rows: Row[], series?: number) =>
  chartData({ columns: ['x', 'y', 'device'], rows }, { kind: 'bar', x: 0, y: [1], series });
const textsOf = ({ labels }: Scene) => labels.map(({ text }) => text);

describe('chart labels', () => {
  it('never gives a character less room than the typeface needs', () => {
    const font = openFont(readFileSync(createRequire(import.meta.url).resolve(FONT))) as Font;
    const characters = [...String.fromCharCode(...range(32, 127)), ...'…äöüéè'];
    const needed = (text: string) =>
      (font.layout(text).advanceWidth / font.unitsPerEm) * LABEL_SIZE;
    const runs = characters.map((character) => character.repeat(4));
    expect(runs.filter((run) => widestText([run]) < needed(run))).toEqual([]);
  });

  it('writes the values of all bars in one notation', () => {
    const scene = barScene(
      dataOf([
        ['ZH', 14_690.25],
        ['JU', 9656.1],
      ]),
      SIZE,
    );
    expect(textsOf(scene)).toEqual(['ZH', 'JU', '14,690', '9,656']);
  });

  it('names the rows and every named column of a heat map on a phone', () => {
    const names = ['damaged', 'late', 'missing', 'other', 'payment'];
    const scene = heatMapScene(
      dataOf(
        names.map((name) => [name, 1, 'android']),
        2,
      ),
      SIZE,
    );
    expect(textsOf(scene)).toEqual(expect.arrayContaining([...names, 'device']));
  });

  it("keeps a place for a histogram's empty bin, but not between doublings or ranked ids", () => {
    const slots = (names: string) => withEmptyBins(names.split(' ')).join(' ');
    expect(slots('3 4 5 7 8 9 10')).toBe('3 4 5 6 7 8 9 10');
    expect(slots('1 2 4 8 16 32 64')).toBe('1 2 4 8 16 32 64');
    expect(slots('2 1 7 3 5 8 6')).toBe('2 1 7 3 5 8 6');
  });

  it('shows only the time when all ticks fall on one day', () => {
    expect(shortenDates(['2025-12-04 06:00', '2025-12-04 18:00'])).toEqual(['06:00', '18:00']);
  });
});
