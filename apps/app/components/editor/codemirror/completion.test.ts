import { CompletionContext, type CompletionSource } from '@codemirror/autocomplete';
import { EditorState } from '@codemirror/state';
import type { LabLanguage } from '@datacairn/core/check';
import { describe, expect, it } from 'vitest';

import { languageSupport } from './languages';

const TABLES = [
  { name: 'orders', columns: [{ name: 'ordered_at', type: 'TIMESTAMP' }] },
  { name: 'products', columns: [{ name: 'origin', type: 'VARCHAR' }] },
];

/** What is offered where the bar stands. */
async function offered(language: LabLanguage, code: string) {
  const at = code.indexOf('|');
  const extensions = languageSupport(language, () => TABLES);
  const state = EditorState.create({ doc: code.replace('|', ''), extensions });
  const sources = state.languageDataAt<CompletionSource>('autocomplete', at);
  const context = new CompletionContext(state, at, false);
  const results = await Promise.all(sources.map((source) => Promise.resolve(source(context))));
  return results.flatMap((result) => result?.options.map(({ label }) => label) ?? []);
}

describe('completion', () => {
  it.each<[LabLanguage, string, string, string]>([
    ['sql', 'SELECT or| FROM orders', 'ordered_at', 'origin'],
    ['sql', 'SELECT p.| FROM products p, orders o', 'origin', 'ordered_at'],
    ['sql', 'SELECT * FROM or|', 'orders', 'ordered_at'],
    ['python', 'result = or|', 'orders', 'ordered_at'],
    ['python', "products['or|']", 'origin', 'orders'],
    ['python', "products['|", 'origin', 'orders'],
    ['python', 'orders.gr|', 'groupby', 'products'],
  ])('in %s, "%s" offers %s and not %s', async (language, code, wanted, unwanted) => {
    const labels = await offered(language, code);
    expect(labels).toContain(wanted);
    expect(labels).not.toContain(unwanted);
  });

  it.each<[LabLanguage, string]>([
    ['sql', "SELECT 'or|'"],
    ['sql', '-- or|'],
    ['python', '# or|'],
  ])('in %s, "%s" offers nothing', async (language, code) => {
    expect(await offered(language, code)).toEqual([]);
  });
});
