import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/src/i18n/use-locale';

import { ActionFill } from './ActionFill';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0]);
  // The non-joiner keeps two Arabic initials from forming a word.
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('\u200c');
}

export function Avatar({ name, size }: { name: string; size: number }): ReactNode {
  const locale = useLocale();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-action"
      style={{ width: size, height: size }}
    >
      <ActionFill />
      <Text
        allowFontScaling={false}
        typeface="heavy"
        className="text-white"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {initialsOf(name).toLocaleUpperCase(locale)}
      </Text>
    </View>
  );
}
