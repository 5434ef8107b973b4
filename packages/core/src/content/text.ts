import { z } from 'zod';
import { LOCALES, type LocalisedText } from '../locale';

const translations = Object.fromEntries(LOCALES.map((locale) => [locale, z.string().optional()]));

export const localisedTextSchema: z.ZodType<LocalisedText, LocalisedText> = z.object({
  ...translations,
  en: z.string(),
});
