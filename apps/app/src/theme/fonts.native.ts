import type { Locale } from '@datacairn/core/locale';
import { NotoSansMono_400Regular } from '@expo-google-fonts/noto-sans-mono/400Regular';
import { NotoSansMono_700Bold } from '@expo-google-fonts/noto-sans-mono/700Bold';
import { loadAsync } from 'expo-font';

import { FONT_FILES, type Fonts, type Script, type Typeface } from './font-files';

const SCRIPTS: Partial<Record<Locale, Script>> = {
  el: 'greekCyrillic',
  sr: 'greekCyrillic',
  ar: 'arabic',
};

/** Phones cannot turn off JetBrains Mono's ligatures, which hide the keys that make >= or !=. */
const UNJOINED: Partial<Record<Typeface, number>> = {
  mono: NotoSansMono_400Regular,
  monoBold: NotoSansMono_700Bold,
};

export const fonts: Fonts = {
  load: () =>
    loadAsync(
      Object.fromEntries(
        FONT_FILES.map(({ typeface, script, asset }) => [
          `${script}-${typeface}`,
          UNJOINED[typeface] ?? asset,
        ]),
      ),
    ),
  family(typeface, language = 'en') {
    const script = typeface.startsWith('mono') ? 'latin' : (SCRIPTS[language] ?? 'latin');
    return `${script}-${typeface}`;
  },
};
