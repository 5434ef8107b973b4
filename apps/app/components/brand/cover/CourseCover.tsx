import type { CourseArea } from '@datacairn/core/content';
import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COVER_COLOURS } from '@/src/theme/artwork';

import { ridgePath, scatter } from '../terrain';
import { MOTIFS } from './motifs';

const WIDTH = 400;
const HEIGHT = 224;

interface CourseCoverProps {
  area: CourseArea;
  /** The course's number, which varies the drawing. */
  seed: number;
}

/** Fills its parent, which rounds and clips it. */
export const CourseCover = memo(function CourseCover({ area, seed }: CourseCoverProps): ReactNode {
  const skyId = useId();
  const { sky, deep, ground, highlight } = COVER_COLOURS[area];
  const Motif = MOTIFS[area];
  const range = { width: WIDTH, floor: HEIGHT };

  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: ground }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={sky} />
            <Stop offset="1" stopColor={deep} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
        <Circle cx={90 + 220 * scatter(seed, 0)} cy={64} r={88} fill="white" opacity={0.08} />
        <Path
          d={ridgePath({ ...range, seed, base: 150, rise: 76, peaks: 3 })}
          fill={ground}
          opacity={0.22}
        />
        <G transform="translate(128 36) scale(0.9)" fill="white">
          <Motif seed={seed} highlight={highlight} />
        </G>
        <Path
          d={ridgePath({ ...range, seed: seed + 40, base: 160, rise: 34, peaks: 4 })}
          fill={ground}
          opacity={0.45}
        />
        <Path
          d={ridgePath({ ...range, seed: seed + 80, base: 204, rise: 36, peaks: 3 })}
          fill={ground}
          opacity={0.6}
        />
      </Svg>
    </View>
  );
});
