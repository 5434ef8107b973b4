import { htmlEscape } from 'escape-goat';
import type { CertificateLayout, Shape, TextFont, TextLine } from './types';

const SANS = "'Be Vietnam Pro','Noto Sans','Noto Sans Arabic',sans-serif";
const FONTS: Record<TextFont, { family: string; weight: number }> = {
  regular: { family: SANS, weight: 400 },
  bold: { family: SANS, weight: 700 },
  mono: { family: "'JetBrains Mono',monospace", weight: 700 },
};

function element(
  name: string,
  attributes: Record<string, string | number | undefined>,
  content = '',
): string {
  const pairs = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : htmlEscape` ${key}="${value}"`,
  );
  return `<${name}${pairs.join('')}>${content}</${name}>`;
}

function drawShape({ strokeWidth, ...shape }: Shape): string {
  return element('path', { ...shape, 'stroke-width': strokeWidth });
}

/** SVG's `text-anchor`, which counts from the side on which the line's own direction starts. */
export function textAnchor({ align, direction }: TextLine): 'start' | 'end' {
  return (align === 'left') === (direction === 'ltr') ? 'start' : 'end';
}

function drawText(line: TextLine): string {
  const attributes = {
    x: line.x,
    y: line.y,
    fill: line.colour,
    direction: line.direction,
    'text-anchor': textAnchor(line),
    'font-family': FONTS[line.font].family,
    'font-weight': FONTS[line.font].weight,
    'font-size': line.size,
    'letter-spacing': line.tracking,
  };
  return element('text', attributes, htmlEscape(line.text));
}

/**
 * A one-page document for expo-print. `fontFaces` is CSS that supplies the families named above;
 * the device's own fonts stand in for any that it leaves out.
 */
export function certificateHtml(layout: CertificateLayout, fontFaces = ''): string {
  const { width, height, paper } = layout;
  const { d, from, to, ...ends } = layout.card;
  const stops = [from, to].map((colour, offset) =>
    element('stop', { offset, 'stop-color': colour }),
  );
  const artwork = [
    element(
      'linearGradient',
      { id: 'wash', gradientUnits: 'userSpaceOnUse', ...ends },
      stops.join(''),
    ),
    element('clipPath', { id: 'card' }, element('path', { d })),
    element('rect', { width, height, fill: paper }),
    element('path', { d, fill: 'url(#wash)' }),
    element('g', { 'clip-path': 'url(#card)' }, layout.scenery.map(drawShape).join('')),
    ...layout.shapes.map(drawShape),
    ...layout.texts.map(drawText),
  ];
  return [
    '<!doctype html><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    // Just short of the page, so that rounding cannot spill onto a second one.
    `<style>${fontFaces}@page{size:A4 landscape;margin:0}body{margin:0}svg{display:block;width:99.6%;margin:auto}</style>`,
    element('svg', { viewBox: `0 0 ${width} ${height}` }, artwork.join('')),
  ].join('');
}
