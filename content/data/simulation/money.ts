import type { Centimes } from './world';

export const francs = (amount: number): Centimes => Math.round(amount * 100);

export const roundTo = (step: Centimes, amount: number): Centimes =>
  Math.round(amount / step) * step;
