import { z } from 'zod';
import { LOCALES, type LocalisedText } from '../locale';

export const localisedTextSchema: z.ZodType<LocalisedText, LocalisedText> = z
  .object({ en: z.string() })
  .and(z.partialRecord(z.enum(LOCALES), z.string()));
