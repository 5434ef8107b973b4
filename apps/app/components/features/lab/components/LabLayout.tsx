import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';

import type { EditorHandle } from '@/components/editor/CodeEditor';
import { Column } from '@/components/layout/Column';
import { Segments } from '@/components/ui/Segments';
import { EngineNotice } from '@/components/workbench/EngineNotice';
import { ScrollPane } from '@/components/workbench/ScrollPane';

import { useLab } from '../hooks/use-lab';
import { useLabShape } from '../hooks/use-lab-shape';
import { isTextLarge } from '../large-text';
import type { LabWork } from '../types';
import { LabActions } from './LabActions';
import { LabCode } from './LabCode';
import { LabResult } from './LabResult';
import { LabTables } from './LabTables';
import { Task, TaskReminder } from './Task';

/** With less height than this, as above an open keyboard, the editor needs all of it. */
const ROOM_FOR_REMINDER = 520;

/** Out of sight but still laid out: a phone would discard a hidden web view, and its undo steps. */
function KeptPane({ isShown, className, ...rest }: ViewProps & { isShown: boolean }): ReactNode {
  const away = 'pointer-events-none absolute inset-0 opacity-0 web:invisible';
  return <View aria-hidden={!isShown} className={isShown ? className : away} {...rest} />;
}

/** Segments on a phone or tablet; when wide, task and tables beside the editor and its result. */
export function LabLayout(work: LabWork): ReactNode {
  const { t } = useTranslation();
  const shape = useLabShape();
  const editor = useRef<EditorHandle>(null);
  const taskPane = useRef<ScrollView>(null);
  const session = useLab(work, editor, taskPane);
  const [height, setHeight] = useState(0);
  // Very large text leaves the panes no height, so they then keep some and scroll as a whole.
  const scrolls = isTextLarge();
  const hasRoom = height >= ROOM_FOR_REMINDER && !scrolls;
  const { pane, panes, runner } = session;
  const isWide = shape === 'wide';
  const isStacked = isWide || (shape === 'tablet' && pane === 'code');
  // The editor gives way to a table that stands under a verdict or a tablet's task.
  const isCrowded =
    runner.report?.outcome.kind === 'table' && (!isWide || runner.report.verdict !== undefined);
  const editorShare = isCrowded ? 'max-h-[32%]' : 'max-h-[44%] lg:max-h-[56%]';
  const segments = pane && (
    <Segments
      label={t('lab.panes')}
      options={panes.map((value) => ({ value, label: t(`lab.pane.${value}`) }))}
      value={pane}
      onChange={session.show}
    />
  );

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerClassName={scrolls ? 'min-h-[680px] flex-1' : 'flex-1'}
      >
        <Column className="flex-1 flex-row gap-6">
          {isWide && (
            <View className="w-2/5">
              <ScrollPane
                ref={taskPane}
                label={t('lab.pane.task')}
                contentContainerClassName="gap-8 pb-6 pe-2 pt-2"
              >
                <Task session={session} />
                <LabTables session={session} />
              </ScrollPane>
            </View>
          )}
          <View className="flex-1 gap-3 pb-3 pt-1">
            {shape !== 'sideways' && segments}
            <EngineNotice runner={runner} />
            {pane === 'task' && (
              <ScrollPane
                ref={taskPane}
                label={t('lab.pane.task')}
                contentContainerClassName="py-2"
              >
                <Task session={session} />
              </ScrollPane>
            )}
            {pane && (
              <KeptPane isShown={pane === 'tables'} className="flex-1">
                <ScrollPane label={t('lab.pane.tables')}>
                  <LabTables session={session} />
                </ScrollPane>
              </KeptPane>
            )}
            {pane === 'code' && hasRoom && <TaskReminder lab={work.lab} />}
            <KeptPane
              isShown={isWide || pane === 'code'}
              className={isStacked ? editorShare : 'flex-1'}
            >
              <LabCode session={session} editorRef={editor} fitsCode={isStacked} />
            </KeptPane>
            {(isStacked || pane === 'result') && (
              <View className="flex-1">
                <LabResult session={session} />
              </View>
            )}
          </View>
        </Column>
      </ScrollView>
      <LabActions session={session}>{shape === 'sideways' && segments}</LabActions>
    </View>
  );
}
