import { Decoration, EditorView } from '@codemirror/view';

const HANG = 2;
const DEEPEST = 16;

/** A line that wraps goes on further in than it began, so that it cannot pass for a new line. */
export const hangingIndent = EditorView.decorations.compute(['doc'], ({ doc }) =>
  Decoration.set(
    Array.from({ length: doc.lines }, (_, index) => {
      const { text, from } = doc.line(index + 1);
      const depth = Math.min(text.search(/\S|$/) + HANG, DEEPEST);
      const style = `padding-left: ${depth + 1}ch; text-indent: -${depth}ch`;
      return Decoration.line({ attributes: { style } }).range(from);
    }),
  ),
);
