import type { Certificate } from '@datacairn/core/api';
import type { Shape, TextFont, TextLine } from '@datacairn/core/certificate';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';
import type { Typeface } from '@/src/theme/font-files';

import { useCertificateLayout } from '../use-certificate-layout';

const TYPEFACES: Record<TextFont, Typeface> = {
  regular: 'regular',
  bold: 'bold',
  mono: 'monoBold',
};
const LINE_HEIGHT = 2;
/** How far below its line's top a text's baseline lies, in ems. */
const BASELINE = 1.36;

function draw(shapes: Shape[]): ReactNode {
  return shapes.map((shape, index) => <Path key={index} {...shape} />);
}

// Not SVG text, which on phones neither joins nor orders Arabic letters.
function Line({ line, scale }: { line: TextLine; scale: number }): ReactNode {
  const { x, y, align, maxWidth, size, direction } = line;
  const box = {
    left: (align === 'left' ? x : x - maxWidth) * scale,
    top: (y - size * BASELINE) * scale,
    width: maxWidth * scale,
  };
  return (
    <View className={align === 'left' ? 'absolute items-start' : 'absolute items-end'} style={box}>
      <Text
        dir={direction}
        typeface={TYPEFACES[line.font]}
        allowFontScaling={false}
        className="web:whitespace-pre"
        style={{
          color: line.colour,
          fontSize: size * scale,
          lineHeight: size * scale * LINE_HEIGHT,
          letterSpacing: line.tracking * scale,
          writingDirection: direction,
        }}
      >
        {line.text}
      </Text>
    </View>
  );
}

export function CertificateArtwork({ certificate }: { certificate: Certificate }): ReactNode {
  const id = useId();
  const { width, height, paper, card, scenery, shapes, texts } = useCertificateLayout(certificate);
  const [scale, setScale] = useState(0);
  const { d, from, to, ...ends } = card;

  return (
    <LeftToRight
      aria-hidden
      className="w-full overflow-hidden rounded-input border border-line"
      style={{ aspectRatio: width / height, backgroundColor: paper }}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / width)}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <LinearGradient id={`${id}wash`} gradientUnits="userSpaceOnUse" {...ends}>
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
          <ClipPath id={`${id}card`}>
            <Path d={d} />
          </ClipPath>
        </Defs>
        <Path d={d} fill={`url(#${id}wash)`} />
        <G clipPath={`url(#${id}card)`}>{draw(scenery)}</G>
        {draw(shapes)}
      </Svg>
      {scale > 0 && texts.map((line, index) => <Line key={index} line={line} scale={scale} />)}
    </LeftToRight>
  );
}
