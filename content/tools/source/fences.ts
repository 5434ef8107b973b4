import { labLanguageSchema } from '@datacairn/core/check';
import { CHART_KINDS } from '@datacairn/core/content';
import { z } from 'zod';
import type { Report } from '../report';
import type { Fence } from './markdown';
import type { Code } from './types';

export interface CodeContext {
  dataset: string;
  snippets: ReadonlyMap<string, string>;
  report: Report;
}

export const flag = z.boolean().default(false);

export const chartOptions = {
  chart: z.enum(CHART_KINDS).optional(),
  x: z.string().optional(),
  y: z
    .string()
    .transform((names) => names.split(','))
    .optional(),
  series: z.string().optional(),
};

export function readOptions<Options>(
  fence: Fence,
  schema: z.ZodType<Options>,
  report: Report,
): Options | undefined {
  const parsed = schema.safeParse(fence.options);
  for (const { path, message } of parsed.error?.issues ?? []) {
    report.fault(fence.at, ['Fence options', ...path.map(String), message].join(': '));
  }
  return parsed.data;
}

function expandSnippets(fence: Fence, { snippets, report }: Omit<CodeContext, 'dataset'>): string {
  return fence.code.replace(/(^ +)?<<([\w-]+)>>/gm, (written, indent = '', name: string) => {
    const snippet = snippets.get(name) ?? report.fault(fence.at, `No snippet is named ${name}.`);
    return snippet?.replace(/^(?=.)/gm, String(indent)) ?? written;
  });
}

/** Adds the `snippet=NAME` fences to the known snippets. Each may use those before it. */
export function collectSnippets(
  fences: Fence[],
  known: ReadonlyMap<string, string>,
  report: Report,
): Map<string, string> {
  const snippets = new Map(known);
  for (const fence of fences) {
    const name = fence.options.snippet;
    if (typeof name === 'string') snippets.set(name, expandSnippets(fence, { snippets, report }));
  }
  return snippets;
}

export function readCode(fence: Fence, context: CodeContext): Code | undefined {
  const language = labLanguageSchema.safeParse(fence.language).data;
  if (!language) return context.report.fault(fence.at, 'This fence must be sql or python.');
  return { language, dataset: context.dataset, text: expandSnippets(fence, context), at: fence.at };
}

function applyDiff(fence: Fence, base: Code, context: CodeContext): Code | undefined {
  const diff = `${fence.code.trim()}\n`;
  if (!/^-.*\n(\n*-.*\n|\+.*\n)*$/.test(diff)) {
    return context.report.fault(
      fence.at,
      'A diff has "- old" lines, then "+ new" lines, and no others.',
    );
  }
  const unmarked = (lines: string): string =>
    expandSnippets({ ...fence, code: lines.slice(0, -1).replace(/^[-+] ?/gm, '') }, context);

  let { text } = base;
  for (const [, removed = '', added = ''] of diff.matchAll(/((?:^-.*\n)+)((?:^\+.*\n)*)/gm)) {
    const old = unmarked(removed);
    if (!old || !text.includes(old)) {
      return context.report.fault(fence.at, `The code that this diff edits does not hold: ${old}`);
    }
    // Removing a whole line leaves no blank one behind.
    if (!added) text = `${text}\n`.replaceAll(`\n${old}\n`, '\n').slice(0, -1);
    text = text.split(old).join(unmarked(added));
  }
  return { ...base, text, at: fence.at };
}

export function isDerived(fence: Fence): boolean {
  return fence.language === 'diff' || fence.options.continues === true;
}

/** Reads a fence that stands whole, edits `base` (a diff) or `continues` it. */
export function deriveCode(fence: Fence, base: Code, context: CodeContext): Code | undefined {
  if (fence.language === 'diff') return applyDiff(fence, base, context);
  const code = readCode(fence, context);
  if (code && code.language !== base.language) {
    return context.report.fault(fence.at, `The rest of this lab is ${base.language}.`);
  }
  return code && isDerived(fence) ? { ...code, text: `${base.text}\n${code.text}` } : code;
}
