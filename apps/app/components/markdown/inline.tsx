import { use, type ReactNode } from 'react';
import { Platform, Text as Span } from 'react-native';

import { Text } from '@/components/ui/Text';
import { fonts } from '@/src/theme/fonts';

import { ProseContext } from './prose';

export function TextRun({ children }: { children: ReactNode }): ReactNode {
  const prose = use(ProseContext);
  return (
    <Text {...prose} className={prose.variant === 'body' ? 'leading-[1.625rem]' : undefined}>
      {children}
    </Text>
  );
}

export function Strong({ children }: { children: ReactNode }): ReactNode {
  return (
    <Span style={{ fontFamily: fonts.family('bold', use(ProseContext).language) }}>{children}</Span>
  );
}

export function InlineCode({ code }: { code: string }): ReactNode {
  return (
    <Span
      dir="ltr"
      className="rounded bg-brand-tint text-brand web:box-decoration-clone web:px-1 web:py-px web:text-[0.875em]"
      style={{ fontFamily: fonts.family('mono') }}
    >
      {/* Phones ignore `dir`, so isolate marks keep code in order inside Arabic. */}
      {Platform.OS === 'web' ? code : `\u2066${code}\u2069`}
    </Span>
  );
}
