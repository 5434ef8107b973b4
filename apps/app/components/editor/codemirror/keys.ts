import {
  acceptCompletion,
  closeCompletion,
  currentCompletions,
  selectedCompletionIndex,
  setSelectedCompletion,
} from '@codemirror/autocomplete';
import { defaultKeymap, historyKeymap, indentLess, indentMore } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap, type Command } from '@codemirror/view';

function takeCompletion(view: EditorView): boolean {
  if (currentCompletions(view.state).length === 0) return false;
  view.dispatch({ effects: setSelectedCompletion(selectedCompletionIndex(view.state) ?? 0) });
  return acceptCompletion(view);
}

function isIndenting({ state }: EditorView): boolean {
  const { from, empty } = state.selection.main;
  return !empty || state.sliceDoc(state.doc.lineAt(from).from, from).trim() === '';
}

function isIndented({ state }: EditorView): boolean {
  return /^\s/.test(state.doc.lineAt(state.selection.main.from).text);
}

/**
 * Tab completes, or indents at the start of a line. Anywhere else, after Escape, and straight after
 * tabbing in, it moves the focus on: the editor is never a keyboard trap.
 */
export function editorKeys(request: (action: 'run' | 'check', code: string) => void): Extension {
  function asksTo(action: 'run' | 'check'): Command {
    return (view) => {
      closeCompletion(view);
      request(action, view.state.doc.toString());
      return true;
    };
  }
  return [
    keymap.of([
      { key: 'Mod-Enter', run: asksTo('run'), shift: asksTo('check') },
      {
        key: 'Tab',
        run: (view) => takeCompletion(view) || (isIndenting(view) && indentMore(view)),
        shift: (view) => isIndented(view) && indentLess(view),
      },
      ...defaultKeymap,
      ...historyKeymap,
    ]),
    EditorView.domEventObservers({
      focus: (_, view) => view.setTabFocusMode(Infinity),
      click: (_, view) => view.setTabFocusMode(false),
    }),
  ];
}
