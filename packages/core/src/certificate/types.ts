import type { Direction } from '../locale';

/** The props of an SVG path. */
export interface Shape {
  d: string;
  /** A colour, or 'none' for a line. */
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export type TextFont = 'regular' | 'bold' | 'mono';

export interface TextLine {
  text: string;
  /** Where the line's `align` edge stands, whatever its direction. */
  x: number;
  align: 'left' | 'right';
  /** The baseline. */
  y: number;
  direction: Direction;
  font: TextFont;
  size: number;
  tracking: number;
  colour: string;
  /** `size` is estimated to fit this. A renderer that can measure text may hold it exactly. */
  maxWidth: number;
}

/** In points, on A4 landscape. Draw in this order: paper, card, scenery, shapes, texts. */
export interface CertificateLayout {
  width: number;
  height: number;
  paper: string;
  /** A path filled with a gradient whose ends are given in the page's own coordinates. */
  card: { d: string; x1: number; y1: number; x2: number; y2: number; from: string; to: string };
  /** Clipped to the card. */
  scenery: Shape[];
  shapes: Shape[];
  texts: TextLine[];
}
