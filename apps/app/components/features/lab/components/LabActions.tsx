import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinnedBar } from '@/components/layout/PinnedBar';
import { Button } from '@/components/ui/Button';
import { RunButton } from '@/components/workbench/RunButton';
import { Shortcuts } from '@/components/workbench/Shortcuts';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { classes } from '@/src/lib/classes';

import type { LabSession } from '../hooks/use-lab';
import { useLabCode } from '../hooks/use-lab-code';
import { isTextLarge } from '../large-text';

interface LabActionsProps {
  session: LabSession;
  /** Shares the buttons' row. */
  children?: ReactNode;
}

export function LabActions({ session, children }: LabActionsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { runner, isPassed } = session;
  const { code } = useLabCode();
  // Beside a third button or large text, a phone has no width left for icons.
  const withIcons = isWide || (!isPassed && !isTextLarge());
  const width = isWide
    ? 'min-w-36'
    : classes('px-[12px]', children ? 'min-w-24' : 'min-w-[28%] grow');

  return (
    <PinnedBar className="gap-[8px] py-[8px] lg:gap-3 lg:py-3">
      {isWide && !isTextLarge() && <Shortcuts withCheck />}
      {children && <View className="grow">{children}</View>}
      <RunButton
        runner={runner}
        variant="secondary"
        withIcon={withIcons}
        className={width}
        onRun={() => session.run(code)}
      />
      <Button
        size="small"
        variant={isPassed ? 'secondary' : 'primary'}
        icon={withIcons ? 'check' : undefined}
        label={t('lab.check')}
        disabled={!runner.canRun}
        className={width}
        onPress={() => session.check(code)}
      />
      {isPassed && (
        <Button
          size="small"
          trailingIcon={withIcons ? 'arrow-right' : undefined}
          label={t('common.continue')}
          className={width}
          onPress={session.onContinue}
        />
      )}
    </PinnedBar>
  );
}
