import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import palette from '@/src/theme/palette.json';

export const EDITOR_FONT = 'editor-mono';

// The editor is dark in both themes.
const colours = { ...palette.dark, ...palette.fixed };
const fontFamily = `${EDITOR_FONT}, monospace`;

const highlighting = HighlightStyle.define([
  { tag: [tags.keyword, tags.bool, tags.null, tags.typeName], color: colours['syntax-keyword'] },
  { tag: tags.string, color: colours['syntax-string'] },
  { tag: tags.number, color: colours['syntax-number'] },
  { tag: tags.comment, color: colours['syntax-comment'] },
  {
    tag: [
      tags.standard(tags.name),
      tags.function(tags.variableName),
      tags.function(tags.propertyName),
    ],
    color: colours['syntax-function'],
  },
]);

const theme = EditorView.theme(
  {
    '&': { color: colours['editor-text'], direction: 'ltr' },
    '&.cm-editor': { height: '100%', background: colours.editor },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily,
      fontSize: '0.8125rem',
      lineHeight: '1.375rem',
      fontVariantLigatures: 'no-contextual',
    },
    // Safari on an iPhone zooms the whole page into any smaller field.
    '@supports (-webkit-touch-callout: none)': { '.cm-scroller': { fontSize: '1rem' } },
    '.cm-content': { padding: '12px 8px 12px 0', outline: 'none', caretColor: colours.brand },
    '.cm-gutters': { border: 'none', background: colours.editor, color: colours['syntax-comment'] },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '32px', padding: '0 6px 0 10px' },
    '.cm-activeLine': { background: 'none' },
    '&.cm-focused .cm-activeLine': { background: colours['editor-raised'] },
    '& .cm-content .cm-line.cm-errorLine': {
      background: colours['danger-tint'],
      boxShadow: `inset 3px 0 ${colours.danger}`,
    },
    '.cm-line::selection, .cm-line ::selection': { background: colours['action-deep'] },
    '&.cm-focused .cm-matchingBracket': { background: colours['editor-line'] },
    '.cm-placeholder': { color: colours['syntax-comment'], textIndent: 0 },
    '.cm-tooltip.cm-tooltip-autocomplete': {
      overflow: 'hidden',
      border: `1px solid ${colours['editor-line']}`,
      borderRadius: '12px',
      background: colours['editor-raised'],
      '& > ul': { fontFamily, fontSize: '0.8125rem', maxHeight: '11rem', minWidth: '200px' },
      '& > ul > li': { display: 'flex', gap: '16px', padding: '0 12px', lineHeight: '1.875rem' },
      '& > ul > li[aria-selected]': { background: colours['action-deep'] },
    },
    '.cm-completionMatchedText': { textDecoration: 'none', color: colours['syntax-string'] },
    '.cm-completionDetail': { marginLeft: 'auto', fontStyle: 'normal', opacity: 0.8 },
    '.cm-panels.cm-panels-bottom': { border: 'none', background: colours['editor-raised'] },
    '.cm-symbols': { display: 'none', overflowX: 'auto', scrollbarWidth: 'none' },
    '.cm-symbols button': {
      flex: '1 0 44px',
      height: '44px',
      border: '3px solid transparent',
      borderRadius: '11px',
      background: `${colours['editor-line']} padding-box`,
      color: colours.white,
      font: `1rem ${fontFamily}`,
      touchAction: 'manipulation',
      '&:active': { backgroundColor: colours.action },
    },
    '@media (pointer: coarse), (max-width: 767px)': {
      '.cm-symbols': { display: 'flex', padding: '2px 3px' },
      '.cm-tooltip.cm-tooltip-autocomplete > ul > li': { lineHeight: '2.75rem' },
    },
  },
  { dark: true },
);

export const editorLook: Extension = [theme, syntaxHighlighting(highlighting)];
