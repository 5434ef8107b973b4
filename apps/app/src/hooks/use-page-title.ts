import { localise, type LocalisedText } from '@datacairn/core/locale';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLocale } from '@/src/i18n/use-locale';

/** Names the browser's tab after the course or lesson. */
export function usePageTitle(text: LocalisedText): void {
  const navigation = useNavigation();
  const title = localise(text, useLocale());
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
