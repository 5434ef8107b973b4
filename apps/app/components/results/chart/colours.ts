import { useScheme, type Scheme } from '@/src/theme/colours';

/** Each has a contrast of at least 3 with the card behind it. */
const SERIES_COLOURS: Record<Scheme, string[]> = {
  light: ['#059669', '#7C3AED', '#D97706', '#0284C7', '#E11D48', '#52525B', '#4D7C0F', '#C026D3'],
  dark: ['#34D399', '#A78BFA', '#FBBF24', '#38BDF8', '#FB7185', '#A1A1AA', '#A3E635', '#E879F9'],
};

export const BELOW_ZERO = '#E11D48';

const DASHES = [undefined, '8 5', '2 5', '12 5 2 5'];

export interface SeriesLook {
  colour?: string;
  dash?: string;
}

export function useSeriesLook(): (series: number) => SeriesLook {
  const colours = SERIES_COLOURS[useScheme()];
  return (series) => ({
    colour: colours[series % colours.length],
    dash: DASHES[series % DASHES.length],
  });
}

/** Never so strong that ink on it loses its contrast, in either theme. */
export function heatFill(heat: number): { fill: string; fillOpacity: number } {
  return { fill: heat < 0 ? BELOW_ZERO : '#059669', fillOpacity: 0.08 + 0.72 * Math.abs(heat) };
}
