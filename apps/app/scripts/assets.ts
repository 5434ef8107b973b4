import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOGO_GRID, LOGO_STONES } from '@datacairn/core/brand';
import { Resvg } from '@resvg/resvg-js';

import palette from '../src/theme/palette.json';
import { APP_WORKSPACE } from './expo';

export const BRAND_IMAGES = path.join(APP_WORKSPACE, 'generated/brand');

interface BrandImage {
  pixels: number;
  /** Free space on each side, in units of the logo's grid. */
  margin: number;
  background?: string;
}

const background = palette.dark['brand-tint'];
const IMAGES: Record<string, BrandImage> = {
  'icon.png': { pixels: 1024, margin: 9, background },
  'icon-512.png': { pixels: 512, margin: 11, background },
  'icon-192.png': { pixels: 192, margin: 11, background },
  'adaptive-icon.png': { pixels: 1024, margin: 20 },
  'splash.png': { pixels: 512, margin: 6 },
  'favicon.png': { pixels: 48, margin: -3 },
};

function logoSvg(margin: number): string {
  const side = LOGO_GRID + 2 * margin;
  const stones = LOGO_STONES.map(
    ({ x, y, width, height, rx, fill }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${fill}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${stones.join('')}</svg>`;
}

function drawLogo({ pixels, margin, background }: BrandImage): Buffer {
  return new Resvg(logoSvg(margin), {
    background,
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** Draws the icons, and puts the web page where Expo looks for it in this workspace. */
export async function buildAppAssets(workspace: string): Promise<void> {
  const page = await readFile(path.join(APP_WORKSPACE, 'page.html'), 'utf8');
  await mkdir(path.join(workspace, 'public'), { recursive: true });
  await writeFile(path.join(workspace, 'public/index.html'), page.replace('%LOGO%', logoSvg(0)));
  await mkdir(BRAND_IMAGES, { recursive: true });
  await Promise.all(
    Object.entries(IMAGES).map(([name, image]) =>
      writeFile(path.join(BRAND_IMAGES, name), drawLogo(image)),
    ),
  );
}
