import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LOCALES, type Locale } from '@datacairn/core/locale';
import { describe, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../../../..');
const SOURCE_FOLDERS = [
  'apps/app/app',
  'apps/app/components',
  'apps/app/src',
  'apps/server/src',
  'packages/core/src',
  'packages/lab/src',
  'content/tools',
];
const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function stringsOf(locale: Locale) {
  return new Map(
    flatten(JSON.parse(readFileSync(join(import.meta.dirname, `locales/${locale}.json`), 'utf8'))),
  );
}

const placeholdersIn = (text = '') => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = stringsOf('en');

test('every key is used', () => {
  const source = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => readFileSync(join(ROOT, folder, file), 'utf8')),
  ).join('\n');
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+').replace(/[.()[\]?*]/g, '\\$&')}$`),
  );
  const unused = [...english.keys()]
    .map((key) => key.replace(PLURAL, ''))
    .filter(
      (key) => !source.includes(`'${key}'`) && !templates.some((template) => template.test(key)),
    );
  expect(unused).toEqual([]);
});

describe.each(LOCALES)('%s', (locale) => {
  const strings = stringsOf(locale);
  const rules = new Intl.PluralRules(locale);

  test('has every key in every plural form, and no other', () => {
    const { pluralCategories } = rules.resolvedOptions();
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? pluralCategories.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect({
      missing: wanted.filter((key) => !strings.get(key)?.trim()),
      extra: [...strings.keys()].filter((key) => !wanted.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('keeps the placeholders', () => {
    const formsUpTo200 = Array.from({ length: 200 }, (_, count) => rules.select(count));
    const changed = [...strings].filter(([key, text]) => {
      // A form that serves a single number may spell it out, as the Arabic dual does.
      const form = PLURAL.exec(key)?.[1];
      const mayOmitCount = formsUpTo200.filter((other) => other === form).length === 1;
      const [actual, wanted] = [text, english.get(key.replace(PLURAL, '_other'))].map((string) =>
        placeholdersIn(string).filter(
          (name) => !(mayOmitCount && ['{{count}}', '{{total}}'].includes(name)),
        ),
      );
      return actual.join() !== wanted.join();
    });
    expect(changed).toEqual([]);
  });
});

test('German follows Swiss spelling, and Serbian is Cyrillic', () => {
  expect([...stringsOf('de').values()].join()).not.toContain('ß');
  expect([...stringsOf('sr').values()].join()).not.toMatch(/[čćžšđ]/i);
});
