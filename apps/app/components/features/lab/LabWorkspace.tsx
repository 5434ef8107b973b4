import { useState, type ReactNode } from 'react';

import { FRESH_ATTEMPT } from './attempt';
import { LabLayout } from './components/LabLayout';
import type { LabProps } from './types';

/** A lab done afresh from its starter code, keeping nothing. Give each lab its own `key`. */
export function LabWorkspace(props: LabProps): ReactNode {
  const [code, setCode] = useState(props.lab.starter_code);
  const [attempt, setAttempt] = useState(FRESH_ATTEMPT);
  return <LabLayout {...props} {...{ code, setCode, attempt, setAttempt }} passedBefore={false} />;
}
