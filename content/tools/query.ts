import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { verdictText } from '@datacairn/core/check';
import { buildDatasets } from '../data';
import { runCommand, UsageError } from './command';
import { withEngine } from './engine';
import { english } from './english';
import { schemaText, tableText } from './table-text';

const USAGE = `npm run -s content:query -- DATASET [--python] [--twin] [--rows N] [CODE...]
npm run -s content:query -- DATASET --schema

Without CODE, snippets are read from standard input, with a line of ==== between them.`;

await runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      python: { type: 'boolean' },
      twin: { type: 'boolean' },
      schema: { type: 'boolean' },
      rows: { type: 'string', default: '40' },
    },
  });
  const [name, ...given] = positionals;
  if (!/^[1-9]\d*$/.test(values.rows)) throw new UsageError('--rows takes a number.');
  const datasets = await buildDatasets();
  const dataset = datasets.find((candidate) => candidate.name === name);
  if (!dataset)
    throw new UsageError(`Name a dataset: ${datasets.map((known) => known.name).join(', ')}.`);
  if (values.schema) {
    console.log(schemaText(dataset.tables));
    return true;
  }

  const snippets = given.length > 0 ? given : (await text(process.stdin)).split(/^====\r?\n/m);
  const language = values.python ? 'python' : 'sql';
  return withEngine(async (engine) => {
    let allRan = true;
    for (const code of snippets) {
      const outcome = await engine.run({
        language,
        dataset,
        code,
        variant: values.twin ? 'twin' : 'data',
      });
      const printed = outcome.printed?.text ?? '';
      if (outcome.kind === 'table')
        console.log(`${printed}${tableText(outcome.table, Number(values.rows))}\n`);
      else if (outcome.kind === 'no_result' && printed) console.log(printed);
      else {
        console.log(`${printed}${verdictText(outcome, language, english)}\n`);
        allRan = false;
      }
    }
    return allRan;
  });
});
