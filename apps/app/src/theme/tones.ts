import type { ColourToken } from './colours';

export type Tone = 'neutral' | 'brand' | 'danger' | 'warning' | 'streak';

/** Each tone's ground and the colour that reads on it. */
export const TONES: Record<Tone, { tint: string; text: string; colour: ColourToken }> = {
  neutral: { tint: 'bg-sunken', text: 'text-ink-muted', colour: 'ink-muted' },
  brand: { tint: 'bg-brand-tint', text: 'text-brand', colour: 'brand' },
  danger: { tint: 'bg-danger-tint', text: 'text-danger', colour: 'danger' },
  warning: { tint: 'bg-warning-tint', text: 'text-warning', colour: 'warning' },
  streak: { tint: 'bg-streak-tint', text: 'text-streak', colour: 'streak' },
};
