import { least } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { ChartCanvas } from './ChartCanvas';
import { ChartNote } from './Legend';
import type { Reading, Scene } from './scene';

const RING = 12;
const TIP_HEIGHT = 46;

function Tip({ reading, width }: { reading: Reading; width: number }): ReactNode {
  const { x, y, series, point } = reading;
  const side = x > width / 2 ? { right: width - x + RING } : { left: x + RING };
  return (
    <>
      <View
        className="absolute rounded-full border-2 border-ink"
        style={{ left: x - RING / 2, top: y - RING / 2, width: RING, height: RING }}
      />
      <View
        className="absolute rounded-option border border-outline bg-card px-3 py-1.5"
        style={{ ...side, top: Math.max(0, y - TIP_HEIGHT) }}
      >
        <Text variant="caption" language="en">
          {point.label}
        </Text>
        <ChartNote>{`${series}: ${point.value}`}</ChartNote>
      </View>
    </>
  );
}

/** A scene that tells the exact value nearest to the pointer or finger. */
export function Plot({ scene, width }: { scene: Scene; width: number }): ReactNode {
  const [spot, setSpot] = useState<[number, number]>();
  const reading = spot && least(scene.readings, ({ x, y }) => Math.hypot(x - spot[0], y - spot[1]));
  return (
    <View
      onPointerMove={({ nativeEvent }) => setSpot([nativeEvent.offsetX, nativeEvent.offsetY])}
      onPointerLeave={({ nativeEvent }) => {
        if (nativeEvent.pointerType === 'mouse') setSpot(undefined);
      }}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        setSpot([nativeEvent.locationX, nativeEvent.locationY])
      }
    >
      <View aria-hidden className="pointer-events-none">
        <ChartCanvas scene={scene} width={width} />
        {reading && <Tip reading={reading} width={width} />}
      </View>
    </View>
  );
}
