import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useColours } from '@/src/theme/colours';

import type { Runner } from './use-runner';

function waitingFor({ engine, isSlow }: Runner): 'download' | 'start' | 'run' | undefined {
  if (engine.state.kind === 'downloading') return 'download';
  if (!isSlow) return undefined;
  return engine.state.kind === 'starting' ? 'start' : 'run';
}

export function NoResultYet({
  runner,
  invitation,
}: {
  runner: Runner;
  invitation: string;
}): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { state } = runner.engine;
  const wait = waitingFor(runner);
  const message = wait ? t(`workbench.waiting.${wait}`) : invitation;
  return (
    <View className="min-h-40 grow items-center justify-center gap-3 rounded-panel border border-line p-6">
      {wait ? (
        <ActivityIndicator aria-hidden color={colours.brand} />
      ) : (
        <IconDisc icon="play" tone="neutral" />
      )}
      <Text aria-live="polite" variant="small" className="max-w-sm text-center text-ink-muted">
        {message}
      </Text>
      {state.kind === 'downloading' && (
        <ProgressBar percent={state.progress * 100} label={message} className="w-full max-w-xs" />
      )}
    </View>
  );
}
