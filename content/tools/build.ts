import { basename, dirname, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { group, sum } from 'd3-array';
import { printReport, runCommand, UsageError } from './command';
import { compileCourse, type CompiledContent } from './compile';
import { buildContent } from './index';
import type { Remark } from './report';

const USAGE = `npm run content:build                      check everything and write content/dist
npm run content:build -- --only A,B        the same, with lessons in these courses only
npm run content:build -- COURSE            check one course and write nothing
npm run content:build -- COURSE --show     also print its results and figures
npm run content:build -- COURSE/LESSON     print those of one lesson only`;

function summary({ courses, report, runCount }: CompiledContent): string {
  const lessons = courses.flatMap((course) => course.lessons);
  const counts = {
    Courses: courses.length,
    'with no lessons yet': courses.filter((course) => course.lessons.length === 0).length,
    lessons: lessons.length,
    labs: sum(lessons, ({ labs }) => labs.length),
    'quiz questions': sum(lessons, ({ quiz }) => quiz.length),
    'exam questions': sum(courses, ({ exam }) => exam.length),
    'code run afresh': runCount,
    faults: report.list('fault').length,
  };
  return Object.entries(counts)
    .map(([label, count]) => `${label}: ${count}`)
    .join(', ');
}

function printDetails(details: Remark[]): void {
  for (const [file, remarks] of group(details, (detail) => detail.file)) {
    console.log(`== ${relative(process.cwd(), file)}`);
    for (const { line, message } of remarks) console.log(`${line}: ${message}`);
  }
}

await runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { show: { type: 'boolean' }, only: { type: 'string' } },
  });
  if (positionals.length > 1) throw new UsageError('Name one course at most.');
  const [course, lesson] = positionals[0]?.split('/') ?? [];
  const content = await (course ? compileCourse(course) : buildContent(values.only?.split(',')));

  const details = content.report.list('detail');
  printDetails(
    details.filter(({ file }) => (lesson ? basename(dirname(file)) === lesson : values.show)),
  );
  const isSound = printReport(content.report);
  if (lesson && isSound && !content.courses[0]?.lessons.some(({ slug }) => slug === lesson)) {
    throw new UsageError(`The course.yaml of ${course} lists no lesson "${lesson}".`);
  }
  console.log(summary(content));
  return isSound;
});
