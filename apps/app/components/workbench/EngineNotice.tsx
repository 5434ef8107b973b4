import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/src/hooks/use-error-message';

import type { Runner } from './use-runner';

/** Says why nothing can run, if that is so. */
export function EngineNotice({ runner }: { runner: Runner }): ReactNode {
  const { t } = useTranslation();
  const explain = useErrorMessage();
  if (runner.canRun) return null;
  const { state, retry } = runner.engine;
  const cause: ComponentProps<typeof Notice> =
    state.kind === 'failed'
      ? { title: t('workbench.engineFailed'), message: explain(state.error) }
      : { icon: 'wifi-off', message: t('workbench.needsConnection') };
  return (
    <Notice tone="warning" {...cause}>
      <Button
        size="small"
        variant="secondary"
        className="mt-1 self-start"
        label={t('common.retry')}
        onPress={retry}
      />
    </Notice>
  );
}
