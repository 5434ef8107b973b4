import { availableParallelism } from 'node:os';
import type { BuiltDataset } from '@datacairn/core/content';
import { buildDatasets } from '../data';
import { assembleContent, type AssembledContent } from './assemble/content';
import { CONTENT_FOLDER } from './paths';
import { Report } from './report';
import { findCourseFolder, readContent, readCourses, readMetrics } from './source/content';
import { readCourse } from './source/course';
import type { ContentSource } from './source/types';
import { checkCourse } from './standard/course';
import { checkRepeatedSentences } from './standard/sentences';
import { loadTranslations } from './translation/load';
import { unitsOf } from './translation/units';
import { runTrials } from './trials/run-trials';
import { trialsOf } from './trials/trial';

/** Each takes most of a gigabyte. */
const MAX_ENGINES = 6;

export interface CompiledContent extends AssembledContent {
  source: ContentSource;
  datasets: BuiltDataset[];
  report: Report;
  /** How many pieces of code the cache did not hold. */
  runCount: number;
}

async function compile(
  root: string,
  source: ContentSource,
  maxEngines: number,
  report: Report,
): Promise<CompiledContent> {
  const datasets = await buildDatasets();
  const trials = trialsOf(source);
  const { results, runCount } = await runTrials(trials, datasets, maxEngines);
  for (const { code } of trials) {
    if (!results.has(code)) report.fault(code.at, `No dataset is named "${code.dataset}".`);
  }
  for (const course of source.courses) checkCourse(course, report);
  const translations = loadTranslations(root, unitsOf(source), report);
  return {
    ...assembleContent(source, { results, translations, report }),
    source,
    datasets,
    report,
    runCount,
  };
}

/** Checks and assembles every course. With `withLessons`, all others stay without their lessons. */
export function compileCatalogue(
  withLessons?: readonly string[],
  root = CONTENT_FOLDER,
): Promise<CompiledContent> {
  const report = new Report();
  const source = readContent(root, report, withLessons);
  checkRepeatedSentences(source.courses, [], report);
  return compile(root, source, Math.min(MAX_ENGINES, availableParallelism()), report);
}

/** Checks and assembles one course on one engine, whatever state the others are in. */
export function compileCourse(name: string, root = CONTENT_FOLDER): Promise<CompiledContent> {
  const report = new Report();
  const course = readCourse(findCourseFolder(root, name), true, report);
  const courses = course ? [course] : [];
  const others = readCourses(root, new Report()).filter(({ slug }) => slug !== course?.slug);
  checkRepeatedSentences(courses, others, report);
  return compile(root, { courses, metrics: readMetrics(root, report), playground: [] }, 1, report);
}
