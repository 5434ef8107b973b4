import { autocompletion } from '@codemirror/autocomplete';
import { history } from '@codemirror/commands';
import { bracketMatching, indentOnInput } from '@codemirror/language';
import { EditorState, Transaction, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  lineNumbers,
  placeholder,
  tooltips,
} from '@codemirror/view';
import type { LabLanguage } from '@datacairn/core/check';
import { MAX_CODE_LENGTH } from '@datacairn/core/progress';

import type { GetTables } from './completion';
import { errorLine } from './error-line';
import { hangingIndent } from './hanging-indent';
import { keepInSight } from './keep-in-sight';
import { editorKeys } from './keys';
import { languageSupport } from './languages';
import { editorLook } from './look';
import { symbolRow, type SymbolRowLabels } from './symbol-row';

export interface EditorLabels extends SymbolRowLabels {
  editor: string;
  placeholder: string;
  completions: string;
}

export type EditorEvent = { kind: 'typed' | 'run' | 'check'; code: string } | { kind: 'too-long' };

function reportEdits(emit: (event: EditorEvent) => void): Extension {
  return [
    EditorState.changeFilter.of(({ newDoc, startState }) => {
      const fits = newDoc.length <= Math.max(MAX_CODE_LENGTH, startState.doc.length);
      if (!fits) emit({ kind: 'too-long' });
      return fits;
    }),
    EditorView.updateListener.of(({ transactions, state }) => {
      const isTyped = transactions.some(
        (change) => change.docChanged && !change.annotation(Transaction.remote),
      );
      if (isTyped) emit({ kind: 'typed', code: state.doc.toString() });
    }),
  ];
}

/** Where the symbol row shows, suggestions stay over the code, clear of it and of Run and Check. */
function tooltipSpace({ dom, scrollDOM }: EditorView): DOMRect {
  const hasSymbolRow = dom.offsetHeight > scrollDOM.offsetHeight;
  return (hasSymbolRow ? scrollDOM : document.body).getBoundingClientRect();
}

/** What every editor has, for as long as it lives. */
export function baseSetup(host: Element | null, emit: (event: EditorEvent) => void): Extension {
  return [
    editorLook,
    lineNumbers(),
    highlightActiveLine(),
    EditorView.lineWrapping,
    hangingIndent,
    history(),
    indentOnInput(),
    bracketMatching(),
    // With nothing preselected, Enter after a finished word starts a new line.
    autocompletion({ icons: false, selectOnOpen: false, interactionDelay: 0 }),
    // Inside the panel, its edges would cut the suggestions off.
    tooltips({ parent: host?.closest('main') ?? document.body, tooltipSpace }),
    errorLine,
    keepInSight,
    editorKeys((kind, code) => emit({ kind, code })),
    reportEdits(emit),
  ];
}

/** What changes with the code's language and the interface's. */
export function languageSetup(
  language: LabLanguage,
  labels: EditorLabels,
  getTables: GetTables,
): Extension {
  return [
    languageSupport(language, getTables),
    symbolRow(language, labels),
    placeholder(labels.placeholder),
    EditorState.phrases.of({ Completions: labels.completions }),
    // CodeMirror itself turns off autocorrect, capitals and spell check.
    EditorView.contentAttributes.of({ 'aria-label': labels.editor, tabindex: '0' }),
  ];
}
