import { matchLocale, type Locale } from '@datacairn/core/locale';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useOnline } from '@/src/stores/connection.store';
import { usePreferences } from '@/src/stores/preferences.store';
import { useProfile } from '@/src/stores/session.store';
import { showToast } from '@/src/stores/toast.store';
import { updateProfile } from '@/src/sync/session';

import { i18n, showLanguage } from '.';

export function chooseLanguage(locale: Locale): void {
  usePreferences.setState({ locale, isLocalePending: true });
}

/** A fresh choice goes into the profile; otherwise the profile's language becomes the device's. */
function useWantedLocale(): Locale {
  const deviceLocale = matchLocale(useLocales().map(({ languageTag }) => languageTag));
  const { locale, isLocalePending } = usePreferences();
  const inProfile = useProfile()?.locale;
  const chosen = isLocalePending ? locale : null;

  useEffect(() => {
    if (!inProfile) return;
    if (chosen && chosen !== inProfile) void updateProfile({ locale: chosen });
    else usePreferences.setState({ locale: inProfile, isLocalePending: false });
  }, [chosen, inProfile]);

  return chosen ?? inProfile ?? locale ?? deviceLocale;
}

/** Keeps the interface in the learner's language. False until the first one is in place. */
export function useLanguageReady(): boolean {
  const wanted = useWantedLocale();
  const online = useOnline();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void showLanguage(wanted)
      .catch(() => showToast(i18n.t('language.needsConnection'), 'warning'))
      .finally(() => setIsReady(true));
  }, [wanted, online]);

  return isReady;
}
