import { Highlight, type PrismTheme } from 'prism-react-renderer';
import type { ReactNode } from 'react';
import { Text as Span, ScrollView } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';
import { FIXED_COLOURS } from '@/src/theme/colours';

const THEME: PrismTheme = {
  plain: {},
  styles: [
    { types: ['keyword', 'boolean', 'atrule'], style: { color: FIXED_COLOURS['syntax-keyword'] } },
    { types: ['string', 'triple-quoted-string'], style: { color: FIXED_COLOURS['syntax-string'] } },
    { types: ['number'], style: { color: FIXED_COLOURS['syntax-number'] } },
    { types: ['function', 'builtin'], style: { color: FIXED_COLOURS['syntax-function'] } },
    { types: ['comment'], style: { color: FIXED_COLOURS['syntax-comment'] } },
  ],
};

/** Code to read. Lines scroll rather than wrap, since Python's indentation has meaning. */
export function CodeBlock({ code, language }: { code: string; language: string }): ReactNode {
  return (
    <LeftToRight className="overflow-hidden rounded-panel border border-editor-raised bg-editor">
      <ScrollView
        horizontal
        tabIndex={0}
        className="web:-outline-offset-2"
        contentContainerClassName="p-4"
      >
        <Highlight code={code.trimEnd()} language={language} theme={THEME}>
          {({ tokens, getTokenProps }) => (
            <Text selectable variant="code" className="text-editor-text web:whitespace-pre">
              {tokens.map((line, row) => (
                <Span key={row}>
                  {row > 0 && '\n'}
                  {line
                    .filter((token) => !token.empty)
                    .map((token, index) => (
                      <Span key={index} style={{ color: getTokenProps({ token }).style?.color }}>
                        {token.content}
                      </Span>
                    ))}
                </Span>
              ))}
            </Text>
          )}
        </Highlight>
      </ScrollView>
    </LeftToRight>
  );
}
