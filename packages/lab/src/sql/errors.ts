import type { RunFailure } from '@datacairn/core/check';

/** An error may quote a whole value, and a value may be huge. */
const MAX_ERROR_CHARS = 4000;

const STREAMING_PREFIX = /^Unexpected StatusCode .*? self reported error as/;
const EXTENSION_ADVICE = /\s+Please try installing and loading.*?(?=\n\nLINE \d|$)/s;
const REPEATED_EXCERPT = /(\n\nLINE \d+:.*\n *\^)\1/;

/** DuckDB's message without what misleads here, and the line that it points at. */
export function describeError(message: string): RunFailure {
  const text = unwrapped(message)
    .replace(STREAMING_PREFIX, '')
    .replace(EXTENSION_ADVICE, '')
    .replace(REPEATED_EXCERPT, '$1')
    .trim();
  const line = /^LINE (\d+):/m.exec(text)?.[1];
  return {
    kind: 'error',
    text: text.slice(0, MAX_ERROR_CHARS),
    ...(line && { line: Number(line) }),
  };
}

/** Errors from splitting statements come wrapped in JSON. */
function unwrapped(message: string): string {
  if (!message.startsWith('{"exception_type"')) return message;
  const error = JSON.parse(message) as { exception_type: string; exception_message: string };
  return `${error.exception_type} Error: ${error.exception_message}`;
}

/** DuckDB reports with plain errors. A trap or a stack overflow leaves it in no known state. */
export function isReported(error: unknown): error is Error {
  return error instanceof Error && error.name === 'Error';
}
