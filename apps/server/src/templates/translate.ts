import ar from '@datacairn/app/locales/ar.json' with { type: 'json' };
import de from '@datacairn/app/locales/de.json' with { type: 'json' };
import el from '@datacairn/app/locales/el.json' with { type: 'json' };
import en from '@datacairn/app/locales/en.json' with { type: 'json' };
import es from '@datacairn/app/locales/es.json' with { type: 'json' };
import fr from '@datacairn/app/locales/fr.json' with { type: 'json' };
import it from '@datacairn/app/locales/it.json' with { type: 'json' };
import nl from '@datacairn/app/locales/nl.json' with { type: 'json' };
import pt from '@datacairn/app/locales/pt.json' with { type: 'json' };
import sq from '@datacairn/app/locales/sq.json' with { type: 'json' };
import sr from '@datacairn/app/locales/sr.json' with { type: 'json' };
import tr from '@datacairn/app/locales/tr.json' with { type: 'json' };
import type { Locale } from '@datacairn/core/locale';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';

type Section = 'signInMail' | 'certificateDocument' | 'verificationPage';
type Singular<Name> = Name extends `${infer Stem}_${string}` ? Stem : Name & string;
type Key = { [Name in Section]: `${Name}.${Singular<keyof (typeof en)[Name]>}` }[Section];

/** Gives plain text, which a page must still escape. */
export type Translate = (key: Key, values?: Record<string, string | number>) => string;

const strings: Record<Locale, object> = { en, de, fr, it, es, pt, nl, el, sr, tr, sq, ar };

const i18n = createInstance();
await i18n.init({
  resources: mapValues(strings, (translation) => ({ translation })),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

export function translator(locale: Locale): Translate {
  return (key, values) => i18n.t(key, { ...values, lng: locale });
}
