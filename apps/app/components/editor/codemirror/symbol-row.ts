import { indentLess, indentMore } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { showPanel, type EditorView } from '@codemirror/view';
import type { LabLanguage } from '@datacairn/core/check';

import { insertion } from './edits';

export interface SymbolRowLabels {
  symbols: string;
  indent: string;
  outdent: string;
}

/** What a phone keyboard hides behind its other pages, commonest first. */
const SYMBOLS: Record<LabLanguage, string> = {
  sql: `, * ( ) ' = _ . > < / - + % " ;`,
  python: `[ ] ( ) ' . = , _ : > < & | ! ~ * / - + { } #`,
};

function key(view: EditorView, face: string, label: string, press: () => void): HTMLElement {
  const button = document.createElement('button');
  button.type = 'button';
  button.textContent = face;
  button.tabIndex = -1;
  button.setAttribute('aria-label', label);
  // Taking the focus would close the on-screen keyboard.
  button.addEventListener('mousedown', (event) => event.preventDefault());
  button.addEventListener('click', () => {
    press();
    view.focus();
  });
  return button;
}

export function symbolRow(language: LabLanguage, labels: SymbolRowLabels): Extension {
  return showPanel.of((view) => {
    const dom = document.createElement('div');
    dom.className = 'cm-symbols';
    dom.tabIndex = 0;
    dom.setAttribute('role', 'group');
    dom.setAttribute('aria-label', labels.symbols);
    for (const symbol of SYMBOLS[language].split(' ')) {
      dom.append(key(view, symbol, symbol, () => view.dispatch(insertion(view.state, symbol))));
    }
    if (language === 'python') {
      dom.prepend(key(view, '→', labels.indent, () => indentMore(view)));
      dom.append(key(view, '←', labels.outdent, () => indentLess(view)));
    }
    return { dom };
  });
}
