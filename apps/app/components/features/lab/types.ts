import type { DatasetVersion } from '@datacairn/core/api';
import type { Lab } from '@datacairn/core/content';
import type { Help } from '@datacairn/core/sync';

import type { Attempt } from './attempt';

export interface LabProps {
  lab: Lab;
  dataset: DatasetVersion;
  /** Called once a visit, on the first correct Check. */
  onPassed: (help: Help) => void;
  onContinue: () => void;
}

/** A lab with the learner's work on it, which a lesson keeps and a review does not. */
export interface LabWork extends LabProps {
  attempt: Attempt;
  setAttempt: (attempt: Attempt) => void;
  passedBefore: boolean;
}
