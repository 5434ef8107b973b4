import { clampTime } from '@datacairn/core/progress';
import { clampActivity, CLOCK_TOLERANCE_MS, type Change } from '@datacairn/core/sync';
import type { Work } from './work';

function stampOf(change: Change): number {
  return Date.parse(change.list === 'activity' ? change.value.at : change.value.updated_at);
}

export function byStamp(a: { change: Change }, b: { change: Change }): number {
  return stampOf(a.change) - stampOf(b.change);
}

export function isFromFuture(change: Change, now: number): boolean {
  return stampOf(change) > now + CLOCK_TOLERANCE_MS;
}

/**
 * Dates to now a change that was stamped by a clock running ahead. The server would do so too, but
 * anew for each repeat of the request, and a late repeat would then beat a later edit.
 */
export function bringToPresent(change: Change, earlier: Work, now: number): Change {
  switch (change.list) {
    case 'activity':
      return { ...change, value: clampActivity(change.value, now) };
    case 'snippets': {
      const replaces = earlier.snippets[change.value.id]?.updated_at;
      const updated_at = clampTime(change.value.updated_at, now, replaces);
      return { ...change, value: { ...change.value, updated_at } };
    }
    case 'items': {
      const [step] = Object.keys(change.value.last_code);
      const replaces = step && earlier.lessons[change.value.lesson_id]?.code_updated_at[step];
      const updated_at = clampTime(change.value.updated_at, now, replaces);
      return { ...change, value: { ...change.value, updated_at } };
    }
  }
}
