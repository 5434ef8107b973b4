type PartKind = 'fence' | 'span' | 'figure';

// Code comes first, so that braces inside it (Jinja, f-strings) are no figure.
const PARTS = /(^```[^]*?^```$)|(`[^`]+`)|\{\{[^{}\n]*\}\}/gm;

/** Replaces the parts of a text that are no words: fences, code spans and `{{figures}}`. */
export function replaceParts(
  text: string,
  replace: (part: string, kind: PartKind, offset: number) => string,
): string {
  return text.replace(PARTS, (part, fence: unknown, span: unknown, offset: number) =>
    replace(part, fence ? 'fence' : span ? 'span' : 'figure', offset),
  );
}

export function partsOf(text: string, wanted: PartKind): string[] {
  const found: string[] = [];
  replaceParts(text, (part, kind) => {
    if (kind === wanted) found.push(part);
    return part;
  });
  return found;
}

export function withoutFences(text: string): string {
  return replaceParts(text, (part, kind) => (kind === 'fence' ? '' : part));
}

/** Closes the gaps that keep line numbers true while a text is checked. */
export function tidy(text: string): string {
  return text.replace(/\n{3,}/g, '\n\n');
}

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/\{\{.*?\}\}|[\p{L}\p{N}_']+/gu) ?? [];
}
