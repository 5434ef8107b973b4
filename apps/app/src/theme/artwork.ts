import type { CourseArea } from '@datacairn/core/content';

export const COVER_COLOURS: Record<
  CourseArea,
  { sky: string; deep: string; ground: string; highlight: string }
> = {
  foundations: { sky: '#10B981', deep: '#065F46', ground: '#022C22', highlight: '#FDE68A' },
  sql: { sky: '#0EA5E9', deep: '#075985', ground: '#082F49', highlight: '#FDE68A' },
  python: { sky: '#8B5CF6', deep: '#5B21B6', ground: '#2E1065', highlight: '#FDE68A' },
  bigdata: { sky: '#14B8A6', deep: '#155E75', ground: '#042F2E', highlight: '#D9F99D' },
  business: { sky: '#F59E0B', deep: '#B45309', ground: '#451A03', highlight: '#78350F' },
  capstone: { sky: '#F43F5E', deep: '#9F1239', ground: '#4C0519', highlight: '#FDE68A' },
};

/** Ridges run from far to near. */
export const LANDSCAPE_COLOURS = {
  light: {
    sky: '#D1FAE5',
    horizon: '#F0FDF4',
    sun: '#FCD34D',
    snow: '#FFFFFF',
    peak: '#34D399',
    ridges: ['#A7F3D0', '#059669', '#065F46'],
  },
  dark: {
    sky: '#09090B',
    horizon: '#022C22',
    sun: '#FDE68A',
    snow: '#A7F3D0',
    peak: '#047857',
    ridges: ['#064E3B', '#065F46', '#022C22'],
  },
} as const;
