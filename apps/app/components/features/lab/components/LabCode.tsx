import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorHandle } from '@/components/editor/CodeEditor';
import { CodePanel } from '@/components/editor/CodePanel';
import { panelHeightFor } from '@/components/editor/panel-height';
import { StripButton } from '@/components/editor/StripButton';
import { errorLineOf } from '@/components/workbench/use-runner';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useDataset } from '@/src/queries/dataset';

import type { LabSession } from '../hooks/use-lab';
import { useLabCode } from '../hooks/use-lab-code';

interface LabCodeProps {
  session: LabSession;
  editorRef: RefObject<EditorHandle | null>;
  /** As high as its code, rather than filling the pane. */
  fitsCode: boolean;
}

export function LabCode({ session, editorRef, fitsCode }: LabCodeProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { lab } = session;
  const { code, setCode } = useLabCode();
  const tables = useDataset(session.dataset).data?.tables;
  const [beforeReset, setBeforeReset] = useState(lab.starter_code);
  const canUndoReset = code === lab.starter_code && beforeReset !== code;

  function reset(): void {
    setBeforeReset(code);
    setCode(lab.starter_code);
  }

  return (
    <CodePanel
      className={fitsCode ? 'shrink' : 'flex-1'}
      style={fitsCode && { height: panelHeightFor(code, isWide) }}
      editorRef={editorRef}
      language={lab.language}
      tables={tables}
      code={code}
      errorLine={errorLineOf(session.runner.report, code)}
      onType={setCode}
      onRun={session.run}
      onCheck={session.check}
    >
      {canUndoReset ? (
        <StripButton
          icon="rotate-cw"
          label={t('lab.undoReset')}
          onPress={() => setCode(beforeReset)}
        />
      ) : (
        <StripButton
          icon="rotate-ccw"
          label={t('lab.reset')}
          aria-label={t('lab.resetLabel')}
          onPress={reset}
        />
      )}
    </CodePanel>
  );
}
