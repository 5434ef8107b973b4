import { memo, type ReactNode } from 'react';
import Svg, { Path, Text as SvgText, type PathProps } from 'react-native-svg';

import { useColours } from '@/src/theme/colours';
import { fonts } from '@/src/theme/fonts';

import { BELOW_ZERO, heatFill, useSeriesLook } from './colours';
import { LABEL_SIZE, type Mark, type Scene } from './scene';

/** Paints a scene. Memoised, since the pointer re-renders the chart around it on every move. */
export const ChartCanvas = memo(function ChartCanvas({
  scene,
  width,
}: {
  scene: Scene;
  width: number;
}): ReactNode {
  const colours = useColours();
  const lookOf = useSeriesLook();

  function paint(mark: Mark): PathProps {
    if (mark.shape === 'tiles') return heatFill(mark.heat);
    if (mark.shape === 'barsBelowZero') return { fill: BELOW_ZERO };
    const { colour, dash } = lookOf(mark.series);
    if (mark.shape !== 'line') return { fill: colour, fillOpacity: mark.opacity };
    return { fill: 'none', stroke: colour, strokeWidth: 2, strokeDasharray: dash };
  }

  return (
    <Svg width={width} height={scene.height} strokeLinejoin="round" strokeLinecap="round">
      <Path d={scene.gridPath} stroke={colours.line} />
      {scene.marks.map((mark, index) => (
        <Path key={index} d={mark.path} {...paint(mark)} />
      ))}
      <Path d={scene.baselinePath} stroke={colours.outline} />
      {scene.labels.map(({ x, y, text, anchor, strong }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y + LABEL_SIZE * 0.35}
          textAnchor={anchor}
          fontSize={LABEL_SIZE}
          fontFamily={fonts.family('regular')}
          fill={strong ? colours.ink : colours['ink-muted']}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
