import { describe, expect, it } from 'vitest';
import type { Figures } from '../assemble/figures';
import { createRender } from '../assemble/render';
import { Report } from '../report';
import { readContent } from '../source/content';
import { FREE_COURSE, scratchContent } from '../test/scratch-content';
import { languageFolder, loadTranslations } from './load';
import { checkLanguage, stampLanguage } from './maintain';
import { unitsOf } from './units';
import { worksheetOf } from './worksheet';

const UNIT = `${FREE_COURSE}/rows-to-a-number`;
const FIGURES: Figures = {
  values: new Map([['net_revenue_2025', { num: '1234567.80' }]]),
  tables: new Map(['paid', 'lab1', 'lab3'].map((name) => [name, undefined])),
  incomplete: true,
};

function dutchLesson(text: string) {
  const content = scratchContent();
  const folder = languageFolder(content.root, 'nl');
  const units = () =>
    unitsOf(readContent(content.root, new Report())).filter(({ name }) => name === UNIT);
  const translate = (translated: string) =>
    content.write(`../../translations/nl/${UNIT}.md`, translated);
  translate(text);
  return {
    content,
    folder,
    units,
    translate,
    stamp: (...confirmed: string[]) => stampLanguage(folder, units(), confirmed),
    build() {
      const [report, [unit]] = [new Report(), units()];
      const translations = loadTranslations(content.root, [unit!], report);
      const render = createRender(FIGURES, { translations, report, results: new Map() });
      const texts = Object.fromEntries(
        [...unit!.strings].map(([key, prose]) => [key, render(prose)]),
      );
      return {
        texts,
        notices: report.list('notice').map(({ line, message }) => `${line}: ${message}`),
      };
    },
  };
}

describe('translations', () => {
  it('format figures for their language, and fall back string by string', async () => {
    const lesson = dutchLesson('@lab2\r\n@.finding De omzet was {1}.\r\n');
    await lesson.stamp();
    const { texts, notices } = lesson.build();
    expect(texts['lab2.finding']!.nl).toBe('De omzet was CHF\u00A01.234.568.');
    expect(Object.keys(texts.lab2!)).toEqual(['en']);
    expect(notices).toEqual([]);
  });

  it('get every fence and figure back from an unchanged worksheet', async () => {
    const lesson = dutchLesson('');
    const worksheet = worksheetOf(lesson.units()[0]!, FIGURES);
    expect(worksheet).not.toContain('```');
    lesson.translate(worksheet);
    await lesson.stamp();
    const texts = Object.values(lesson.build().texts);
    expect(texts.map(({ nl }) => nl?.replace('1.234.568', '1,234,568'))).toEqual(
      texts.map(({ en }) => en),
    );
  });

  it('are set aside once their English changes, until edited or confirmed', async () => {
    const lesson = dutchLesson('@quiz4.1 Het geeft een naam\n@quiz4.2 Het slaat een kolom op');
    await lesson.stamp();
    lesson.content.edit('rows-to-a-number/quiz.md', 'It names', 'It labels');
    lesson.content.edit('rows-to-a-number/quiz.md', 'It stores', 'It deletes');
    await lesson.stamp();
    expect(lesson.build().texts['quiz4.2']!.nl).toBeUndefined();
    expect(lesson.build().notices).toEqual(
      [1, 2].map((n) => `${n}: ${UNIT}@quiz4.${n} is not used. Its English has changed since.`),
    );

    lesson.translate('@quiz4.1 Het geeft een naam\n@quiz4.2 Het wist een kolom');
    await lesson.stamp(`${UNIT}@quiz4.1`);
    expect(lesson.build().notices).toEqual([]);
  });

  it('follow a change to a fence without being touched', async () => {
    const lesson = dutchLesson('@quiz1\nHoeveel rijen?\n{1}');
    await lesson.stamp();
    lesson.content.edit('rows-to-a-number/quiz.md', 'AS order_count', 'AS total');
    expect(lesson.build().texts.quiz1!.nl).toMatch(
      /^Hoeveel rijen\?\n```sql\nSELECT hub, count\(\*\) AS total/,
    );
  });

  it.each([
    ['@lab2.finding De omzet was hoog.', 'Its placeholders are none; the English has {1}.'],
    ['@quiz2.1 `som(delivery_fee)`', 'Its code differs'],
    ['@quiz1 Hoeveel rijen geeft {1}?', 'on a line of its own'],
  ])('refuse %s', async (text, notice) => {
    const lesson = dutchLesson(text);
    await lesson.stamp();
    expect(lesson.build().notices).toEqual([expect.stringContaining(notice)]);
  });

  it.each([`01-${UNIT}.md`, `${UNIT}.md.txt`])('point out the misnamed file %s', (name) => {
    const { content, folder, units } = dutchLesson('');
    const file = `../../translations/nl/${name}`;
    content.write(file, '@quiz4.1 Het geeft een naam');
    const report = new Report();
    checkLanguage(folder, units(), report);
    expect(report.list('notice').map((notice) => notice.file)).toContain(content.pathOf(file));
  });

  it('list unknown, missing and unstamped strings when checked', () => {
    const lesson = dutchLesson('@lab9 Onbekend\n@quiz4.1 Het geeft een naam');
    const report = new Report();
    expect(checkLanguage(lesson.folder, lesson.units(), report)).toBe(0);
    expect(report.list('notice').map(({ message }) => message)).toEqual([
      'The English has no @lab9.',
      expect.stringContaining('Not translated: body, lab1,'),
      expect.stringContaining('no stamp yet'),
    ]);
  });
});
