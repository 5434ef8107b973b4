import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import {
  AXIS_LABEL_DROP,
  LABEL_GAP,
  shortNumber,
  widestText,
  type Label,
  type Size,
} from './scene';

/** The plot area of a chart whose values run upwards, with that axis laid out. */
export interface Frame {
  left: number;
  right: number;
  /** Where the labels of the x axis go. */
  xLabelY: number;
  y: (value: number) => number;
  gridPath: string;
  labels: Label[];
}

const TOP = 16;
const BOTTOM = 44;
const TICK_SPACING = 48;

export function valueFrame(domain: number[], xName: string, { width, height }: Size): Frame {
  const tickCount = Math.max(2, (height - TOP - BOTTOM) / TICK_SPACING);
  const y = scaleLinear(domain, [height - BOTTOM, TOP]).nice(tickCount);
  const largest = max(y.domain(), Math.abs);
  const ticks = y.ticks(tickCount).map((tick) => ({
    y: y(tick),
    text: shortNumber(tick, largest, 8),
  }));
  const left = widestText(ticks.map(({ text }) => text)) + LABEL_GAP;
  const right = width - LABEL_GAP;
  return {
    left,
    right,
    xLabelY: height - BOTTOM + AXIS_LABEL_DROP,
    y,
    gridPath: ticks.map((tick) => `M${left},${tick.y}H${width}`).join(''),
    labels: [
      ...ticks.map((tick): Label => ({ ...tick, x: left - LABEL_GAP, anchor: 'end' })),
      { x: (left + right) / 2, y: height - 8, text: xName, anchor: 'middle', strong: true },
    ],
  };
}
