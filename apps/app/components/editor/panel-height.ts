import { sum } from 'd3-array';

const LINE_HEIGHT = 22;
/** The strip, the padding and a spare line to type on. */
const TRIM = 92;
const SYMBOL_ROW = 48;
const MIN_LINES = 6;

/** About the height at which a code panel shows all of its code. */
export function panelHeightFor(code: string, isWide: boolean): number {
  const charsPerLine = isWide ? 76 : 38;
  const lines = sum(code.split('\n'), ({ length }) =>
    Math.max(1, Math.ceil(length / charsPerLine)),
  );
  return TRIM + (isWide ? 0 : SYMBOL_ROW) + Math.max(MIN_LINES, lines) * LINE_HEIGHT;
}
