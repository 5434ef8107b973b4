import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { TextFont } from '@datacairn/core/certificate';
import type { Typeface } from '@datacairn/core/names';
import { memoize } from 'es-toolkit';

const FAMILIES = {
  brand: ['be-vietnam-pro', 'BeVietnamPro'],
  sans: ['noto-sans', 'NotoSans'],
  // Noto Sans Arabic builds several letters on one glyph, so its text copies out misspelt.
  arabic: ['ibm-plex-sans-arabic', 'IBMPlexSansArabic'],
  han: ['noto-sans-sc', 'NotoSansSC'],
  mono: ['jetbrains-mono', 'JetBrainsMono'],
} as const;

const readPackageFile = memoize((name: string) =>
  readFileSync(createRequire(import.meta.url).resolve(name)),
);

export function fontFile(typeface: Typeface, font: TextFont): { name: string; bytes: Buffer } {
  const [folder, family] = FAMILIES[font === 'mono' ? 'mono' : typeface];
  const weight = font === 'regular' ? '400Regular' : '700Bold';
  const name = `${family}_${weight}`;
  return { name, bytes: readPackageFile(`@expo-google-fonts/${folder}/${weight}/${name}.ttf`) };
}
