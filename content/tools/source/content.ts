import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { UsageError } from '../command';
import type { Report } from '../report';
import { courseSlug, readCourse } from './course';
import { chartOptions, flag, readCode, readOptions } from './fences';
import { fencesOf, readBlocks } from './markdown';
import type { ContentSource, CourseSource, FigureQuery, PlaygroundSource } from './types';

const metricOptions = z.strictObject({ figures: flag, dataset: z.string() });
const playgroundOptions = z.strictObject({ dataset: z.string(), ...chartOptions });

function courseFolders(root: string): string[] {
  return readdirSync(join(root, 'courses'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => join(root, 'courses', entry.name));
}

/** Finds a course by its slug or its folder's name. */
export function findCourseFolder(root: string, name: string): string {
  const folder = courseFolders(root).find((path) => courseSlug(path) === courseSlug(name));
  if (!folder) throw new UsageError(`No course in ${join(root, 'courses')} is named "${name}".`);
  return folder;
}

/** `withLessons` names the courses whose lessons are read; by default, all. */
export function readCourses(
  root: string,
  report: Report,
  withLessons?: readonly string[],
): CourseSource[] {
  const chosen = withLessons?.map((name) => findCourseFolder(root, name));
  const courses = courseFolders(root)
    .flatMap((folder) => readCourse(folder, chosen?.includes(folder) ?? true, report) ?? [])
    .sort((a, b) => a.order - b.order);
  for (const course of courses) {
    const first = courses.find(({ slug, order }) => slug === course.slug || order === course.order);
    if (first !== course)
      report.fault(course.at, 'Another course’s folder has this number or slug.');
  }
  return courses;
}

export function readMetrics(root: string, report: Report): FigureQuery[] {
  return fencesOf(readBlocks(join(root, 'courses/metrics.md'), report)).flatMap((fence) => {
    const options = readOptions(fence, metricOptions, report);
    const code = options && readCode(fence, { ...options, snippets: new Map(), report });
    return code ? { code } : [];
  });
}

function readPlayground(root: string, report: Report): PlaygroundSource[] {
  const blocks = readBlocks(join(root, 'courses/playground.md'), report);
  return blocks.flatMap(({ fence }, index) => {
    if (!fence) return [];
    const heading = blocks[index - 1];
    if (heading?.type !== 'heading') {
      return report.fault(fence.at, 'Put the example’s question in a heading above it.') ?? [];
    }
    const title = { text: heading.text.replace(/^#+ /, ''), at: heading.at };
    const options = readOptions(fence, playgroundOptions, report);
    const code = options && readCode(fence, { ...options, snippets: new Map(), report });
    return code ? { ...options, title, code } : [];
  });
}

export function readContent(
  root: string,
  report: Report,
  withLessons?: readonly string[],
): ContentSource {
  return {
    courses: readCourses(root, report, withLessons),
    metrics: readMetrics(root, report),
    playground: readPlayground(root, report),
  };
}
