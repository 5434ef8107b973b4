import en from '@datacairn/app/locales/en.json' with { type: 'json' };
import { createInstance } from 'i18next';

/** The app's own English wording, for tools that show authors what a learner would read. */
export const english = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});
