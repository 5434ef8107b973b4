import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

import { usePlanSummary } from '../hooks/use-plan-summary';
import { ManageButton } from './ManageButton';
import { RestoreButton } from './RestoreButton';

/** The Paywall after a failed renewal, when subscribing again would be charged twice. */
export function Overdue(): ReactNode {
  return (
    <>
      <Notice tone="warning" message={usePlanSummary()} />
      <ManageButton />
      <RestoreButton />
    </>
  );
}
