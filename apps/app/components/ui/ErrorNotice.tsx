import type { ReactNode } from 'react';

import { useErrorMessage } from '@/src/hooks/use-error-message';

import { Notice } from './Notice';

/** Says why an action failed, if it did. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const describe = useErrorMessage();
  return error && <Notice tone="danger" message={describe(error)} />;
}
