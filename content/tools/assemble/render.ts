import type { Locale, LocalisedText } from '@datacairn/core/locale';
import { placeIn } from '../source/files';
import { replaceParts, tidy } from '../source/prose';
import type { Prose } from '../source/types';
import type { Assembly } from './context';
import { fillFigure, type Figures } from './figures';
import { FigureError } from './format-figure';

/** Gives a text in every language that has it, with its figures filled in. */
export type Render = (prose: Prose) => LocalisedText;

export function createRender(figures: Figures, { translations, report }: Assembly): Render {
  const fill = (prose: Prose, locale: Locale): string =>
    replaceParts(prose.text, (part, kind, offset) => {
      try {
        return kind === 'figure' ? fillFigure(part, figures, locale) : part;
      } catch (error) {
        if (!(error instanceof FigureError)) throw error;
        // A translation holds the English text's figures, so its faults would only repeat these.
        if (locale === 'en') report.fault(placeIn(prose, offset), `${part}: ${error.message}`);
        return part;
      }
    });

  return (prose) => {
    const filled = fill(prose, 'en');
    const writtenLines = prose.text.split('\n');
    for (const [index, line] of filled.split('\n').entries()) {
      if (line !== writtenLines[index])
        report.add('detail', { ...prose.at, line: prose.at.line + index }, line);
    }
    const text: LocalisedText = { en: tidy(filled) };
    for (const [locale, translated] of translations.get(prose) ?? []) {
      text[locale] = fill({ ...prose, text: translated }, locale);
    }
    return text;
  };
}
