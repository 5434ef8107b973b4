import type { Step } from './steps';

/** Where the learner is in a lesson, and how to go elsewhere in it. */
export interface StepPosition {
  steps: Step[];
  current: Step;
  onOpen: (step: Step) => void;
}
