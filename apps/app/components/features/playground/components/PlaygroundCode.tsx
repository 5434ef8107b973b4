import type { CatalogueDataset } from '@datacairn/core/api';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EditorHandle } from '@/components/editor/CodeEditor';
import { CodePanel } from '@/components/editor/CodePanel';
import { panelHeightFor } from '@/components/editor/panel-height';
import { Button } from '@/components/ui/Button';
import { RunButton } from '@/components/workbench/RunButton';
import { Shortcuts } from '@/components/workbench/Shortcuts';
import { errorLineOf, type Runner } from '@/components/workbench/use-runner';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useDataset } from '@/src/queries/dataset';

import type { DeskState } from '../hooks/use-desk';
import { SaveDialog } from './SaveDialog';

interface PlaygroundCodeProps {
  desk: DeskState;
  dataset: CatalogueDataset;
  runner: Runner;
  editorRef: RefObject<EditorHandle | null>;
  /** Takes the free height, not the height of its code. */
  fills: boolean;
  onRun: (code: string) => void;
}

export function PlaygroundCode({
  desk,
  dataset,
  runner,
  fills,
  ...panel
}: PlaygroundCodeProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const tables = useDataset(dataset).data?.tables;
  const [isSaving, setIsSaving] = useState(false);
  const { code, language, name } = desk.work;

  return (
    <>
      <CodePanel
        {...panel}
        className={fills ? 'min-h-36 grow' : 'max-h-[400px]'}
        style={!fills && { height: panelHeightFor(code, isWide) }}
        language={language}
        tables={tables}
        code={code}
        errorLine={errorLineOf(runner.report, code)}
        onType={(typed) => desk.edit({ code: typed })}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        {isWide && <Shortcuts />}
        <Button
          size="small"
          variant="secondary"
          icon="bookmark"
          label={t('common.save')}
          disabled={code.trim() === ''}
          onPress={() => setIsSaving(true)}
        />
        <RunButton
          runner={runner}
          className={isWide ? 'min-w-32' : 'grow'}
          onRun={() => panel.onRun(code)}
        />
      </View>
      {isSaving && (
        <SaveDialog
          draft={{ name: name ?? '', language, code, dataset_id: dataset.id }}
          onSaved={(saved) => desk.edit({ name: saved })}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}
