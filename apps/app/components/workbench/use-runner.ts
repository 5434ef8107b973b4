import type { DatasetVersion } from '@datacairn/core/api';
import {
  checkAnswer,
  verdictError,
  type CheckReport,
  type Expected,
  type LabLanguage,
  type RunAnswer,
} from '@datacairn/core/check';
import { explainError, type ErrorHelp } from '@datacairn/core/error-help';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useLabEngine } from '@/src/lab';

/** A Run has a verdict only when it fails. */
type Finding = Pick<CheckReport, 'outcome'> & Partial<CheckReport>;

export interface RunReport extends Finding {
  /** Differs from run to run, so that a repeated verdict is announced again. */
  serial: number;
  code: string;
  language: LabLanguage;
  help?: ErrorHelp;
}

export interface Runner {
  engine: Pick<ReturnType<typeof useLabEngine>, 'state' | 'retry'>;
  canRun: boolean;
  /** Running for long enough that the screen should say so and offer Stop. */
  isSlow: boolean;
  report?: RunReport;
  /** Both resolve to nothing when another run is still under way. */
  run: (code: string) => Promise<RunReport | undefined>;
  check: (code: string, expected: Expected) => Promise<RunReport | undefined>;
  stop: () => void;
}

/** Most runs end sooner, so nothing flickers, and a double press on Run never lands on Stop. */
const SLOW_AFTER_MS = 400;

async function runOnce(runAnswer: RunAnswer): Promise<Finding> {
  const outcome = await runAnswer('data');
  return outcome.kind === 'table' ? { outcome } : { outcome, verdict: outcome };
}

/** The line to mark in the editor, for as long as it holds the code that failed. */
export function errorLineOf(report: RunReport | undefined, code: string): number | undefined {
  if (report?.code !== code || !report.verdict) return undefined;
  return report.help?.line ?? verdictError(report.verdict)?.line;
}

/** Run, Check and Stop: one run at a time, and none once the learner has left the screen. */
export function useRunner(language: LabLanguage, dataset: DatasetVersion): Runner {
  const engine = useLabEngine(language, dataset);
  const { stop } = engine;
  const isFocused = useIsFocused();
  const isBusy = useRef(false);
  const serial = useRef(0);
  const [isSlow, setIsSlow] = useState(false);
  const [report, setReport] = useState<RunReport>();

  useEffect(() => {
    if (!isFocused && isBusy.current) stop();
  }, [isFocused, stop]);

  async function perform(
    code: string,
    judge: (runAnswer: RunAnswer) => Promise<Finding>,
  ): Promise<RunReport | undefined> {
    if (isBusy.current) return undefined;
    isBusy.current = true;
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    try {
      const finding = await judge((variant) => engine.run(code, variant));
      const error = finding.verdict && verdictError(finding.verdict);
      const help = error && explainError(language, error, code);
      const finished = { ...finding, serial: ++serial.current, code, language, help };
      setReport(finished);
      return finished;
    } finally {
      clearTimeout(timer);
      setIsSlow(false);
      isBusy.current = false;
    }
  }

  const canRun = engine.state.kind !== 'needs-connection' && engine.state.kind !== 'failed';
  return {
    engine,
    canRun,
    isSlow,
    report: canRun && report?.language === language ? report : undefined,
    run: (code) => perform(code, runOnce),
    check: (code, expected) => perform(code, (runAnswer) => checkAnswer(expected, runAnswer)),
    stop,
  };
}
