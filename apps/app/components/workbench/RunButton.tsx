import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import type { Runner } from './use-runner';

interface RunButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  runner: Runner;
  onRun: () => void;
  withIcon?: boolean;
}

/** Run, which turns into Stop. It is one button, so that it keeps the keyboard's focus. */
export function RunButton({
  runner,
  onRun,
  variant,
  withIcon = true,
  className,
}: RunButtonProps): ReactNode {
  const { t } = useTranslation();
  const { icon, ...action }: ButtonProps = runner.isSlow
    ? { label: t('workbench.stop'), icon: 'square', variant: 'danger', onPress: runner.stop }
    : {
        label: t('workbench.run'),
        icon: 'play',
        variant,
        onPress: onRun,
        disabled: !runner.canRun,
      };
  return (
    <Button size="small" icon={withIcon ? icon : undefined} className={className} {...action} />
  );
}
