import { difference } from 'd3-array';
import { partsOf, replaceParts, tidy } from '../source/prose';

// A code span is matched too, so that braces inside it are left alone.
const PLACEHOLDER = /`[^`]+`|\{(\d+)(?:=[^}]*)?\}/g;

/** An English text with `{1}`, `{2}`… in place of its figures and fences, which are its `parts`. */
export interface Skeleton {
  text: string;
  parts: string[];
}

export function skeletonOf(english: string): Skeleton {
  const parts: string[] = [];
  const text = replaceParts(tidy(english), (part, kind) =>
    kind === 'span' ? part : `{${parts.push(part)}}`,
  );
  return { text, parts };
}

export function replacePlaceholders(text: string, replace: (number: number) => string): string {
  return text.replace(PLACEHOLDER, (match, number?: string) =>
    number ? replace(Number(number)) : match,
  );
}

/** Puts the English text's figures and fences back into its translation. */
export function restore(translated: string, { parts }: Skeleton): string {
  return replacePlaceholders(translated, (number) => parts[number - 1] ?? '');
}

function placeholdersOf(text: string): string {
  const numbers = [...text.matchAll(PLACEHOLDER)].flatMap(([, number]) =>
    number ? Number(number) : [],
  );
  return (
    numbers
      .sort((a, b) => a - b)
      .map((number) => `{${number}}`)
      .join(' ') || 'none'
  );
}

/** How a translation departs from its English in what must stay the same. */
export function findDeparture(translated: string, skeleton: Skeleton): string | undefined {
  const [wanted, found] = [skeleton.text, translated].map(placeholdersOf);
  if (wanted !== found) return `Its placeholders are ${found}; the English has ${wanted}.`;

  const [wantedSpans = [], foundSpans = []] = [skeleton.text, translated].map((text) =>
    partsOf(text, 'span'),
  );
  const differing = [
    ...difference(wantedSpans, foundSpans),
    ...difference(foundSpans, wantedSpans),
  ];
  if (differing.length > 0) return `Its code differs from the English: ${differing.join(' ')}`;

  const [wantedFences, foundFences] = [skeleton.text, translated].map((text) =>
    partsOf(restore(text, skeleton), 'fence').join(),
  );
  return wantedFences === foundFences
    ? undefined
    : 'Keep each {…=code} on a line of its own, in order.';
}
