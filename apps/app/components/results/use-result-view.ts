import type { ResultTable } from '@datacairn/core/check';
import type { ChartKind, ChartSpec } from '@datacairn/core/content';
import { useMemo, useState } from 'react';

import { planFromSpec, suggestCharts, type ChartPlan } from './chart/plan';

export type ResultViewKind = 'table' | ChartKind;

interface ResultViewState {
  kinds: ResultViewKind[];
  /** The chart to draw; none while the table shows. */
  plan?: ChartPlan;
  show: (kind: ResultViewKind) => void;
  drawColumn: (column: number) => void;
}

export interface ViewOptions {
  /** An author's chart, which shows first. */
  chart?: ChartSpec;
  /** Offers every other chart that suits the table too. */
  explorable?: boolean;
  tableFirst?: boolean;
}

export function useResultView(
  table: ResultTable,
  { chart, explorable = false, tableFirst = false }: ViewOptions,
): ResultViewState {
  const [kind, show] = useState<ResultViewKind>(chart && !tableFirst ? chart.kind : 'table');
  const [column, drawColumn] = useState<number>();

  const plans = useMemo(() => {
    const authored = chart && planFromSpec(table, chart);
    const suggested = explorable ? suggestCharts(table) : [];
    return authored
      ? [authored, ...suggested.filter((plan) => plan.kind !== authored.kind)]
      : suggested;
  }, [table, chart, explorable]);

  const plan = useMemo(() => {
    const chosen = plans.find((candidate) => candidate.kind === kind);
    return column !== undefined && chosen?.choices?.includes(column)
      ? { ...chosen, y: [column] }
      : chosen;
  }, [plans, kind, column]);

  return { kinds: ['table', ...plans.map((each) => each.kind)], plan, show, drawColumn };
}
