import type { Report } from '../report';
import { withoutFences, wordsOf } from '../source/prose';
import type { LabSource, LessonSource, Prose } from '../source/types';

const COUNTS = [
  { part: 'labs', noun: 'labs', wanted: 3 },
  { part: 'quiz', noun: 'quiz questions', wanted: 5 },
] as const;

export function checkLength(
  prose: Prose,
  subject: string,
  [min, max]: [number, number],
  report: Report,
): void {
  const count = wordsOf(withoutFences(prose.text).replace(/`[^`]+`/g, 'code')).length;
  if (count < min || count > max)
    report.fault(prose.at, `${subject} has ${count} words; write ${min} to ${max}.`);
}

function checkBody({ body, examples }: LessonSource, report: Report): void {
  checkLength(body, 'The lesson', [350, 600], report);
  if (!body.text.startsWith('>'))
    report.fault(body.at, 'Open with the business question, as a "> " quote.');
  if (examples.every((example) => example.hidden))
    report.fault(body.at, 'Show at least one worked example.');
  if (!/^## .*pitfall/im.test(body.text))
    report.fault(body.at, 'Add a section headed "## Pitfall: …".');
  if (!/\n## Takeaways\n+(- .+\n+){2}- .+$/.test(body.text)) {
    report.fault(body.at, 'End with "## Takeaways" and a list of three, one line each.');
  }
}

function checkLab(lab: LabSource, report: Report): void {
  if (lab.hints.length !== 2) report.fault(lab.at, `A lab has 2 hints, not ${lab.hints.length}.`);
  if (lab.mistakes.length !== 2)
    report.fault(lab.at, `A lab has 2 wrong answers, not ${lab.mistakes.length}.`);
  checkLength(lab.prompt, 'The prompt', [15, 220], report);
  for (const hint of lab.hints) checkLength(hint, 'The hint', [4, 60], report);
  for (const { diagnosis } of lab.mistakes)
    checkLength(diagnosis, 'The diagnosis', [5, 60], report);
  if (
    lab.rules.orderMatters &&
    /\bin any (row )?order\b|\bany (row )?order will do/i.test(lab.prompt.text)
  ) {
    report.fault(lab.solution.at, 'The prompt allows any order, so add "anyorder" to this fence.');
  }
}

export function checkLesson(lesson: LessonSource, report: Report): void {
  checkBody(lesson, report);
  for (const { part, noun, wanted } of COUNTS) {
    const { at, written } = lesson[part];
    if (written !== wanted) report.fault(at, `A lesson has ${wanted} ${noun}, not ${written}.`);
  }
  for (const lab of lesson.labs.items) checkLab(lab, report);
}
