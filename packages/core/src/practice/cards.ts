import type { Activity, ReviewOutcome } from '../sync';
import { dueDay, recall, replay } from './memory';

export interface PracticeLesson {
  id: string;
  done: boolean;
  questionIds: readonly string[];
  labIds: readonly string[];
}

export interface Card {
  kind: 'question' | 'lab';
  id: string;
  lessonId: string;
  dueDay: number;
  recall: number;
  lastOutcome: ReviewOutcome;
}

/** The questions of finished lessons and the labs that needed help, each with its schedule. */
export function scheduleCards(
  log: readonly Activity[],
  lessons: readonly PracticeLesson[],
  today: number,
): Card[] {
  const memories = replay(log, new Map(lessons.map((lesson) => [lesson.id, lesson.questionIds])));

  function card(kind: Card['kind'], id: string, lessonId: string): Card {
    const memory = memories.get(id);
    return {
      kind,
      id,
      lessonId,
      dueDay: memory ? dueDay(memory) : today,
      recall: memory ? recall(memory, today) : 0,
      lastOutcome: memory?.outcome ?? 'right',
    };
  }

  return lessons.flatMap((lesson) => [
    ...(lesson.done ? lesson.questionIds : []).map((id) => card('question', id, lesson.id)),
    ...lesson.labIds.filter((id) => memories.has(id)).map((id) => card('lab', id, lesson.id)),
  ]);
}
