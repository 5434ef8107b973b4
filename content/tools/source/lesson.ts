import { basename, join } from 'node:path';
import { EXAMPLE_FENCE } from '@datacairn/core/content';
import { z } from 'zod';
import type { Report } from '../report';
import {
  chartOptions,
  collectSnippets,
  flag,
  readCode,
  readOptions,
  type CodeContext,
} from './fences';
import { parseYaml, readText } from './files';
import { readLab } from './lab';
import { fencesOf, joinBlocks, parseBlocks, readNumbered, type Block } from './markdown';
import { readQuestion } from './question';
import type { ExampleSource, FigureQuery, LessonSource, Prose } from './types';

const FRONT_MATTER = /^(\s*---\n[^]*?\n)---(?!.)/;

const frontMatterSchema = z.strictObject({ title: z.string().min(1).max(60), dataset: z.string() });
const name = z.string().regex(/^\w+$/).optional();
const figureOptions = z.strictObject({ figures: flag, name });
const exampleOptions = z.strictObject({ example: flag, hidden: flag, name, ...chartOptions });

interface Body {
  shown: Prose[];
  examples: ExampleSource[];
  figures: FigureQuery[];
}

function readBody(blocks: Block[], context: CodeContext): Body {
  const body: Body = { shown: [], examples: [], figures: [] };
  for (const block of blocks) {
    const { fence, at } = block;
    if (fence?.options.figures) {
      const options = readOptions(fence, figureOptions, context.report);
      const code = readCode(fence, context);
      if (options && code) body.figures.push({ code, name: options.name });
    } else if (fence?.options.example) {
      const options = readOptions(fence, exampleOptions, context.report);
      const code = readCode(fence, context);
      body.shown.push({ text: `\`\`\`${EXAMPLE_FENCE}\n${body.examples.length}\n\`\`\``, at });
      if (options && code) body.examples.push({ ...options, code });
    } else if (typeof fence?.options.snippet !== 'string') {
      if (fence) readOptions(fence, z.strictObject({}), context.report);
      body.shown.push(block);
    }
  }
  return body;
}

export function readLesson(
  folder: string,
  courseSnippets: ReadonlyMap<string, string>,
  report: Report,
): LessonSource | undefined {
  const file = join(folder, 'lesson.md');
  const text = readText(file, report);
  if (text === undefined) return undefined;
  const [head, yaml = ''] = FRONT_MATTER.exec(text) ?? [];
  if (!head) {
    return report.fault(
      { file, line: 1 },
      'Start with "title:" and "dataset:" between two lines of ---.',
    );
  }
  const frontMatter = parseYaml(yaml, file, frontMatterSchema, report);
  if (!frontMatter) return undefined;

  const { title, dataset } = frontMatter.value;
  const at = { file, line: head.split('\n').length };
  const blocks = parseBlocks({ text: text.slice(head.length), at });
  const snippets = collectSnippets(fencesOf(blocks), courseSnippets, report);
  const context = { dataset, snippets, report };
  const { shown, examples, figures } = readBody(blocks, context);
  const readQuestions = (fileName: string): LessonSource['quiz'] =>
    readNumbered(join(folder, fileName), report, (section) => readQuestion(section, report));
  return {
    slug: basename(folder),
    dataset,
    title: { text: title, at: frontMatter.placeOf('title') },
    body: joinBlocks(shown, at),
    examples,
    figures,
    labs: readNumbered(join(folder, 'labs.md'), report, (section) => readLab(section, context)),
    quiz: readQuestions('quiz.md'),
    exam: readQuestions('exam.md'),
  };
}
