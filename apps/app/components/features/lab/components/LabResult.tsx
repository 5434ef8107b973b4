import type { Verdict } from '@datacairn/core/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ResultPane } from '@/components/workbench/ResultPane';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import { isFailedCheck } from '../attempt';
import type { LabSession } from '../hooks/use-lab';
import { ExpectedColumns } from './ExpectedColumns';
import { NextHelp } from './LabHelp';
import { Prose } from './Prose';

const ABOUT_COLUMNS = new Set<Verdict['kind']>(['missing_column', 'extra_column', 'column_order']);

export function LabResult({ session }: { session: LabSession }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { lab, runner } = session;
  const { verdict, mistakeIndex } = runner.report ?? {};
  const isCorrect = verdict?.kind === 'correct';
  const diagnosis = mistakeIndex === undefined ? undefined : lab.mistakes[mistakeIndex]?.diagnosis;

  return (
    <ResultPane
      runner={runner}
      invitation={t('lab.invitation')}
      chart={lab.chart}
      tableFirst={!isCorrect}
    >
      {isCorrect && lab.finding && <Prose text={lab.finding} variant="small" />}
      {verdict && ABOUT_COLUMNS.has(verdict.kind) && (
        <View className="mt-1">
          <ExpectedColumns lab={lab} />
        </View>
      )}
      {diagnosis && (
        <View className="mt-2 gap-1 rounded-option bg-card p-3">
          <Text variant="caption" className="text-danger">
            {t('lab.likelyCause')}
          </Text>
          <Prose text={diagnosis} variant="small" />
        </View>
      )}
      {!isWide && !session.isPassed && verdict && isFailedCheck(verdict) && (
        <View className="mt-2">
          <NextHelp session={session} />
        </View>
      )}
    </ResultPane>
  );
}
