import type { Locale } from '@datacairn/core/locale';
import { loadAsync } from 'expo-font';

import { FONT_FILES, type Fonts, type Script } from './font-files';

const SCRIPTS: Partial<Record<Locale, Script>> = {
  el: 'greekCyrillic',
  sr: 'greekCyrillic',
  ar: 'arabic',
};

export const fonts: Fonts = {
  load: () =>
    loadAsync(
      Object.fromEntries(
        FONT_FILES.map(({ typeface, script, asset }) => [`${script}-${typeface}`, asset]),
      ),
    ),
  family(typeface, language = 'en') {
    const script = typeface.startsWith('mono') ? 'latin' : (SCRIPTS[language] ?? 'latin');
    return `${script}-${typeface}`;
  },
};
