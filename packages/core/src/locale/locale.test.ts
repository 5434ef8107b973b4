import { expect, test } from 'vitest';

import { languageOf, localise, matchLocale } from '.';

test.each([
  [['de-CH'], 'de'],
  [['gsw'], 'de'],
  [['pt-BR'], 'pt'],
  [['sr-Latn'], 'sr'],
  [['IT_ch'], 'it'],
  [['ja-JP', 'fr-CH'], 'fr'],
  [['constructor'], 'en'],
  [[], 'en'],
])('a device set to %j gets %s', (tags, locale) => {
  expect(matchLocale(tags)).toBe(locale);
});

test('a missing translation falls back to English', () => {
  const text = { en: 'Orders', de: 'Bestellungen' };
  expect([localise(text, 'de'), languageOf(text, 'de')]).toEqual(['Bestellungen', 'de']);
  expect([localise(text, 'ar'), languageOf(text, 'ar')]).toEqual(['Orders', 'en']);
});
