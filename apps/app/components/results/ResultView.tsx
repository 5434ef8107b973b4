import { clipText, LAB_LIMITS, type ResultTable } from '@datacairn/core/check';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';
import { useFormat } from '@/src/i18n/use-format';

import { Chart } from './chart/Chart';
import { withLabelColumn } from './chart/plan';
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

/** Unless it wraps. */
const TOOLBAR_HEIGHT = 45;
const BORDERS = 2;
/** A chart's padding and legend. */
const CHART_TRIM = 60;

interface ResultViewProps extends ViewOptions {
  table: ResultTable;
  /** The table is only the start of a result that is over the limit. */
  isHead?: boolean;
  mark?: GridMark;
  maxHeight?: number;
  /** The width that it will get, if that is known. */
  width?: number;
}

interface RowCountProps {
  count: number;
  isGrid: boolean;
  isHead: boolean;
}

function RowCount({ count, isGrid, isHead }: RowCountProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = isHead ? `${format.number(LAB_LIMITS.maxRows)}+` : format.number(count);
  return (
    <Text variant="caption" typeface="regular" className="px-2 py-2.5 text-ink-muted">
      {isHead || (isGrid && count > LAB_LIMITS.gridRows)
        ? t('results.someRows', { count, total, shown: LAB_LIMITS.gridRows })
        : t('results.rows', { count, total })}
    </Text>
  );
}

/** A result as a grid or as a chart, with the grid always one press behind the chart. */
export const ResultView = memo(function ResultView({
  table,
  isHead = false,
  mark,
  maxHeight = 460,
  width,
  ...options
}: ResultViewProps): ReactNode {
  const { t } = useTranslation();
  const isPhone = useBreakpoint() === 'phone';
  const charted = useMemo(() => withLabelColumn(table), [table]);
  const { kinds, plan, show, drawColumn } = useResultView(charted, options);
  const [toolbarHeight, setToolbarHeight] = useState(TOOLBAR_HEIGHT);
  const room = maxHeight - toolbarHeight - BORDERS;

  return (
    <View className="overflow-hidden rounded-panel border border-line bg-card">
      <View
        className="flex-row flex-wrap items-center justify-between border-b border-line px-2"
        onLayout={({ nativeEvent: { layout } }) =>
          setToolbarHeight(Math.max(TOOLBAR_HEIGHT, Math.round(layout.height)))
        }
      >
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
        <RowCount count={table.rows.length} isGrid={!plan} isHead={isHead} />
      </View>
      {plan?.choices && plan.choices.length > 1 && (
        <View className="-mb-2 flex-row px-2">
          <Chips
            label={t('results.columnToDraw')}
            options={plan.choices.map((value) => ({
              value,
              label: clipText(charted.columns[value] ?? '', 32),
            }))}
            value={plan.y[0]}
            onChange={drawColumn}
          />
        </View>
      )}
      {plan ? (
        <View className="p-4">
          <Chart
            table={charted}
            plan={plan}
            height={Math.min(Math.max(room - CHART_TRIM, 200), isPhone ? 240 : 300)}
          />
        </View>
      ) : (
        <ResultGrid
          table={table}
          mark={mark}
          maxHeight={room}
          likelyWidth={width && width - BORDERS}
        />
      )}
    </View>
  );
});
