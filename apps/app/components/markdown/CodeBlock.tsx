import { Highlight, Prism, type PrismTheme, type Token } from 'prism-react-renderer';
import type { ReactNode } from 'react';
import { Platform, Text as Span } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';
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

// Prism also takes // and # for comments, but in DuckDB // divides.
Prism.languages.sql = Prism.languages.extend('sql', { comment: /\/\*[\s\S]*?\*\/|--.*/ });

const CHARACTER_EMS = 0.6;
const BOX_DRAWING = /[\u2500-\u257F]/;

/** A line that wraps goes on further in than it began, so that its indentation still reads right. */
function hangingIndent(line: Token[]): object | undefined {
  const indent = line
    .map((token) => token.content)
    .join('')
    .search(/\S|$/);
  const hang = `${(indent + 2) * CHARACTER_EMS}em`;
  return Platform.select({ web: { paddingStart: hang, textIndent: `-${hang}` } });
}

/** Code to read. It wraps, since a question's answer may hinge on the end of a line. */
export function CodeBlock({ code, language }: { code: string; language: string }): ReactNode {
  // The strokes of a diagram join only when its lines are set close.
  const leading = BOX_DRAWING.test(code)
    ? 'leading-[1.0625rem]'
    : 'leading-5 md:leading-[1.375rem]';
  return (
    <LeftToRight className="rounded-panel border border-editor-raised bg-editor p-3 md:p-4">
      <Highlight code={code.trimEnd()} language={language} theme={THEME}>
        {({ tokens, getTokenProps }) => (
          <>
            {tokens.map((line, row) => (
              <Text
                key={row}
                selectable
                variant="code"
                className={classes('text-xs text-editor-text md:text-[0.8125rem]', leading)}
                style={hangingIndent(line)}
              >
                {line.map((token, index) => (
                  <Span key={index} style={{ color: getTokenProps({ token }).style?.color }}>
                    {token.empty ? ' ' : token.content}
                  </Span>
                ))}
              </Text>
            ))}
          </>
        )}
      </Highlight>
    </LeftToRight>
  );
}
