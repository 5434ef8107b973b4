import { certificateLayout } from '@datacairn/core/certificate';
import { LOCALES } from '@datacairn/core/locale';
import { draws, undrawableCharacters } from '@datacairn/core/names';
import { range } from 'es-toolkit';
import { create as openFont, type Font } from 'fontkit';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { certificatePdf } from './certificate-pdf';
import { fontFile } from './pdf-fonts';
import { translator } from './translate';

const certificate = {
  id: 'id',
  course_id: 'course',
  code: '7K3M9QXT2B',
  issued_name: 'Ada',
  course_title: { en: 'Data-Driven Decisions' },
  issued_at: '2026-01-15T10:00:00Z',
  url: 'https://learn.example.test/verify/7K3M9QXT2B',
};

async function readBack(issued_name: string) {
  const document = await getDocumentProxy(
    new Uint8Array(await certificatePdf({ ...certificate, issued_name }, 'en')),
  );
  const page = await document.getPage(1);
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
  return {
    format: [document.numPages, ...page.view.slice(2).map(Math.round)],
    text: items.map(({ str }) => str).join(''),
    rightEdge: Math.max(...items.map(({ transform, width }) => Number(transform[4]) + width)),
  };
}

test.each([
  "Zoë Müller-D'Arc",
  'İpek Şahin',
  'Δοκιμή Ονόματος',
  'Пробно Име',
  'اسم تجريبي',
  'Ali تجريبي 2',
  '测试名字',
  '<b>&"x"</b>',
  'Ü',
  'W'.repeat(60),
  'Ԫ'.repeat(60),
])('%s is selectable text within the margins of one A4 landscape page', async (name) => {
  const { format, text, rightEdge } = await readBack(name);
  expect(format).toEqual([1, 842, 595]);
  expect(rightEdge).toBeLessThan(842 - 71);
  for (const part of [
    ...name.split(' '),
    'Data-Driven Decisions',
    '15 January 2026',
    certificate.url,
  ]) {
    expect(text).toContain(part);
  }
});

test('a name that the fonts cannot draw gives way to a pointer to the link', async () => {
  expect((await readBack('김민수')).text).toContain('The person named at the link below');
});

test.each(['brand', 'sans', 'arabic', 'han'] as const)(
  'the %s font has every glyph that names are told it has',
  (typeface) => {
    const claimed = range(0x10000).filter((point) => draws(typeface, String.fromCharCode(point)));
    expect(claimed.length).toBeGreaterThan(300);
    for (const weight of ['regular', 'bold'] as const) {
      const font = openFont(fontFile(typeface, weight).bytes) as Font;
      expect(claimed.filter((point) => !font.hasGlyphForCodePoint(point))).toEqual([]);
    }
  },
);

test.each(LOCALES)('the wording and date in %s can be drawn', (locale) => {
  const { texts } = certificateLayout(certificate, locale, translator(locale));
  expect(undrawableCharacters(texts.map(({ text }) => text).join())).toEqual([]);
});
