import { useSyncExternalStore } from 'react';

const SMALLEST_KEYBOARD = 150;

const tallestByWidth = new Map<number, number>();

/** Browsers do not report an on-screen keyboard; it shows only as a shorter viewport. */
function isKeyboardOpen(): boolean {
  if (!visualViewport || navigator.maxTouchPoints === 0) return false;
  const height = visualViewport.height * visualViewport.scale;
  const tallest = Math.max(height, tallestByWidth.get(outerWidth) ?? 0);
  tallestByWidth.set(outerWidth, tallest);
  const isTyping = document.activeElement?.matches('input, textarea, [contenteditable]') ?? false;
  return isTyping && tallest - height > SMALLEST_KEYBOARD;
}

let isOpen = isKeyboardOpen();

visualViewport?.addEventListener('resize', function fitPageAboveKeyboard(): void {
  isOpen = isKeyboardOpen();
  // Safari lays its keyboard over the page, which would cover the pinned buttons.
  document.body.style.height = isOpen ? `${this.height * this.scale}px` : '';
  if (isOpen) scrollTo(0, 0);
});

function subscribe(onChange: () => void): () => void {
  visualViewport?.addEventListener('resize', onChange);
  return () => visualViewport?.removeEventListener('resize', onChange);
}

export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => isOpen);
}
