import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { isLocale } from '@datacairn/core/locale';
import { NO_FIGURES } from './assemble/figures';
import { printReport, runCommand, UsageError } from './command';
import { compileCourse } from './compile';
import { CONTENT_FOLDER } from './paths';
import { Report } from './report';
import { readContent } from './source/content';
import { languageFolder } from './translation/load';
import { checkLanguage, stampLanguage } from './translation/maintain';
import { unitsOf, type Unit } from './translation/units';
import { worksheetOf } from './translation/worksheet';

const USAGE = `npm run -s content:translate -- english titles|summaries|playground|COURSE[/LESSON]
npm run -s content:translate -- stamp LANGUAGE [ID...]
npm run -s content:translate -- check LANGUAGE`;

function allUnits(): Unit[] {
  return unitsOf(readContent(CONTENT_FOLDER, new Report()));
}

async function printEnglish(name: string): Promise<boolean> {
  const catalogueUnit = allUnits().find((unit) => unit.name === name && !unit.lesson);
  if (catalogueUnit) {
    console.log(worksheetOf(catalogueUnit, NO_FIGURES));
    return true;
  }

  const [course = '', slug] = name.split('/');
  const { source, lessonFigures, report } = await compileCourse(course);
  if (!printReport(report, ['fault'])) return false;
  const worksheets = unitsOf(source).flatMap((unit) => {
    const figures = unit.lesson && lessonFigures.get(unit.lesson);
    const isWanted = !slug || unit.lesson?.slug === slug;
    return figures && isWanted ? `<!-- ${unit.name}.md -->\n${worksheetOf(unit, figures)}` : [];
  });
  if (worksheets.length === 0) throw new UsageError(`No lesson matches "${name}".`);
  console.log(worksheets.join('\n\n'));
  return true;
}

await runCommand(USAGE, async () => {
  const [action, subject = '', ...confirmed] = parseArgs({ allowPositionals: true }).positionals;
  if (action === 'english') return printEnglish(subject);
  if (action !== 'stamp' && action !== 'check') throw new UsageError('Name an action.');

  const folder = isLocale(subject) && languageFolder(CONTENT_FOLDER, subject);
  if (!folder || !existsSync(folder))
    throw new UsageError(`content/translations has no language "${subject}".`);
  const units = allUnits();
  if (action === 'stamp') await stampLanguage(folder, units, confirmed);

  const report = new Report();
  const inUse = checkLanguage(folder, units, report);
  const isSound = printReport(report) && report.list('notice').length === 0;
  console.log(`Strings in use: ${inUse}`);
  return isSound;
});
