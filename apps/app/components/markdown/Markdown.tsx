import { directionOf, languageOf, localise, type LocalisedText } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';

import { Directed } from '@/components/ui/Directed';
import { useLocale } from '@/src/i18n/use-locale';

import { ExampleContext, ProseContext, type Prose, type RenderExample } from './prose';
import { RULES } from './rules';

// Quotes curl, but -- must not become a dash, nor (c) a sign.
const PARSER = MarkdownIt({ typographer: true }).disable('replacements');

interface MarkdownProps extends Pick<Prose, 'variant' | 'typeface'> {
  /** Course text, or a string that is already in the interface's language. */
  text: LocalisedText | string;
  renderExample?: RenderExample;
}

export function Markdown({
  text,
  variant = 'body',
  typeface,
  renderExample,
}: MarkdownProps): ReactNode {
  const locale = useLocale();
  const [source, language] =
    typeof text === 'string' ? [text, locale] : [localise(text, locale), languageOf(text, locale)];
  return (
    <Directed direction={directionOf(language)}>
      <ProseContext value={{ language, variant, typeface }}>
        <ExampleContext value={renderExample}>
          <MarkdownDisplay markdownit={PARSER} rules={RULES}>
            {source}
          </MarkdownDisplay>
        </ExampleContext>
      </ProseContext>
    </Directed>
  );
}
