import { LinearGradient as Fade } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Polyline, Rect, Stop } from 'react-native-svg';

import { useColours, useScheme } from '@/src/theme/colours';
import { LANDSCAPE_COLOURS } from '@/src/theme/artwork';

import { ridgePath } from './terrain';

const WIDTH = 600;
const HEIGHT = 520;
/** Cut off here, the picture has its summit in the middle. */
const BANNER_HEIGHT = 430;

/** A line chart that is also a trail to the summit. */
const TRAIL = [
  [170, 372],
  [236, 326],
  [286, 340],
  [330, 272],
  [366, 284],
  [372, 150],
] as const;

interface MountainsProps {
  fades?: boolean;
  /** For a low, wide frame. */
  banner?: boolean;
}

/** The alpine backdrop. It fills its parent and can fade into the page at its foot. */
export function Mountains({ fades = false, banner = false }: MountainsProps): ReactNode {
  const id = useId();
  const { page } = useColours();
  const { sky, horizon, sun, snow, peak, ridges } = LANDSCAPE_COLOURS[useScheme()];
  const range = { width: WIDTH, floor: HEIGHT };

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${banner ? BANNER_HEIGHT : HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={sky} />
            <Stop offset="1" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id}sky)`} />
        <Circle cx={214} cy={180} r={58} fill={sun} opacity={0.2} />
        <Circle cx={214} cy={180} r={36} fill={sun} />
        <Path
          d={ridgePath({ ...range, seed: 3, base: 320, rise: 120, peaks: 4 })}
          fill={ridges[0]}
        />
        <Path d="M80 440L240 270L276 286L372 150L452 268L486 252L640 440Z" fill={peak} />
        <Path d="M372 150L416 215L394 206L378 228L358 204L326 215Z" fill={snow} />
        <Path
          d={ridgePath({ ...range, seed: 8, base: 420, rise: 76, peaks: 3 })}
          fill={ridges[1]}
        />
        <Path
          d={ridgePath({ ...range, seed: 5, base: 484, rise: 70, peaks: 4 })}
          fill={ridges[2]}
        />
        <Polyline
          points={TRAIL.join(' ')}
          fill="none"
          stroke={sun}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {TRAIL.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={6} fill={ridges[2]} stroke={sun} strokeWidth={3.5} />
        ))}
      </Svg>
      {fades && (
        <Fade
          colors={[`${page}00`, page]}
          locations={[0.6, 0.98]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
