import type { Locale } from '@datacairn/core/locale';
import { createContext, type ReactNode } from 'react';

import type { TextProps } from '@/components/ui/Text';

/** How the text inside a Markdown block is set. */
export interface Prose extends Pick<TextProps, 'variant' | 'typeface' | 'heading'> {
  language: Locale;
}

export const ProseContext = createContext<Prose>({ language: 'en' });

export type RenderExample = (index: number) => ReactNode;

export const ExampleContext = createContext<RenderExample | undefined>(undefined);
