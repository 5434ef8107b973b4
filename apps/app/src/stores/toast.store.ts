import { create } from 'zustand';

import type { Tone } from '@/src/theme/tones';

interface Toast {
  message: string;
  tone: Tone;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'brand'): void {
  useToast.setState({ toast: { message, tone } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
