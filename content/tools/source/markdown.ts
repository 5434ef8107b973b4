import MarkdownIt, { type Token } from 'markdown-it';
import type { Place, Report } from '../report';
import { readText } from './files';
import type { Numbered, Prose } from './types';

// Only the blocks matter here. Their text goes on to the app as it was written.
const blockParser = new MarkdownIt('commonmark', { html: false }).disable('inline');

export interface Fence {
  language: string;
  /** The words after the language: `hidden chart=bar` is `{hidden: true, chart: 'bar'}`. */
  options: Record<string, string | true>;
  code: string;
  at: Place;
}

/** A paragraph, list, fence or other top-level part of a file, as written. */
export interface Block extends Prose {
  /** Such as `heading`, `bullet_list` or `blockquote`. */
  type: string;
  fence?: Fence;
}

export interface Section {
  number: number;
  at: Place;
  blocks: Block[];
}

function fenceOf(token: Token, at: Place): Fence | undefined {
  if (token.type !== 'fence') return undefined;
  const [language = '', ...words] = token.info.match(/\S+/g) ?? [];
  const options = Object.fromEntries(
    words
      .map((word) => word.split('='))
      .map(([name = '', value]) => [name, value ?? (true as const)]),
  );
  return { language, options, code: token.content.trimEnd(), at };
}

export function parseBlocks({ text, at: start }: Prose): Block[] {
  const lines = text.split('\n');
  return blockParser.parse(text, {}).flatMap((token) => {
    if (token.level > 0 || !token.map) return [];
    const at = { file: start.file, line: start.line + token.map[0] };
    const written = lines
      .slice(...token.map)
      .join('\n')
      .trimEnd();
    return { type: token.type.replace('_open', ''), at, text: written, fence: fenceOf(token, at) };
  });
}

export function readBlocks(file: string, report: Report): Block[] {
  return parseBlocks({ text: readText(file, report) ?? '', at: { file, line: 1 } });
}

export function fencesOf(blocks: Block[]): Fence[] {
  return blocks.flatMap((block) => block.fence ?? []);
}

/** Joins blocks so that each keeps its line number, whatever was taken out between them. */
export function joinBlocks(blocks: Prose[], fallback: Place): Prose {
  const at = blocks[0]?.at ?? fallback;
  const text = blocks.reduce((joined, block) => {
    if (!joined) return block.text;
    const lastLine = at.line + joined.split('\n').length - 1;
    return joined + '\n'.repeat(Math.max(1, block.at.line - lastLine)) + block.text;
  }, '');
  return { text, at };
}

/** Reads a file whose parts each start with a heading such as `## 3`. */
export function readNumbered<Item>(
  file: string,
  report: Report,
  readSection: (section: Section) => Item | undefined,
): Numbered<Item> {
  const sections: (Section & { retired: boolean })[] = [];
  for (const block of readBlocks(file, report)) {
    const heading = /^## ([1-9]\d*)\b(.*)/.exec(block.text);
    const current = sections.at(-1);
    if (heading) {
      const number = Number(heading[1]);
      if (sections.some((section) => section.number === number)) {
        report.fault(block.at, `Number ${number} is taken.`);
      }
      sections.push({ number, at: block.at, blocks: [], retired: heading[2] === ' retired' });
    } else if (current) current.blocks.push(block);
    else report.fault(block.at, 'Start with a numbered heading, such as "## 1".');
  }
  const inUse = sections.filter((section) => !section.retired);
  const items = inUse.flatMap((section) => readSection(section) ?? []);
  return { at: { file, line: 1 }, items, written: inUse.length };
}
