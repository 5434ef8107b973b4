import { directionOf, type Locale } from '@datacairn/core/locale';
import { use, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';

import { useLocale } from '@/src/i18n/use-locale';
import { classes } from '@/src/lib/classes';
import type { Typeface } from '@/src/theme/font-files';
import { fonts } from '@/src/theme/fonts';

import { LayoutDirection } from './Directed';

interface TextStyle {
  size: string;
  typeface: Typeface;
  tracking?: string;
}

// Sizes are in rem, so that a browser's text size setting scales them.
const VARIANTS = {
  display: { size: 'text-[2rem] leading-10', typeface: 'heavy', tracking: 'tracking-[-0.64px]' },
  hero: { size: 'text-[1.75rem] leading-9', typeface: 'heavy', tracking: 'tracking-[-0.56px]' },
  title: { size: 'text-2xl leading-8', typeface: 'heavy', tracking: 'tracking-[-0.48px]' },
  section: {
    size: 'text-[1.375rem] leading-[1.875rem]',
    typeface: 'heavy',
    tracking: 'tracking-[-0.44px]',
  },
  card: { size: 'text-xl leading-7', typeface: 'heavy', tracking: 'tracking-[-0.4px]' },
  lead: { size: 'text-lg leading-[1.625rem]', typeface: 'regular' },
  body: { size: 'text-base leading-6', typeface: 'regular' },
  small: { size: 'text-sm leading-5', typeface: 'regular' },
  caption: { size: 'text-xs leading-4', typeface: 'bold' },
  eyebrow: { size: 'text-xs uppercase leading-4', typeface: 'bold', tracking: 'tracking-[2px]' },
  code: { size: 'text-[0.8125rem] leading-[1.375rem]', typeface: 'mono' },
} satisfies Record<string, TextStyle>;

const IS_PHONE = Platform.OS !== 'web';
const RIGHT_TO_LEFT_MARK = '\u200f';

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  typeface?: Typeface;
  /** Set where the text is not in the interface's language; it picks font and direction. */
  language?: Locale;
  /** Makes the text a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  typeface,
  language,
  heading,
  className,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const locale = useLocale();
  const preset: TextStyle = VARIANTS[variant];
  const written = language ?? (variant === 'code' ? 'en' : locale);
  const direction = directionOf(written);
  // Phones have no "start": there, "left" means the side on which the layout begins.
  const nativeStart = direction === use(LayoutDirection) ? 'text-left' : 'text-right';
  // Phones capitalise without the language, which spoils the Turkish i and keeps Greek accents.
  const isCapitalised = IS_PHONE && variant === 'eyebrow' && typeof children === 'string';
  // Android ignores `writingDirection`, and would order Arabic that opens with "SQL" from the left.
  const isMarked = Platform.OS === 'android' && (rest.dir ?? direction) === 'rtl';

  return (
    <NativeText
      dir={direction}
      // The page carries the interface's language, and react-native-web parses each `lang` anew.
      lang={written === locale ? undefined : written}
      role={heading && 'heading'}
      aria-level={heading}
      className={classes(
        'text-ink',
        preset.size,
        direction === 'ltr' && preset.tracking,
        IS_PHONE && nativeStart,
        // A line that is cut off is clipped to its box, and Arabic dots hang below that.
        rest.numberOfLines === 1 && variant !== 'code' && '-my-1.5 py-1.5',
        className,
      )}
      style={[
        {
          fontFamily: fonts.family(typeface ?? preset.typeface, written),
          writingDirection: direction,
        },
        style,
      ]}
      {...rest}
    >
      {isMarked && RIGHT_TO_LEFT_MARK}
      {isCapitalised ? children.toLocaleUpperCase(written) : children}
    </NativeText>
  );
}
