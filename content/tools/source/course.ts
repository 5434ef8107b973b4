import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { COURSE_AREAS, COURSE_LEVELS } from '@datacairn/core/content';
import { z } from 'zod';
import type { Report } from '../report';
import { collectSnippets } from './fences';
import { parseYaml, readText } from './files';
import { readLesson } from './lesson';
import { fencesOf, readBlocks } from './markdown';
import type { CourseSource, LessonSource } from './types';

const courseFileSchema = z.strictObject({
  title: z.string().min(1).max(60),
  area: z.enum(COURSE_AREAS),
  level: z.enum(COURSE_LEVELS),
  free: z.boolean().default(false),
  summary: z.string().trim().min(1).max(200),
  outcomes: z.array(z.string().min(1).max(100)).min(3).max(4),
  lessons: z
    .array(
      z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'A lesson’s folder is named in kebab-case.'),
    )
    .refine((slugs) => new Set(slugs).size === slugs.length, 'A lesson is listed twice.')
    .nullish(),
});

function readLessons(folder: string, slugs: string[], report: Report): LessonSource[] {
  const snippetFile = join(folder, 'snippets.md');
  const fences = existsSync(snippetFile) ? fencesOf(readBlocks(snippetFile, report)) : [];
  const snippets = collectSnippets(fences, new Map(), report);
  return slugs.flatMap((slug) => readLesson(join(folder, slug), snippets, report) ?? []);
}

/** A course's folder is its place in the catalogue and its permanent slug: `04-sql-basics`. */
export function courseSlug(folder: string): string {
  return basename(folder).replace(/^\d+-/, '');
}

export function readCourse(
  folder: string,
  withLessons: boolean,
  report: Report,
): CourseSource | undefined {
  const file = join(folder, 'course.yaml');
  const order = Number.parseInt(basename(folder));
  if (!order)
    return report.fault({ file, line: 1 }, 'Name the course’s folder like 04-sql-basics.');
  const text = readText(file, report);
  const yaml = text === undefined ? undefined : parseYaml(text, file, courseFileSchema, report);
  if (!yaml) return undefined;

  const { value, placeOf } = yaml;
  return {
    slug: courseSlug(folder),
    order,
    at: placeOf('lessons'),
    area: value.area,
    level: value.level,
    free: value.free,
    title: { text: value.title, at: placeOf('title') },
    summary: { text: value.summary, at: placeOf('summary') },
    outcomes: value.outcomes.map((outcome, index) => ({
      text: outcome,
      at: placeOf('outcomes', index),
    })),
    lessons: withLessons ? readLessons(folder, value.lessons ?? [], report) : [],
  };
}
