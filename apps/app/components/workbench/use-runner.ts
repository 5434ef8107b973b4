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
  /** Both resolve to nothing when the same is already running, or a later press overtook them. */
  run: (code: string) => Promise<RunReport | undefined>;
  check: (code: string, expected: Expected) => Promise<RunReport | undefined>;
  stop: () => void;
}

/** Most runs end sooner, so nothing flickers, and a double press on Run never lands on Stop. */
const SLOW_AFTER_MS = 400;

async function runOnce(runAnswer: RunAnswer): Promise<Finding> {
  const outcome = await runAnswer('data');
  const onlyPrints = outcome.kind === 'no_result' && !outcome.holds && outcome.printed?.text;
  return outcome.kind === 'table' || onlyPrints ? { outcome } : { outcome, verdict: outcome };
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
  const underWay = useRef<{ request: string; finding: Promise<Finding> }>(undefined);
  const latest = useRef(0);
  const [isSlow, setIsSlow] = useState(false);
  const [report, setReport] = useState<RunReport>();

  useEffect(() => {
    if (!isFocused) stop();
  }, [isFocused, stop]);

  async function perform(code: string, expected?: Expected): Promise<RunReport | undefined> {
    const request = JSON.stringify([code, Boolean(expected)]);
    if (underWay.current?.request === request) return undefined;
    const serial = ++latest.current;
    // Stopping may restart the engine, so a quick run is left to finish.
    if (isSlow) stop();
    if (underWay.current) await underWay.current.finding;
    if (serial !== latest.current) return undefined;

    const runAnswer: RunAnswer = (variant) => engine.run(code, variant);
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    const judged = expected ? checkAnswer(expected, runAnswer) : runOnce(runAnswer);
    underWay.current = {
      request,
      finding: judged.finally(() => {
        clearTimeout(timer);
        setIsSlow(false);
        underWay.current = undefined;
      }),
    };
    const finding = await underWay.current.finding;
    const error = finding.verdict && verdictError(finding.verdict);
    const help = error && explainError(language, error, code);
    const finished = { ...finding, serial, code, language, help };
    if (serial === latest.current) setReport(finished);
    return finished;
  }

  const canRun = engine.state.kind !== 'needs-connection' && engine.state.kind !== 'failed';
  return {
    engine,
    canRun,
    isSlow,
    report: canRun && report?.language === language ? report : undefined,
    run: perform,
    check: perform,
    stop,
  };
}
