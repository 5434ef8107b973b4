import { useState, type ReactNode } from 'react';

import { FRESH_ATTEMPT } from './attempt';
import { LabLayout } from './components/LabLayout';
import { LabCodeContext } from './hooks/use-lab-code';
import type { LabProps } from './types';

function UnsavedCode({ starter, children }: { starter: string; children: ReactNode }): ReactNode {
  const [code, setCode] = useState(starter);
  return <LabCodeContext value={{ code, setCode }}>{children}</LabCodeContext>;
}

/** A lab done afresh from its starter code, keeping nothing. Give each lab its own `key`. */
export function LabWorkspace(props: LabProps): ReactNode {
  const [attempt, setAttempt] = useState(FRESH_ATTEMPT);
  return (
    <UnsavedCode starter={props.lab.starter_code}>
      <LabLayout {...props} {...{ attempt, setAttempt }} passedBefore={false} />
    </UnsavedCode>
  );
}
