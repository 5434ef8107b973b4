import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenInPlayground } from '@/components/features/playground/OpenInPlayground';
import { CodeBlock } from '@/components/markdown/CodeBlock';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

import { nextHelp } from '../attempt';
import type { LabSession } from '../hooks/use-lab';
import { useLabCode } from '../hooks/use-lab-code';
import { Prose } from './Prose';

interface HelpProps {
  session: LabSession;
}

function HelpButton(props: ButtonProps): ReactNode {
  return <Button size="small" variant="secondary" className="self-start" {...props} />;
}

function Solution({ session }: HelpProps): ReactNode {
  const { t } = useTranslation();
  const { solution, language } = session.lab;
  const { setCode } = useLabCode();

  function copy(): void {
    setCode(solution);
    session.show('code');
  }

  return (
    <View className="gap-3" onLayout={session.onNewestHelpLayout}>
      <Text variant="eyebrow" heading={3} className="text-ink-muted">
        {t('lab.solution')}
      </Text>
      <CodeBlock code={solution} language={language} />
      {!session.isPassed && <HelpButton icon="copy" label={t('lab.useSolution')} onPress={copy} />}
    </View>
  );
}

function PlaygroundLink({ session: { lab, dataset } }: HelpProps): ReactNode {
  const { code } = useLabCode();
  return (
    <OpenInPlayground language={lab.language} dataset={dataset} code={code} chart={lab.chart} />
  );
}

/** The next step for someone who is stuck. */
export function NextHelp({ session }: HelpProps): ReactNode {
  const { t } = useTranslation();
  const { attempt, lab } = session;
  const next = nextHelp(attempt, lab.hints.length);

  if (next.kind === 'none') return null;
  if (next.kind === 'more-checks') {
    return (
      <Text variant="small" className="text-ink-muted">
        {t('lab.solutionAfter', { count: next.count })}
      </Text>
    );
  }
  const isHint = next.kind === 'hint';
  const hintLabel = attempt.hintsOpen === 0 ? t('lab.showHint') : t('lab.showNextHint');
  return (
    <HelpButton
      icon={isHint ? 'help-circle' : 'unlock'}
      label={isHint ? hintLabel : t('lab.showSolution')}
      onPress={() => {
        const opened = isHint ? { hintsOpen: attempt.hintsOpen + 1 } : { solutionOpen: true };
        session.setAttempt({ ...attempt, ...opened });
        session.showHelp();
      }}
    />
  );
}

export function LabHelp({ session }: HelpProps): ReactNode {
  const { t } = useTranslation();
  const { attempt, lab, isPassed } = session;
  // Looking at the solution after passing is not needing it, so the attempt doesn't record it.
  const [isComparing, setIsComparing] = useState(false);
  const showsSolution = attempt.solutionOpen || isComparing;

  function compare(): void {
    setIsComparing(true);
    session.showHelp();
  }

  // No view around them, so that each reports its place within the task.
  return (
    <>
      {lab.hints.slice(0, attempt.hintsOpen).map((hint, index) => (
        <Notice
          key={index}
          role="note"
          onLayout={
            index + 1 === attempt.hintsOpen && !showsSolution
              ? session.onNewestHelpLayout
              : undefined
          }
          icon="help-circle"
          title={t('lab.hint', { number: index + 1, total: lab.hints.length })}
        >
          <Prose text={hint} variant="small" />
        </Notice>
      ))}
      {showsSolution && <Solution session={session} />}
      {isPassed ? (
        <View className="flex-row flex-wrap gap-2">
          {!showsSolution && <HelpButton icon="eye" label={t('lab.compare')} onPress={compare} />}
          <PlaygroundLink session={session} />
        </View>
      ) : (
        <NextHelp session={session} />
      )}
    </>
  );
}
