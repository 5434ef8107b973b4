import { htmlEscape } from 'escape-goat';

/** Text that is already safe to send as HTML. */
export interface Markup {
  html: string;
}

type Part = string | Markup | Markup[];

function render(part: Part): string {
  if (typeof part === 'string') return htmlEscape(part);
  return Array.isArray(part) ? part.map(render).join('') : part.html;
}

/** A template that escapes every string put into it, and can be put into another. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: String.raw({ raw: strings }, ...parts.map(render)) };
}
