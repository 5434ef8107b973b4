import { fillFigure, type Figures } from '../assemble/figures';
import { keyedText } from '../keyed-text';
import { replacePlaceholders, skeletonOf } from './skeleton';
import type { Unit } from './units';

function annotated(english: string, figures: Figures): string {
  const { text, parts } = skeletonOf(english);
  return replacePlaceholders(text, (number) => {
    const part = parts[number - 1] ?? '';
    const meaning = part.startsWith('{{') ? fillFigure(part, figures, 'en') : 'code';
    return `{${number}=${meaning.replace(/[{}]/g, '')}}`;
  });
}

/** A unit's English as a translation file. Each placeholder shows what it stands for today. */
export function worksheetOf(unit: Unit, figures: Figures): string {
  return keyedText([...unit.strings].map(([key, { text }]) => [key, annotated(text, figures)]));
}
