import { textScale } from '@/components/results/grid/text-scale';

export function isTextLarge(): boolean {
  return textScale() >= 1.4;
}
