import type { CatalogueDataset } from '@datacairn/core/api';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import type { EditorHandle } from '@/components/editor/CodeEditor';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { EngineNotice } from '@/components/workbench/EngineNotice';
import { RunOutput } from '@/components/workbench/RunOutput';
import { useRunner } from '@/components/workbench/use-runner';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useIsKeyboardOpen } from '@/src/hooks/use-is-keyboard-open';
import { classes } from '@/src/lib/classes';

import type { Work } from '../desk';
import type { DeskState } from '../hooks/use-desk';
import { DataPanel } from './DataPanel';
import { Examples } from './Examples';
import { PlaygroundCode } from './PlaygroundCode';
import { PlaygroundHeader } from './PlaygroundHeader';

/** Run stays in view when a phone scrolls down to the result. */
const RUN_ROW_HEIGHT = 56;

interface PlaygroundLayoutProps {
  desk: DeskState;
  dataset: CatalogueDataset;
  datasets: CatalogueDataset[];
}

export function PlaygroundLayout(props: PlaygroundLayoutProps): ReactNode {
  const { desk, dataset } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  // Above a phone's keyboard there is room for the editor and Run only.
  const isTyping = useIsKeyboardOpen() && !isWide;
  const runner = useRunner(desk.work.language, dataset);
  const editor = useRef<EditorHandle>(null);
  const page = useRef<ScrollView>(null);
  const offsets = useRef({ editor: 0, result: 0 });
  const insert = useCallback((name: string) => editor.current?.insert?.(name), []);

  useEffect(() => {
    if (!runner.report || isTyping) return;
    const { editor: top, result } = offsets.current;
    page.current?.scrollTo({ y: isWide ? top : top + result - RUN_ROW_HEIGHT });
  }, [runner.report, isWide, isTyping]);

  function run(work: Partial<Work>): void {
    const next = { ...desk.work, datasetId: dataset.id, ...work };
    if (!isWide) editor.current?.leave?.();
    desk.open(next);
    void runner.run(next.code);
  }

  const dataPanel = <DataPanel {...props} onInsert={insert} />;
  return (
    <ScrollArea ref={page} className={classes('grow gap-3 lg:gap-4', isTyping && 'py-2')}>
      <View
        className={classes('gap-3 lg:gap-4', isTyping && 'hidden')}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) offsets.current.editor = layout.y + layout.height;
        }}
      >
        <PlaygroundHeader desk={desk} />
        <Examples dataset={dataset} language={desk.work.language} onPick={run} />
        {!isWide && dataPanel}
      </View>
      <View className="grow flex-row gap-6">
        {isWide && <View className="w-[280px]">{dataPanel}</View>}
        <View className="flex-1 gap-3 web:lg:sticky web:lg:top-4 web:lg:self-start">
          <EngineNotice runner={runner} />
          <PlaygroundCode
            {...{ desk, dataset, runner }}
            editorRef={editor}
            fills={isTyping}
            onRun={(code) => run({ code })}
          />
          <View
            role="region"
            aria-label={t('workbench.result')}
            className={classes(isTyping && 'hidden')}
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.height > 0) offsets.current.result = layout.y;
            }}
          >
            <RunOutput
              runner={runner}
              chart={desk.work.chart}
              invitation={t('playground.invitation')}
            />
          </View>
        </View>
      </View>
    </ScrollArea>
  );
}
