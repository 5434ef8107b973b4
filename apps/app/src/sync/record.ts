import type { Edit } from './edits';
import { currentAccount } from './session';

/** Shows the edit at once, stores it on the device and sends it when it can. */
export function record(edit: Edit, sendWithinMs = 0): void {
  currentAccount()?.record(edit, sendWithinMs);
}
