import type { CourseArea } from '@datacairn/core/content';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { scatter } from '../terrain';

/** Each motif fills a box of 160 by 100 in the fill that it inherits. */
export interface MotifProps {
  seed: number;
  highlight: string;
}

function times(count: number): number[] {
  return [...Array(count).keys()];
}

function Cairns({ seed, highlight }: MotifProps): ReactNode {
  return times(3).map((cairn) => {
    const stones = 3 + ((cairn + seed) % 3);
    return times(stones).map((stone) => {
      const width = 12 + (stones - stone) * 9;
      const x = 24 + cairn * 56 - width / 2 + 6 * scatter(seed + cairn, stone) - 3;
      const isTop = stone === stones - 1;
      return (
        <Rect
          key={`${cairn}-${stone}`}
          x={x}
          y={84 - stone * 18}
          width={width}
          height={16}
          rx={8}
          fill={isTop ? highlight : 'white'}
          opacity={isTop ? 1 : 0.55 + stone * 0.12}
        />
      );
    });
  });
}

function Tables({ seed, highlight }: MotifProps): ReactNode {
  const columns = 3 + (seed % 2);
  const pitch = 148 / columns;
  return (
    <G transform={`rotate(${(seed % 3) * 5 - 5} 80 50)`}>
      <Rect width={160} height={100} rx={14} opacity={0.2} />
      {times(5).map((row) =>
        times(columns).map((column) => {
          const isPicked =
            row > 0 && (seed % 2 === 0 ? row === 1 + (seed % 3) : column === seed % 3);
          const width = (pitch - 8) * (row === 0 ? 1 : 0.55 + 0.45 * scatter(seed + row, column));
          return (
            <Rect
              key={`${row}-${column}`}
              x={10 + column * pitch}
              y={11 + row * 17}
              width={width}
              height={10}
              rx={5}
              fill={isPicked ? highlight : 'white'}
              opacity={row === 0 || isPicked ? 1 : 0.45}
            />
          );
        }),
      )}
    </G>
  );
}

function Scatterplot({ seed, highlight }: MotifProps): ReactNode {
  const slope = [0.42, -0.3, 0.2, 0.36][seed % 4] ?? 0;
  return (
    <>
      <Path
        d="M2 0V98H160"
        fill="none"
        stroke="white"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        opacity={0.5}
      />
      {times(20).map((index) => {
        const x = 16 + index * 7.2;
        const y = 48 - slope * (x - 84) + 40 * (scatter(seed, index) - 0.5);
        return (
          <Circle key={index} cx={x} cy={y} r={3 + 3 * scatter(seed + 1, index)} opacity={0.8} />
        );
      })}
      <Path
        d={`M14 ${48 + slope * 70}L154 ${48 - slope * 70}`}
        stroke={highlight}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

function Cylinders({ seed, highlight }: MotifProps): ReactNode {
  return times(3).map((stack) => {
    const discs = 2 + ((stack * (1 + (seed % 2)) + seed) % 3);
    const x = 2 + stack * 55;
    return (
      <G key={stack}>
        {times(discs).map((disc) => (
          <Path
            key={disc}
            d={`M${x} ${76 - disc * 19}a23 8 0 0 0 46 0v15a23 8 0 0 1 -46 0z`}
            opacity={0.5 + disc * 0.14}
          />
        ))}
        <Ellipse
          cx={x + 23}
          cy={92 - discs * 19}
          rx={23}
          ry={8}
          fill={stack === seed % 3 ? highlight : 'white'}
        />
      </G>
    );
  });
}

function Bars({ seed, highlight }: MotifProps): ReactNode {
  const count = 5 + (seed % 3);
  const pitch = 160 / count;
  return times(count).map((index) => {
    const trend = seed % 2 === 0 ? index / count : 1 - (index + 1) / count;
    const height = 20 + 55 * trend + 30 * scatter(seed, index);
    const isPicked = index === seed % count;
    return (
      <Rect
        key={index}
        x={index * pitch + 3}
        y={100 - height}
        width={pitch - 7}
        height={height}
        rx={7}
        fill={isPicked ? highlight : 'white'}
        opacity={isPicked ? 1 : 0.7}
      />
    );
  });
}

function Summit({ highlight }: MotifProps): ReactNode {
  return (
    <>
      <Path d="M-10 130L80 30L170 130Z" opacity={0.4} />
      <Path d="M80 30L107 60L93 55L82 67L71 54L53 60Z" />
      <Rect x={78.5} y={0} width={3} height={34} rx={1.5} />
      <Path d="M81.5 1H108L101 9.5L108 18H81.5Z" fill={highlight} />
    </>
  );
}

export const MOTIFS: Record<CourseArea, (props: MotifProps) => ReactNode> = {
  foundations: Cairns,
  sql: Tables,
  python: Scatterplot,
  bigdata: Cylinders,
  business: Bars,
  capstone: Summit,
};
