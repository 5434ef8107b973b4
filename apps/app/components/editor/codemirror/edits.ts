import { isolateHistory } from '@codemirror/commands';
import { Transaction, type EditorState, type TransactionSpec } from '@codemirror/state';

/** Puts text at the cursor, with a space where it would otherwise run into a word. */
export function insertion(state: EditorState, text: string): TransactionSpec {
  const { from, to } = state.selection.main;
  const gap = (pair: string): string => (/^\w\w$/.test(pair) ? ' ' : '');
  const before = gap(state.sliceDoc(Math.max(0, from - 1), from) + text.slice(0, 1));
  const after = gap(text.slice(-1) + state.sliceDoc(to, to + 1));
  return {
    ...state.replaceSelection(before + text + after),
    userEvent: 'input',
    scrollIntoView: true,
  };
}

/** Swaps in text that comes from outside the editor, as one step that Undo takes back. */
export function replacement(state: EditorState, code: string): TransactionSpec {
  const insert = state.toText(code);
  return {
    changes: { from: 0, to: state.doc.length, insert },
    selection: { anchor: insert.length },
    annotations: [isolateHistory.of('full'), Transaction.remote.of(true)],
  };
}
