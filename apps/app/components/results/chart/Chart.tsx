import type { ResultTable } from '@datacairn/core/check';
import type { ChartKind } from '@datacairn/core/content';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';

import { barScene } from './bars';
import { heatMapScene, unpivot } from './heat-map';
import { Legend } from './Legend';
import type { ChartPlan } from './plan';
import { Plot } from './Plot';
import { lineScene, scatterScene } from './points';
import type { Scene, Size } from './scene';
import { chartData, type ChartData } from './series';

const LAYOUTS: Record<ChartKind, (data: ChartData, size: Size) => Scene> = {
  bar: barScene,
  line: lineScene,
  scatter: scatterScene,
  heatmap: heatMapScene,
};

interface ChartProps {
  table: ResultTable;
  plan: ChartPlan;
  /** Charts that list their rows downwards take the height that they need instead. */
  height: number;
}

export function Chart({ table, plan, height }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const data = useMemo(() => {
    const drawn = chartData(table, plan);
    return plan.kind === 'heatmap' && plan.series === undefined ? unpivot(drawn) : drawn;
  }, [table, plan]);
  const scene = useMemo(
    () => (width > 0 ? LAYOUTS[plan.kind](data, { width, height }) : undefined),
    [data, plan.kind, width, height],
  );

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={t('results.chartLabel', {
        chart: t(`results.view.${plan.kind}`),
        y: plan.y.map((column) => table.columns[column]).join(', '),
        x: table.columns[plan.x],
      })}
      className="gap-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Legend kind={plan.kind} data={data} />
      {scene ? <Plot scene={scene} width={width} /> : <View style={{ height }} />}
    </LeftToRight>
  );
}
