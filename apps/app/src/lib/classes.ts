import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['option', 'panel', 'input', 'cover', 'card', 'dialog', 'group'] },
  },
});

/** Joins class names; of two that set the same thing, the later wins. */
export function classes(...values: ClassValue[]): string {
  return merge(clsx(values));
}
