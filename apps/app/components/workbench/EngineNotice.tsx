import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import type { Runner } from './use-runner';

/** Says why nothing can run, if that is so. */
export function EngineNotice({ runner }: { runner: Runner }): ReactNode {
  const { t } = useTranslation();
  if (runner.canRun) return null;
  const isOffline = runner.engine.state.kind === 'needs-connection';
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'wifi-off' : undefined}
      message={isOffline ? t('workbench.needsConnection') : t('workbench.engineFailed')}
    >
      <Button
        size="small"
        variant="secondary"
        className="mt-1 self-start"
        label={t('common.retry')}
        onPress={runner.engine.retry}
      />
    </Notice>
  );
}
