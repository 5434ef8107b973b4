import { existsSync, readFileSync } from 'node:fs';
import { isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';
import type { Place, Report } from '../report';

/** A file's text, the same whichever system saved it. */
export function readText(file: string, report: Report): string | undefined {
  const at = { file, line: 1 };
  if (!existsSync(file)) return report.fault(at, 'This file is missing.');
  const text = new TextDecoder().decode(readFileSync(file));
  const unreadable = text.search(/[\uFFFD\0]/);
  if (unreadable >= 0)
    return report.fault(placeIn({ text, at }, unreadable), 'Save this file as UTF-8.');
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[ \t]+$/gm, '')
    .normalize('NFC');
}

/** Where the character at `offset` of a text stands. */
export function placeIn({ text, at }: { text: string; at: Place }, offset: number): Place {
  return { file: at.file, line: at.line + text.slice(0, offset).split('\n').length - 1 };
}

export interface Yaml<Value> {
  value: Value;
  placeOf: (...path: PropertyKey[]) => Place;
}

export function parseYaml<Value>(
  text: string,
  file: string,
  schema: z.ZodType<Value>,
  report: Report,
): Yaml<Value> | undefined {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const placeAt = (offset: number): Place => ({
    file,
    line: lineCounter.linePos(offset).line || 1,
  });
  const placeOf = (...path: PropertyKey[]): Place => {
    const node = document.getIn(path, true);
    return placeAt(isNode(node) && node.range ? node.range[0] : 0);
  };

  for (const error of document.errors)
    report.fault(placeAt(error.pos[0]), `YAML: ${error.message}`);
  if (document.errors.length > 0) return undefined;

  const parsed = schema.safeParse(document.toJS() ?? {}, {
    error: ({ input }) => (input === undefined || input === null ? 'This is missing.' : undefined),
  });
  if (parsed.success) return { value: parsed.data, placeOf };
  for (const { path, message } of parsed.error.issues) {
    report.fault(placeOf(...path), [...path.slice(0, 1).map(String), message].join(': '));
  }
  return undefined;
}
