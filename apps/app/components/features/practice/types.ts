import type { CatalogueCourse } from '@datacairn/core/api';
import type { PracticePlan } from '@datacairn/core/practice';
import type { ReviewOutcome } from '@datacairn/core/sync';

/** A lesson and the course that holds it. */
export interface Place {
  course: CatalogueCourse;
  lesson: CatalogueCourse['lessons'][number];
}

export interface Practice {
  plan: PracticePlan;
  /** By lesson id. */
  places: ReadonlyMap<string, Place>;
  /** Some course could not be loaded, so its cards are left out. */
  isIncomplete: boolean;
}

export interface CardActions {
  onOutcome: (outcome: ReviewOutcome) => void;
  onNext: () => void;
}
