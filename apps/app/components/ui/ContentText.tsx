import { languageOf, localise, type LocalisedText } from '@datacairn/core/locale';
import type { ReactNode } from 'react';

import { useLocale } from '@/src/i18n/use-locale';

import { Text, type TextProps } from './Text';

/** Plain course text in the learner's language, or in English where it has none. */
export function ContentText({
  text,
  ...rest
}: { text: LocalisedText } & Omit<TextProps, 'children' | 'language'>): ReactNode {
  const locale = useLocale();
  return (
    <Text language={languageOf(text, locale)} {...rest}>
      {localise(text, locale)}
    </Text>
  );
}
