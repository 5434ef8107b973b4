import { expectedOf } from '@datacairn/core/content';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import type { EditorHandle } from '@/components/editor/CodeEditor';
import { useRunner, type Runner, type RunReport } from '@/components/workbench/use-runner';
import { haptic } from '@/src/lib/haptics';

import { helpUsed, isFailedCheck } from '../attempt';
import type { LabWork } from '../types';
import { useLabShape } from './use-lab-shape';

const PANES = ['task', 'code', 'tables', 'result'] as const;
export type Pane = (typeof PANES)[number];

export interface LabSession extends LabWork {
  runner: Runner;
  isPassed: boolean;
  /** Those to choose from. On a tablet, the code's pane holds the result too. */
  panes: Pane[];
  /** The one that shows; none when the screen is wide enough for all. */
  pane?: Pane;
  show: (pane: Pane) => void;
  /** Turns to a hint or solution that is being opened, and scrolls to it once it is laid out. */
  showHelp: () => void;
  onNewestHelpLayout: (event: LayoutChangeEvent) => void;
  run: (code: string) => void;
  check: (code: string) => void;
  insert: (name: string) => void;
}

export function useLab(
  work: LabWork,
  editor: RefObject<EditorHandle | null>,
  taskPane: RefObject<ScrollView | null>,
): LabSession {
  const { lab, attempt } = work;
  const shape = useLabShape();
  const runner = useRunner(lab.language, work.dataset);
  const [pane, setPane] = useState<Pane>('task');
  const [checked, setChecked] = useState<RunReport>();
  const [passedNow, setPassedNow] = useState(false);
  const isHelpUnseen = useRef(false);

  // Effects, so that a hint opened while a Check was running still counts.
  const countFailure = useEffectEvent(() =>
    work.setAttempt({ ...attempt, failedChecks: attempt.failedChecks + 1 }),
  );
  const recordPass = useEffectEvent(() => work.onPassed(helpUsed(attempt)));
  useEffect(() => {
    if (checked?.verdict && isFailedCheck(checked.verdict)) countFailure();
  }, [checked]);
  // Before "Correct" is painted, or closing the app on seeing it could lose the pass.
  useLayoutEffect(() => {
    if (passedNow) recordPass();
  }, [passedNow]);

  function show(next: Pane): void {
    if (shape !== 'wide' && next !== 'code') editor.current?.leave?.();
    setPane(next);
  }

  function showHelp(): void {
    isHelpUnseen.current = true;
    show('task');
  }

  function onNewestHelpLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (isHelpUnseen.current)
      taskPane.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    isHelpUnseen.current = false;
  }

  function run(code: string): void {
    show('result');
    void runner.run(code);
  }

  async function check(code: string): Promise<void> {
    show('result');
    const report = await runner.check(code, expectedOf(lab));
    if (!report) return;
    const isCorrect = report.verdict?.kind === 'correct';
    haptic(isCorrect ? 'success' : 'error');
    setChecked(report);
    if (isCorrect) setPassedNow(true);
  }

  const insert = useCallback(
    (name: string) => {
      setPane('code');
      editor.current?.insert?.(name);
    },
    [editor],
  );

  const isPassed = passedNow || work.passedBefore;
  const panes = PANES.filter((each) => shape !== 'tablet' || each !== 'result');
  const shown = panes.includes(pane) ? pane : 'code';
  return {
    ...work,
    runner,
    isPassed,
    panes,
    pane: shape === 'wide' ? undefined : shown,
    show,
    showHelp,
    onNewestHelpLayout,
    run,
    check: (code) => void check(code),
    insert,
  };
}
