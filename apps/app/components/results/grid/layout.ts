import { cellType, clipText, formatCell, type ResultTable } from '@datacairn/core/check';
import { max, sum } from 'd3-array';

/** The column, or the one cell of it, that Check points at. */
export interface GridMark {
  columnIndex: number;
  rowIndex?: number;
}

export interface GridColumn {
  index: number;
  name: string;
  left: number;
  width: number;
  /** How many characters fit. */
  chars: number;
  isNumeric: boolean;
  /** The longest fraction with its point, by which numbers line up. */
  fractionChars: number;
}

export interface GridLayout {
  columns: GridColumn[];
  /** The width of the row numbers and labels. */
  gutter: number;
  /** What stands in the gutter of each row, given its number. */
  heading: (number: string, label?: string) => string;
  width: number;
  charWidth: number;
  rowHeight: number;
  cellPadding: number;
}

const CELL_PADDING = 12;
/** For a result that is wider than the screen, where every pixel shows more of it. */
const TIGHT_PADDING = 6;
/** The first of these that brings all columns on screen is taken. */
const PADDINGS = [CELL_PADDING, TIGHT_PADDING, 4];
const CHAR_WIDTH = 8;
const ROW_HEIGHT = 36;
const MAX_CHARS = 36;
const MAX_LABEL_CHARS = 16;
/** Enough for the longest integer or DECIMAL in full. */
const MAX_DIGITS = 44;
/** Any further apart, and the eye loses its way from a name to its figure. */
const MAX_STRETCH = 1.75;
const MAX_ALIGNED_FRACTION = 5;

export function fractionChars(text: string): number {
  return /\.\d+$/.exec(text)?.[0].length ?? 0;
}

/** Every character is equally wide, so widths follow from the text without measuring it. */
export function layOutGrid(table: ResultTable, viewport: number, textScale: number): GridLayout {
  const charWidth = CHAR_WIDTH * textScale;
  const measured = table.columns.map((name, index) => {
    const cells = table.rows.map((row) => row[index] ?? null);
    const types = new Set(cells.map(cellType).filter((type) => type !== 'missing'));
    const isNumeric = types.size === 1 && types.has('number');
    const texts = cells.map((cell) => formatCell(cell) ?? 'NULL');
    const longest = isNumeric ? (max(texts, fractionChars) ?? 0) : 0;
    const fraction = longest <= MAX_ALIGNED_FRACTION ? longest : 0;
    const lengths = texts.map((text) => text.length + (fraction && fraction - fractionChars(text)));
    const width =
      Math.min(isNumeric ? MAX_DIGITS : MAX_CHARS, Math.max(name.length, ...lengths)) * charWidth;
    return { index, name, isNumeric, fractionChars: fraction, width };
  });

  const textWidth = sum(measured, ({ width }) => width);
  const digits = String(table.rows.length).length;
  const labelChars = Math.min(
    MAX_LABEL_CHARS,
    max(table.labels ?? [], ({ length }) => length) ?? 0,
  );
  const heading: GridLayout['heading'] = (number, label = '') =>
    labelChars
      ? `${number.padStart(digits)} ${clipText(label, labelChars).padEnd(labelChars)}`
      : number;
  const gutter = heading(String(table.rows.length)).length * charWidth + CELL_PADDING * 1.25;
  const spare = (viewport - gutter - textWidth) / (2 * measured.length);
  const cellPadding = PADDINGS.find((padding) => padding <= spare) ?? TIGHT_PADDING;
  const needed = textWidth + measured.length * 2 * cellPadding;
  const stretch = Math.min(MAX_STRETCH, Math.max(1, (viewport - gutter) / needed));
  let left = gutter;
  const columns = measured.map((column) => {
    const width = (column.width + 2 * cellPadding) * stretch;
    const chars = Math.floor((width - 2 * cellPadding + 0.5) / charWidth);
    left += width;
    return { ...column, width, chars, left: left - width };
  });
  return {
    columns,
    gutter,
    heading,
    width: Math.max(viewport, Math.round(left)),
    charWidth,
    rowHeight: ROW_HEIGHT * textScale,
    cellPadding,
  };
}

/** The columns within reach of one sideways page, so that 50 columns cost no more than 15. */
export function columnsNear(layout: GridLayout, page: number, viewport: number): GridColumn[] {
  const [from, to] = [(page - 1) * viewport, (page + 2) * viewport];
  return layout.columns.filter(({ left, width }) => left + width >= from && left <= to);
}
