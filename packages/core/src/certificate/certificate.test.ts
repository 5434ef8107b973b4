import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  certificateDate,
  certificateHtml,
  certificateLayout,
  profileEntry,
  readCertificateCode,
} from '.';
import { fitText } from './fit-text';

const certificate = {
  id: 'id',
  course_id: 'course',
  code: '01ABCDEF23',
  issued_name: '<b>&"x"</b>',
  course_title: { en: 'A/B Testing' },
  issued_at: '2026-12-31T23:30:00Z',
  url: 'https://learn.example.test/verify/01ABCDEF23',
};

test.each([
  '01abcdef23',
  ' OIABC-DEF23 ',
  'ol abc–def 23',
  '٠١ABCDEF٢٣',
  'oıabcdef23',
  '“01ABCDEF23”,',
  `(${certificate.url}).`,
  `<${certificate.url}>`,
  `${certificate.url}/?lang=de`,
])('%j is read as its code', (typed) => {
  expect(readCertificateCode(typed)).toBe(certificate.code);
});

test.each([
  ['Greek', 'ΑΒΕΖΗΙΚΜΝΟ', 'ABEZH1KMN0'],
  ['small Greek', 'ρτυχ234567', 'PTYX234567'],
  ['Cyrillic', 'АВЕЈКМНОРС', 'ABEJKMH0PC'],
  ['small Cyrillic', 'тухіѕ23456', 'TYX1S23456'],
])('a code typed in %s letters is read by the look of their capitals', (_script, typed, code) => {
  expect(typed).not.toMatch(/[a-z]/i);
  expect(readCertificateCode(typed)).toBe(code);
});

test.each(['', '01ABCDEF2', '01ABCDEF234', '01ABCDEF2U'])('%j is no code', (typed) => {
  expect(readCertificateCode(typed)).toBeNull();
});

test('the date of issue is the same in every time zone', () => {
  expect(certificateDate(certificate.issued_at, 'de')).toBe('31. Dezember 2026');
  expect(profileEntry(certificate, 'de')).toMatchObject({ issueYear: '2026', issueMonth: '12' });
});

test('fitting a name loses none of it and keeps it legible', () => {
  const names = fc.string({
    unit: fc.constantFrom('W', 'i', ' ', '-', 'ش', '测', '𠀋'),
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(names, (name) => {
      const { lines, size } = fitText(name, 700, { oneLine: 54, twoLines: 33 });
      expect(lines.join('').replaceAll(' ', '')).toBe(name.replaceAll(' ', ''));
      expect(size).toBeGreaterThan(16);
    }),
    { seed: 7 },
  );
});

test('Arabic mirrors the page, while the code and an English title still read left to right', () => {
  const { texts, width } = certificateLayout(certificate, 'ar', () => 'شهادة');
  for (const text of [certificate.code, 'A/B Testing']) {
    const line = texts.find((each) => each.text === text);
    expect(line).toMatchObject({ align: 'right', direction: 'ltr' });
    expect(line?.x).toBeGreaterThan(width / 2);
  }
  expect(texts.filter(({ tracking }) => tracking > 0)).toEqual([]);
});

test('a name stays text in the HTML for printing', () => {
  const html = certificateHtml(certificateLayout(certificate, 'en', (key) => key));
  expect(html).toContain('>&lt;b&gt;&amp;&quot;x&quot;&lt;/b&gt;</text>');
});
