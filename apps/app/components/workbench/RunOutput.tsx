import type { PrintedOutput, Verdict } from '@datacairn/core/check';
import type { ChartSpec } from '@datacairn/core/content';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GridMark } from '@/components/results/grid/layout';
import { PlainText } from '@/components/results/PlainText';
import { ResultView } from '@/components/results/ResultView';
import { Text } from '@/components/ui/Text';

import { NoResultYet } from './NoResultYet';
import type { Runner } from './use-runner';
import { VerdictNotice } from './VerdictNotice';

const GAP = 12;
const MIN_RESULT_HEIGHT = 190;
const PRINTED_HEIGHT = { aboveTable: 164, alone: 480 };

export interface RunOutputProps {
  runner: Runner;
  /** What to say before the first run. */
  invitation: string;
  chart?: ChartSpec;
  tableFirst?: boolean;
  /** The space to fit into, where there is one. */
  room?: { width: number; height: number };
  /** More to say inside the verdict. */
  children?: ReactNode;
}

function markOf(verdict: Verdict | undefined): GridMark | undefined {
  if (verdict?.kind === 'missing_column') return verdict.standIn;
  return verdict && 'columnIndex' in verdict ? verdict : undefined;
}

function Printed({ text, truncated, maxHeight }: PrintedOutput & { maxHeight: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="caption" className="text-ink-muted">
        {truncated ? t('workbench.printedCut') : t('workbench.printed')}
      </Text>
      <PlainText text={text} maxHeight={maxHeight} />
    </View>
  );
}

/** All that a run gave: its verdict, what it printed, and its result. */
export function RunOutput({
  runner,
  invitation,
  room,
  children,
  ...view
}: RunOutputProps): ReactNode {
  const [notesHeight, setNotesHeight] = useState(0);
  const { report } = runner;
  if (!report || runner.isSlow) return <NoResultYet runner={runner} invitation={invitation} />;

  const { outcome, verdict } = report;
  const printed = outcome.printed?.text ? outcome.printed : undefined;
  const head = outcome.kind === 'too_many_rows' ? outcome.head : undefined;
  const table = outcome.kind === 'table' ? outcome.table : head;
  const hasNotes = Boolean(verdict ?? printed);
  const taken = hasNotes ? notesHeight + GAP : 0;
  return (
    <View style={{ gap: GAP }}>
      {hasNotes && (
        <View
          key={report.serial}
          style={{ gap: GAP }}
          onLayout={({ nativeEvent }) => setNotesHeight(nativeEvent.layout.height)}
        >
          {verdict && (
            <VerdictNotice verdict={verdict} language={report.language} help={report.help}>
              {children}
            </VerdictNotice>
          )}
          {printed && (
            <Printed {...printed} maxHeight={PRINTED_HEIGHT[table ? 'aboveTable' : 'alone']} />
          )}
        </View>
      )}
      {table && (
        <ResultView
          key={`result-${report.serial}`}
          table={table}
          mark={markOf(verdict)}
          width={room?.width}
          maxHeight={room && Math.max(room.height - taken, MIN_RESULT_HEIGHT)}
          {...(head ? { isHead: true } : { explorable: true, ...view })}
        />
      )}
    </View>
  );
}
