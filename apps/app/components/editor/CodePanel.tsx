import type { LabLanguage } from '@datacairn/core/check';
import { MAX_CODE_LENGTH } from '@datacairn/core/progress';
import { memo, useMemo, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { classes } from '@/src/lib/classes';
import { showToast } from '@/src/stores/toast.store';

import CodeEditor, { type EditorHandle } from './CodeEditor';
import type { TableOutline } from './codemirror/completion';
import type { EditorEvent } from './codemirror/setup';
import { StripButton } from './StripButton';

// For Expo's own web view. react-native-webview would leave the editor blank: it garbles first
// props that hold a line break, and on Android hands them over after the page has read them.
const WEB_VIEW = {
  scrollEnabled: false,
  nestedScrollEnabled: true,
  hideKeyboardAccessoryView: true,
};

interface CodePanelProps extends Pick<ViewProps, 'className' | 'style'> {
  editorRef: RefObject<EditorHandle | null>;
  language: LabLanguage;
  tables: TableOutline[] | undefined;
  code: string;
  errorLine?: number;
  onType: (code: string) => void;
  onRun: (code: string) => void;
  onCheck?: (code: string) => void;
  /** Further buttons of the strip above the code. */
  children?: ReactNode;
}

const StripStart = memo(function StripStart({
  languageName,
  editorRef,
}: Pick<CodePanelProps, 'editorRef'> & { languageName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="grow items-start">
        <Text variant="eyebrow" language="en" className="text-syntax-string">
          {languageName}
        </Text>
      </View>
      <StripButton
        iconOnly
        icon="corner-up-left"
        label={t('editor.undo')}
        onPress={() => editorRef.current?.undo?.()}
      />
      <StripButton
        iconOnly
        icon="corner-up-right"
        label={t('editor.redo')}
        onPress={() => editorRef.current?.redo?.()}
      />
    </>
  );
});

export function CodePanel({
  editorRef,
  language,
  tables,
  code,
  errorLine,
  onType,
  onRun,
  onCheck = onRun,
  className,
  style,
  children,
}: CodePanelProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [seenEdit, setSeenEdit] = useState(0);
  const [webViewsLost, setWebViewsLost] = useState(0);
  const languageName = t(`editor.language.${language}`);
  // Names only: on phones, every render sends the props to the web view.
  const outlines = useMemo(
    () =>
      (tables ?? []).map((table) => ({
        name: table.name,
        columns: table.columns.map(({ name, type }) => ({ name, type })),
      })),
    [tables],
  );

  function handle(event: EditorEvent, edit: number): void {
    setSeenEdit(edit);
    if (event.kind === 'too-long') {
      showToast(t('editor.tooLong', { limit: format.number(MAX_CODE_LENGTH) }), 'warning');
      return;
    }
    const handlers = { typed: onType, run: onRun, check: onCheck };
    handlers[event.kind](event.code);
  }

  // Android's web views share a process, and none can be used again once a heavy run has ended it.
  function replaceWebView(): void {
    // Expo fills only an empty ref, and this one would go on calling the dead view.
    editorRef.current = null;
    setWebViewsLost((count) => count + 1);
  }

  return (
    <View
      className={classes(
        'overflow-hidden rounded-panel border border-editor-line bg-editor web:focus-within:border-accent',
        className,
      )}
      style={style}
    >
      <View className="flex-row flex-wrap items-center bg-editor-raised pe-1 ps-4">
        <StripStart languageName={languageName} editorRef={editorRef} />
        {children}
      </View>
      <View className="flex-1">
        <CodeEditor
          key={webViewsLost}
          ref={editorRef}
          dom={{ ...WEB_VIEW, onRenderProcessGone: replaceWebView }}
          code={code}
          seenEdit={seenEdit}
          language={language}
          tables={outlines}
          errorLine={errorLine}
          onEvent={handle}
          labels={{
            editor: t('editor.label', { language: languageName }),
            placeholder: t(`editor.placeholder.${language}`),
            completions: t('editor.completions'),
            symbols: t('editor.symbols'),
            indent: t('editor.indent'),
            outdent: t('editor.outdent'),
          }}
        />
      </View>
    </View>
  );
}
