import { verdictError, verdictSentences, type Verdict } from '@datacairn/core/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span } from 'react-native';

import { PlainText } from '@/components/results/PlainText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { useDirection } from '@/src/i18n/use-locale';
import { fonts } from '@/src/theme/fonts';
import type { Tone } from '@/src/theme/tones';

import type { RunReport } from './use-runner';

const TONES: Partial<Record<Verdict['kind'], Tone>> = {
  correct: 'brand',
  stopped: 'neutral',
  timeout: 'warning',
  out_of_memory: 'warning',
  too_many_rows: 'warning',
  too_large: 'warning',
  no_result: 'warning',
  refused: 'warning',
  crashed: 'warning',
};

/** Unicode's isolates keep code left to right inside Arabic, and show where it starts and ends. */
function isolate(code: string): string {
  return `\u2066${code}\u2069`;
}

function Sentence({ text, isMain }: { text: string; isMain: boolean }): ReactNode {
  const isMirrored = useDirection() === 'rtl';
  return (
    <Text variant="small" typeface={isMain ? 'bold' : 'regular'}>
      {text.split(/\u2066([^\u2069]*)\u2069/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Span
            key={index}
            className="rounded bg-card web:box-decoration-clone web:px-1"
            style={{ fontFamily: fonts.family('mono') }}
          >
            {isMirrored ? isolate(part) : part}
          </Span>
        ),
      )}
    </Text>
  );
}

interface VerdictNoticeProps extends Pick<RunReport, 'language' | 'help'> {
  verdict: Verdict;
  children?: ReactNode;
}

export function VerdictNotice({
  verdict,
  language,
  help,
  children,
}: VerdictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isCorrect = verdict.kind === 'correct';
  const advice = help ? [{ key: help.key, params: { name: isolate(help.params.name ?? '') } }] : [];
  const sentences = [...verdictSentences(verdict, language, isolate), ...advice].map(
    ({ key, params }) => t(key, { ...params }),
  );
  const error = verdictError(verdict);
  // A notice speaks its own title.
  useAnnouncement(isCorrect ? undefined : sentences.join(' '));

  return (
    <Notice
      testID="verdict"
      tone={TONES[verdict.kind] ?? 'danger'}
      title={isCorrect ? sentences[0] : undefined}
    >
      {!isCorrect &&
        sentences.map((text, index) => <Sentence key={index} text={text} isMain={index === 0} />)}
      {error && <PlainText text={error.text} maxHeight={220} className="mt-2" />}
      {children}
    </Notice>
  );
}
