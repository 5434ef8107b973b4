import type { TextLine } from '@datacairn/core/certificate';
import { draws, fallbackTypeface, type Typeface } from '@datacairn/core/names';
import bidiFactory from 'bidi-js';
import { sumBy } from 'es-toolkit';
import { fontFile } from './pdf-fonts';

/** A stretch of a line in one font and one direction. */
interface Run {
  typeface: Typeface;
  level: number;
  /** Indexes into the line's text, from left to right. */
  indexes: number[];
}

const bidi = bidiFactory();

const NEEDS_LIGATURE = /ل\p{M}*[اأإآٱ]|لله/u;

/** Marks and joiners must be shaped together with the letter that they follow. */
function staysWith(typeface: Typeface, character: string): boolean {
  return (
    /\p{Join_Control}/u.test(character) || (/\p{M}/u.test(character) && draws(typeface, character))
  );
}

/** PDF readers copy an Arabic ligature's letters backwards, and take its kerning for spaces. */
function shaping(typeface: Typeface, text: string): object {
  return {
    features: typeface === 'arabic' ? { rlig: NEEDS_LIGATURE.test(text), kern: false } : {},
  };
}

function chooseTypefaces(text: string): Typeface[] {
  const characters = text.split('');
  const isBrand = characters.every((character) => draws('brand', character));
  let previous: Typeface = 'sans';
  return characters.map((character) => {
    if (isBrand) return 'brand';
    if (!staysWith(previous, character)) previous = fallbackTypeface(character) ?? 'sans';
    return previous;
  });
}

/** PDFKit shapes text but knows nothing of bidirectional order or of fallback fonts. */
function visualRuns({ text, direction }: TextLine): Run[] {
  const typefaces = chooseTypefaces(text);
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const runs: Run[] = [];
  for (const index of bidi.getReorderedIndices(text, embedding)) {
    const [typeface = 'sans', level = 0] = [typefaces[index], embedding.levels[index]];
    const run = runs.at(-1);
    if (run?.typeface === typeface && run.level === level) run.indexes.push(index);
    else runs.push({ typeface, level, indexes: [index] });
  }
  return runs;
}

function textOf({ level, indexes }: Run, text: string): string {
  const characters = indexes.map((index) => {
    const character = text.charAt(index);
    return (level % 2 === 1 && bidi.getMirroredCharacter(character)) || character;
  });
  // The shaper turns round any run in Arabic script, its digits too.
  const willBeTurned = /\p{Script=Arabic}/u.test(characters.join(''));
  return (willBeTurned ? characters.reverse() : characters).join('');
}

export function drawTextLine(doc: PDFKit.PDFDocument, line: TextLine): void {
  const runs = visualRuns(line).map((run) => {
    const { name, bytes } = fontFile(run.typeface, line.font);
    const text = textOf(run, line.text);
    const options = { ...shaping(run.typeface, text), characterSpacing: line.tracking };
    const width = doc.registerFont(name, bytes).font(name, line.size).widthOfString(text, options);
    return { name, text, options, width };
  });

  const naturalWidth = sumBy(runs, ({ width }) => width);
  const scale = Math.min(1, line.maxWidth / naturalWidth);
  let x = line.align === 'left' ? line.x : line.x - naturalWidth * scale;
  doc.fillColor(line.colour);
  for (const { name, text, options, width } of runs) {
    doc.font(name, line.size * scale);
    doc.text(text, x, line.y, { ...options, lineBreak: false, baseline: 'alphabetic' });
    x += width * scale;
  }
}
