import { cellNumber } from '@datacairn/core/check';
import { builtCatalogueSchema, playgroundExamplesSchema } from '@datacairn/core/content';
import { LOCALES } from '@datacairn/core/locale';
import { beforeAll, describe, expect, it } from 'vitest';
import { compileCatalogue, type CompiledContent } from './compile';
import { formatRemark } from './report';

let content: CompiledContent;
beforeAll(async () => {
  content = await compileCatalogue();
}, 1_200_000);

const lessons = () => content.courses.flatMap((course) => course.lessons);

/** The English of every text within `value` that lacks a language. */
function untranslated(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  if (!('en' in value)) return Object.values(value).flatMap(untranslated);
  return LOCALES.every((locale) => locale in value) ? [] : [value.en];
}

describe('the catalogue', () => {
  it('has no fault: every solution passes and every wrong answer fails, on data and twin', () => {
    expect(content.report.list('fault').map(formatRemark)).toEqual([]);
    expect(builtCatalogueSchema.safeParse(content.courses).error).toBeUndefined();
  });

  it('keeps the ids that learners’ progress hangs on', () => {
    expect(lessons()[0]).toMatchObject({
      slug: 'ask-a-table',
      id: '5f159413-93bb-54c5-918c-53ad947481af',
    });
  });

  it('gives only its first course away', () => {
    expect(content.courses.filter((course) => course.is_free).map(({ order }) => order)).toEqual([
      1,
    ]);
  });

  it('puts quiz keys in every position equally often', () => {
    for (const course of content.courses) {
      const singles = course.lessons
        .flatMap(({ quiz }) => quiz)
        .filter(({ kind }) => kind === 'single');
      const counts = [0, 1, 2, 3].map(
        (place) => singles.filter(({ correct }) => correct[0] === place).length,
      );
      expect(Math.max(...counts) - Math.min(...counts), course.slug).toBeLessThanOrEqual(1);
    }
  });

  it('shows the same 2025 net revenue in every course', () => {
    const revenue = cellNumber(content.metrics.values.get('net_revenue_2025')!)!;
    // Another definition (all statuses, goods only, by delivery date) lands within a few percent.
    const isNear = (value = 0) => Math.abs(value / revenue - 1) < 0.06;
    const sightings = lessons().flatMap(({ slug, labs, examples }) =>
      [...labs.map((lab) => lab.expected), ...examples.map((example) => example.result)].flatMap(
        ({ columns, rows }) => {
          const column = columns.findIndex((name) => /^net_revenue(_2025)?$/.test(name));
          // A row with a label is about a part of the shop, which may come near by chance.
          const totals = rows.filter((row) => row.every((cell) => typeof cell !== 'string'));
          const values = totals.map((row) => cellNumber(row[column] ?? null)).filter(isNear);
          return values.length > 0
            ? { slug, agrees: values.some((value) => Math.abs(value! - revenue) <= 0.5) }
            : [];
        },
      ),
    );
    expect(sightings.length).toBeGreaterThan(0);
    expect(sightings.filter(({ agrees }) => !agrees)).toEqual([]);
  });

  it('invites a first run on every dataset, in both languages', () => {
    const examples = playgroundExamplesSchema.parse(content.playground);
    for (const { name } of content.datasets) {
      expect(new Set(examples[name]?.map(({ language }) => language)), name).toEqual(
        new Set(['sql', 'python']),
      );
    }
  });
});

describe('the finished catalogue', () => {
  it('holds every course in full', () => {
    expect({
      courses: content.courses.length,
      lessons: lessons().length,
      labs: lessons().flatMap(({ labs }) => labs).length,
      quiz: lessons().flatMap(({ quiz }) => quiz).length,
      exam: content.courses.flatMap(({ exam }) => exam).length,
    }).toEqual({ courses: 30, lessons: 151, labs: 453, quiz: 755, exam: 1200 });
  });

  it('has every title, and the whole free course, in all languages', () => {
    const titles = [...content.courses, ...lessons()].map(({ title }) => title);
    expect(untranslated([titles, content.courses[0]])).toEqual([]);
  });
});
