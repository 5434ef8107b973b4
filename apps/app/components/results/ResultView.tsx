import { clipText, LAB_LIMITS, type ResultTable } from '@datacairn/core/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';
import { useFormat } from '@/src/i18n/use-format';

import { Chart } from './chart/Chart';
import { Chips } from './Chips';
import type { GridMark } from './grid/layout';
import { ResultGrid } from './grid/ResultGrid';
import { useResultView, type ResultViewKind, type ViewOptions } from './use-result-view';

const ICONS: Record<ResultViewKind, IconName> = {
  table: 'columns',
  bar: 'bar-chart-2',
  line: 'trending-up',
  scatter: 'crosshair',
  heatmap: 'grid',
};

/** The toolbar and the borders. */
const FRAME_HEIGHT = 47;
/** A chart's padding and legend. */
const CHART_TRIM = 60;

interface ResultViewProps extends ViewOptions {
  table: ResultTable;
  mark?: GridMark;
  maxHeight?: number;
}

function RowCount({ count, isGrid }: { count: number; isGrid: boolean }): ReactNode {
  const { t } = useTranslation();
  const total = useFormat().number(count);
  return (
    <Text variant="caption" typeface="regular" className="px-2 py-2.5 text-ink-muted">
      {isGrid && count > LAB_LIMITS.gridRows
        ? t('results.someRows', { count, total, shown: LAB_LIMITS.gridRows })
        : t('results.rows', { count, total })}
    </Text>
  );
}

/** A result as a grid or as a chart, with the grid always one press behind the chart. */
export const ResultView = memo(function ResultView({
  table,
  mark,
  maxHeight = 460,
  ...options
}: ResultViewProps): ReactNode {
  const { t } = useTranslation();
  const isPhone = useBreakpoint() === 'phone';
  const { kinds, plan, show, drawColumn } = useResultView(table, options);
  const room = maxHeight - FRAME_HEIGHT;

  return (
    <View className="overflow-hidden rounded-panel border border-line bg-card">
      <View className="flex-row flex-wrap items-center justify-between border-b border-line px-2">
        {kinds.length > 1 && (
          <Chips
            label={t('results.showAs')}
            options={kinds.map((kind) => ({
              value: kind,
              label: t(`results.view.${kind}`),
              icon: ICONS[kind],
            }))}
            value={plan?.kind ?? 'table'}
            onChange={show}
            compact={isPhone && kinds.length > 2}
          />
        )}
        <RowCount count={table.rows.length} isGrid={!plan} />
      </View>
      {plan?.choices && plan.choices.length > 1 && (
        <View className="-mb-2 flex-row px-2">
          <Chips
            label={t('results.columnToDraw')}
            options={plan.choices.map((value) => ({
              value,
              label: clipText(table.columns[value] ?? '', 32),
            }))}
            value={plan.y[0]}
            onChange={drawColumn}
          />
        </View>
      )}
      {plan ? (
        <View className="p-4">
          <Chart
            table={table}
            plan={plan}
            height={Math.min(Math.max(room - CHART_TRIM, 200), isPhone ? 240 : 300)}
          />
        </View>
      ) : (
        <ResultGrid table={table} mark={mark} maxHeight={room} />
      )}
    </View>
  );
});
