'use dom';

import { closeCompletion } from '@codemirror/autocomplete';
import { redo, undo } from '@codemirror/commands';
import { Compartment } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { LabLanguage } from '@datacairn/core/check';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';

import type { TableOutline } from './codemirror/completion';
import { insertion, replacement } from './codemirror/edits';
import { showErrorLine } from './codemirror/error-line';
import { EDITOR_FONT } from './codemirror/look';
import { baseSetup, languageSetup, type EditorEvent, type EditorLabels } from './codemirror/setup';

/** On phones, the methods appear only once the web view has loaded. */
export type EditorHandle = Partial<
  Pick<DOMImperativeFactory, 'insert' | 'leave' | 'undo' | 'redo'>
>;

interface CodeEditorProps {
  ref: Ref<EditorHandle>;
  dom: DOMProps;
  code: string;
  /** The last edit that `code` reflects. On phones it lags, and stale text must not undo typing. */
  seenEdit: number;
  language: LabLanguage;
  tables: TableOutline[];
  labels: EditorLabels;
  errorLine?: number;
  onEvent: (event: EditorEvent, edit: number) => void;
}

const languageSlot = new Compartment();

/**
 * An Expo DOM component: part of the page on the web, and a web view of its own on phones, where
 * its props cross as JSON. Expo requires the default export.
 */
export default function CodeEditor(props: CodeEditorProps): ReactNode {
  const { ref, code, seenEdit, language, labels, errorLine } = props;
  const host = useRef<HTMLDivElement>(null);
  const editor = useRef<EditorView>(undefined);
  const lastEdit = useRef(0);
  const latest = useEffectEvent(() => props);
  useFonts({ [EDITOR_FONT]: JetBrainsMono_400Regular });

  useEffect(() => {
    const view = new EditorView({
      parent: host.current ?? undefined,
      doc: latest().code,
      extensions: [
        languageSlot.of([]),
        baseSetup(host.current, (event) => {
          lastEdit.current = Math.max(lastEdit.current, latest().seenEdit) + 1;
          latest().onEvent(event, lastEdit.current);
        }),
      ],
    });
    view.dispatch({ selection: { anchor: view.state.doc.length } });
    editor.current = view;
    return () => view.destroy();
  }, []);

  useEffect(() => {
    const setup = languageSetup(language, latest().labels, () => latest().tables);
    editor.current?.dispatch({ effects: languageSlot.reconfigure(setup) });
  }, [language, labels.editor]);

  useEffect(() => {
    const view = editor.current;
    if (!view || seenEdit < lastEdit.current) return;
    if (view.state.doc.toString() !== code) view.dispatch(replacement(view.state, code));
  }, [code, seenEdit]);

  useEffect(() => {
    if (editor.current) showErrorLine(editor.current, errorLine);
  }, [errorLine]);

  useDOMImperativeHandle<EditorHandle>(
    ref,
    () => ({
      insert: (text) => {
        if (typeof text !== 'string') return;
        editor.current?.dispatch(insertion(editor.current.state, text));
        // On a phone, the editor is only now coming into view.
        requestAnimationFrame(() => editor.current?.focus());
      },
      leave: () => {
        if (!editor.current) return;
        // Suggestions that are still on their way would open over the result.
        closeCompletion(editor.current);
        editor.current.contentDOM.blur();
      },
      undo: () => editor.current && undo(editor.current),
      redo: () => editor.current && redo(editor.current),
    }),
    [],
  );

  return <div ref={host} dir="ltr" style={{ position: 'absolute', inset: 0 }} />;
}
