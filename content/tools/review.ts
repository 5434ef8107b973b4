import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { group } from 'd3-array';
import { printReport, runCommand, UsageError } from './command';
import { compileCourse } from './compile';
import { readKeyedText } from './keyed-text';
import { learnerText } from './review/learner-text';
import { markAnswers, type Mark } from './review/mark';

const USAGE = `npm run -s content:review -- COURSE            print the course as a learner sees it
npm run -s content:review -- COURSE ANSWERS    mark a file of answers, such as:

@1.lab1
SELECT product_name FROM products
@1.quiz B AC D A B`;

function printMarks(marks: Mark[]): void {
  for (const { key, miss } of marks) if (miss) console.log(`@${key}: ${miss}`);
  for (const [pool, all] of group(marks, (mark) => mark.pool)) {
    const right = all.filter((mark) => !mark.miss).length;
    console.log(
      `${pool}: ${right} of ${all.length} right (${Math.round((100 * right) / all.length)}%)`,
    );
  }
}

await runCommand(USAGE, async () => {
  const [name, answersFile] = parseArgs({ allowPositionals: true }).positionals;
  if (!name) throw new UsageError('Name a course.');
  const {
    courses: [course],
    datasets,
    report,
  } = await compileCourse(name);
  const answers = answersFile ? readKeyedText(resolve(answersFile), report) : undefined;
  if (!printReport(report, ['fault']) || !course) return false;

  if (answers) printMarks(await markAnswers(course, datasets, answers));
  else console.log(learnerText(course, datasets));
  return true;
});
