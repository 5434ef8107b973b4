import { readdirSync } from 'node:fs';
import { execa } from 'execa';
import { beforeAll, describe, expect, it } from 'vitest';
import { compileCatalogue, compileCourse, type CompiledContent } from './compile';
import { labKey, learnerText, letterOf, questionSets } from './review/learner-text';
import { markAnswers } from './review/mark';
import { FREE_COURSE, scratchContent } from './test/scratch-content';
import { SPOILERS } from './test/spoilers';

let sound: CompiledContent;
beforeAll(async () => {
  sound = await compileCourse(FREE_COURSE, scratchContent().root);
}, 300_000);

describe('a course with many faults', () => {
  const content = scratchContent();
  let spoilt: CompiledContent;
  beforeAll(async () => {
    for (const { file, edit } of SPOILERS) content.edit(file, ...edit);
    spoilt = await compileCourse(FREE_COURSE, content.root);
  });

  it.each(SPOILERS)('reports $fault in $file, with its line', ({ file, at, fault }) => {
    const inFile = spoilt.report
      .list('fault')
      .filter((remark) => remark.file === content.pathOf(file));
    expect(inFile).toContainEqual(
      expect.objectContaining({
        line: content.lineOf(file, at),
        message: expect.stringContaining(fault),
      }),
    );
  });
});

describe('a sound course', () => {
  it('builds the same from files saved on Windows', async () => {
    const content = scratchContent();
    const files = readdirSync(content.pathOf('.'), { recursive: true, encoding: 'utf8' });
    for (const file of [...files.filter((name) => name.includes('.')), '../metrics.md']) {
      content.write(file, `\uFEFF${content.read(file).normalize('NFD').replaceAll('\n', ' \r\n')}`);
    }
    content.edit('ask-a-table/quiz.md', '\n> ', '\n>\u00A0');
    const built = await compileCourse(FREE_COURSE, content.root);
    expect(built.report.list('fault')).toEqual([]);
    expect(built.courses).toEqual(sound.courses);
  });

  it('names the line of a file that is not UTF-8', async () => {
    const content = scratchContent();
    const file = 'ask-a-table/labs.md';
    const line = content.lineOf(file, '–');
    content.write(file, Buffer.from(content.read(file).replaceAll('–', '\x96'), 'latin1'));
    const { report } = await compileCourse(FREE_COURSE, content.root);
    expect(report.list('fault')).toContainEqual(
      expect.objectContaining({ line, message: 'Save this file as UTF-8.' }),
    );
  });

  it.each([
    ['ask-a-table/lesson.md', '---', 'Draft\n\n---', 'Start with "title:" and "dataset:"'],
    ['course.yaml', 'level:', '# level:', 'level: This is missing.'],
  ])('says what the head of %s lacks', async (file, old, replacement, fault) => {
    const content = scratchContent();
    content.edit(file, old, replacement);
    const { report } = await compileCourse(FREE_COURSE, content.root);
    expect(report.list('fault')).toContainEqual(
      expect.objectContaining({
        file: content.pathOf(file),
        message: expect.stringContaining(fault),
      }),
    );
  });

  it('does not pass a lesson that it does not list', async () => {
    const { exitCode, stderr } = await execa({
      cwd: import.meta.dirname,
      preferLocal: true,
      reject: false,
    })`tsx build.ts ${FREE_COURSE}/draft`;
    expect([exitCode, stderr]).toEqual([2, expect.stringContaining('lists no lesson "draft"')]);
  });

  it('runs no code after a prose edit, and keeps ids when lessons move', async () => {
    const content = scratchContent();
    content.edit('ask-a-table/lesson.md', 'Welcome to', 'This is');
    content.edit(
      'course.yaml',
      '  - ask-a-table\n  - rows-to-a-number',
      '  - rows-to-a-number\n  - ask-a-table',
    );
    const built = await compileCourse(FREE_COURSE, content.root);
    const [before, after] = [sound.courses[0]!.lessons[0]!, built.courses[0]!.lessons[1]!];
    expect(built.runCount).toBe(0);
    expect(after.body_md.en).toContain('This is Gipfelkorb');
    expect(after).toMatchObject({ id: before.id, order: 2, labs: before.labs });
  });

  it('is not held up by a half-written one', async () => {
    const content = scratchContent();
    content.write('../02-draft/course.yaml', content.read('course.yaml'));
    const alone = await compileCourse(FREE_COURSE, content.root);
    const chosen = await compileCatalogue([FREE_COURSE], content.root);
    const all = await compileCatalogue(undefined, content.root);
    expect([alone, chosen, all].map(({ report }) => report.list('fault').length)).toEqual([
      0, 0, 5,
    ]);
    expect(chosen.courses.map(({ lessons }) => lessons.length)).toEqual([5, 0]);
  });
});

describe('the blind review', () => {
  it('shows prompts and starters, but nothing that gives an answer away', () => {
    const course = sound.courses[0]!;
    const text = learnerText(course, sound.datasets);
    for (const lab of course.lessons.flatMap(({ labs }) => labs)) {
      for (const shown of [lab.prompt.en, lab.starter_code]) expect(text).toContain(shown);
      for (const hidden of [lab.solution, lab.finding!.en, lab.hints[0]!.en])
        expect(text).not.toContain(hidden);
    }
    for (const question of course.exam) expect(text).not.toContain(question.explanation.en);
  });

  it('misses exactly the wrong and the missing answers', async () => {
    const course = { ...sound.courses[0]!, lessons: sound.courses[0]!.lessons.slice(0, 1) };
    const lesson = course.lessons[0]!;
    const [first, second] = lesson.labs;
    const answers = new Map([
      [labKey(lesson, 1), { text: first!.solution.toLowerCase() }],
      [labKey(lesson, 2), { text: second!.mistakes[0]!.code }],
    ]);
    for (const { key, questions } of questionSets(course, lesson)) {
      const words = questions.map(({ correct }) =>
        correct.map(letterOf).reverse().join('').toLowerCase(),
      );
      answers.set(key, { text: words.with(1, 'abcd').join(' ') });
    }
    const misses = (await markAnswers(course, sound.datasets, answers)).filter(({ miss }) => miss);
    expect(misses.map(({ key }) => key)).toEqual(['1.lab2', '1.lab3', '1.quiz 2', '1.exam 2']);
    expect(misses[0]!.miss).toContain(second!.mistakes[0]!.diagnosis.en);
  });
});
