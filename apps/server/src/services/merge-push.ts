import {
  applyProgressItem,
  type LessonProgress,
  type ProgressItem,
} from '@datacairn/core/progress';
import {
  applySnippet,
  clampActivity,
  type Activity,
  type Changes,
  type CheckedPush,
  type Rejection,
  type Snippet,
} from '@datacairn/core/sync';
import { intersection, pick } from 'es-toolkit';
import type { LessonRecord } from '../repositories/progress.repository';

/** What the database holds of the things that a push names. */
export interface Stored {
  lessons: LessonRecord[];
  activity: Activity[];
  snippets: Snippet[];
}

export interface MergedPush {
  /** The form in which each accepted entry ends up. */
  accepted: Changes;
  toSave: Changes;
  rejected: Rejection[];
}

/** A device may hold a course from before a lab was removed; the rest of its item still counts. */
function withoutUnknownLabs(item: ProgressItem, lesson: LessonRecord): ProgressItem {
  return {
    ...item,
    labs_passed: intersection(item.labs_passed, lesson.labNumbers),
    last_code: pick(item.last_code, lesson.labIds),
  };
}

function byId<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function mergePush(push: CheckedPush, stored: Stored, now: number): MergedPush {
  const rejected = [...push.rejected];

  const lessons = byId(stored.lessons);
  const items = new Map<string, LessonProgress>();
  for (const { index, value } of push.items) {
    const lesson = lessons.get(value.lesson_id);
    if (lesson) {
      const before = items.get(lesson.id) ?? lesson.progress;
      const item = withoutUnknownLabs(value, lesson);
      items.set(lesson.id, applyProgressItem(before, item, { labNumbers: lesson.labNumbers, now }));
    } else {
      rejected.push({
        list: 'items',
        index,
        code: 'unknown_lesson',
        message: `No lesson has the id ${value.lesson_id}`,
      });
    }
  }

  const activity = byId(stored.activity);
  for (const { value } of push.activity) {
    if (!activity.has(value.id)) activity.set(value.id, clampActivity(value, now));
  }

  const snippets = byId(stored.snippets);
  for (const { value } of push.snippets) {
    snippets.set(value.id, applySnippet(snippets.get(value.id), value, now));
  }

  const accepted = {
    items: [...items.values()],
    activity: [...activity.values()],
    snippets: [...snippets.values()],
  };
  const newActivity = accepted.activity.slice(stored.activity.length);
  return { accepted, toSave: { ...accepted, activity: newActivity }, rejected };
}
