import { z } from 'zod';

export const CHART_KINDS = ['bar', 'line', 'scatter', 'heatmap'] as const;

/** How to draw a result table. Every string names one of its columns. */
export const chartSpecSchema = z.object({
  kind: z.enum(CHART_KINDS),
  /** Categories of a bar chart, the horizontal axis, or the columns of a heat map. */
  x: z.string(),
  /** The numbers to draw, one series each. A heat map colours by the first. */
  y: z.array(z.string()).min(1),
  /** Splits long data into one series a value. A heat map needs it, for its rows. */
  series: z.string().optional(),
});

export type ChartKind = (typeof CHART_KINDS)[number];
export type ChartSpec = z.infer<typeof chartSpecSchema>;
