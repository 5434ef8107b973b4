import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { BeVietnamPro_800ExtraBold } from '@expo-google-fonts/be-vietnam-pro/800ExtraBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import type { Locale } from '@datacairn/core/locale';

export type Script = 'latin' | 'greekCyrillic' | 'arabic';
export type Typeface = 'regular' | 'bold' | 'heavy' | 'mono' | 'monoBold';

export interface FontFile {
  typeface: Typeface;
  script: Script;
  asset: number;
}

/** Be Vietnam Pro has no Greek, Cyrillic or Arabic, so Noto stands in for those. */
export const FONT_FILES: FontFile[] = [
  { typeface: 'regular', script: 'latin', asset: BeVietnamPro_400Regular },
  { typeface: 'bold', script: 'latin', asset: BeVietnamPro_700Bold },
  { typeface: 'heavy', script: 'latin', asset: BeVietnamPro_800ExtraBold },
  { typeface: 'mono', script: 'latin', asset: JetBrainsMono_400Regular },
  { typeface: 'monoBold', script: 'latin', asset: JetBrainsMono_700Bold },
  { typeface: 'regular', script: 'greekCyrillic', asset: NotoSans_400Regular },
  { typeface: 'bold', script: 'greekCyrillic', asset: NotoSans_700Bold },
  { typeface: 'heavy', script: 'greekCyrillic', asset: NotoSans_700Bold },
  { typeface: 'regular', script: 'arabic', asset: NotoSansArabic_400Regular },
  { typeface: 'bold', script: 'arabic', asset: NotoSansArabic_700Bold },
  { typeface: 'heavy', script: 'arabic', asset: NotoSansArabic_700Bold },
];

export interface Fonts {
  load(): Promise<void>;
  /** The `fontFamily` that draws this language. */
  family(typeface: Typeface, language?: Locale): string;
}
