import { Asset } from 'expo-asset';

import { FONT_FILES, type Fonts, type Script } from './font-files';

// A browser fetches a face only once a character in its range is on the page.
const UNICODE_RANGES: Record<Script, string> = {
  latin: 'U+0-10FFFF',
  greekCyrillic: 'U+370-52F, U+1F00-1FFF',
  arabic: 'U+600-6FF, U+750-77F, U+8A0-8FF, U+FB50-FDFF, U+FE70-FEFC',
};

export const fonts: Fonts = {
  load() {
    for (const { typeface, script, asset } of FONT_FILES) {
      const source = `url("${Asset.fromModule(asset).uri}")`;
      const unicodeRange = UNICODE_RANGES[script];
      document.fonts.add(
        new FontFace(`datacairn-${typeface}`, source, { unicodeRange, display: 'swap' }),
      );
    }
    return Promise.resolve();
  },
  family: (typeface) =>
    `datacairn-${typeface}, ${typeface.startsWith('mono') ? 'monospace' : 'sans-serif'}`,
};
