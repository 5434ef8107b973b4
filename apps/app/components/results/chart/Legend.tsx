import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';

import { heatFill, useSeriesLook } from './colours';
import { heatScale } from './heat-map';
import type { ChartPlan } from './plan';
import { dotPath } from './points';
import { boxPath, shortNumber } from './scene';
import type { ChartData } from './series';

const MAX_ENTRIES = 16;
const RAMP_STEPS = 7;

export function ChartNote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" typeface="regular" language="en" className="shrink">
      {children}
    </Text>
  );
}

function HeatRamp({ data }: { data: ChartData }): ReactNode {
  const { low, high, heat } = heatScale(data);
  return (
    <View className="flex-row items-center gap-1.5">
      <ChartNote>{shortNumber(low)}</ChartNote>
      <Svg width={RAMP_STEPS * 14} height={12}>
        {range(RAMP_STEPS).map((step) => (
          <Path
            key={step}
            d={boxPath(step * 14, 0, 13, 12)}
            {...heatFill(heat(low + ((high - low) * step) / (RAMP_STEPS - 1)))}
          />
        ))}
      </Svg>
      <ChartNote>{shortNumber(high)}</ChartNote>
    </View>
  );
}

function Swatch({ kind, series }: { kind: ChartPlan['kind']; series: number }): ReactNode {
  const { colour, dash } = useSeriesLook()(series);
  const width = kind === 'line' ? 30 : 12;
  return (
    <Svg width={width} height={12}>
      {kind === 'line' && (
        <Path d={`M0,6H${width}`} stroke={colour} strokeWidth={2} strokeDasharray={dash} />
      )}
      <Path
        d={kind === 'bar' ? boxPath(0, 0, 12, 12) : dotPath(width / 2, 6, 4, series)}
        fill={colour}
      />
    </Svg>
  );
}

export function Legend({ kind, data }: { kind: ChartPlan['kind']; data: ChartData }): ReactNode {
  const names = data.series.map(({ name }) => name);
  const hasEntries = kind !== 'heatmap' && names.length > 1;
  const entriesSayIt = hasEntries && names.join(', ') === data.yName;
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
      {data.yName !== '' && !entriesSayIt && (
        <Text variant="caption" language="en">
          {data.yName}
        </Text>
      )}
      {kind === 'heatmap' && <HeatRamp data={data} />}
      {hasEntries && (
        <View className="max-w-full flex-row flex-wrap gap-x-3 gap-y-1">
          {names.slice(0, MAX_ENTRIES).map((name, series) => (
            <View key={name} className="max-w-full flex-row items-center gap-1.5">
              <Swatch kind={kind} series={series} />
              <ChartNote>{name}</ChartNote>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
