import { applyProgressItem, type LessonProgress } from '@datacairn/core/progress';
import {
  applySnippet,
  clampActivity,
  pushRequestSchema,
  readPush,
  type Activity,
  type PullReply,
  type PushReply,
  type PushRequest,
  type Snippet,
} from '@datacairn/core/sync';
import { LESSONS, START } from './course';

/** The server's half of the protocol on the same core rules, without PostgreSQL. */
export class MemoryServer {
  now = START;
  readonly work = {
    lessons: {} as Record<string, LessonProgress>,
    activity: {} as Record<string, Activity>,
    snippets: {} as Record<string, Snippet>,
  };
  /** The id of each row written, in order. A cursor is a position in it. */
  private readonly writes: string[] = [];

  constructor(private readonly pageSize = 8) {}

  push(request: PushRequest): PushReply {
    const { items, activity, snippets, rejected } = readPush(pushRequestSchema.parse(request));
    const { work, now } = this;
    const first = this.writes.length;
    for (const { index, value } of items) {
      const id = value.lesson_id;
      const labNumbers = LESSONS.find((lesson) => lesson.id === id)?.labs.map((lab) => lab.number);
      if (labNumbers) {
        work.lessons[id] = applyProgressItem(work.lessons[id], value, { labNumbers, now });
        this.writes.push(id);
      } else {
        rejected.push({ list: 'items', index, code: 'unknown_lesson', message: '' });
      }
    }
    for (const { value } of activity) work.activity[value.id] ??= clampActivity(value, now);
    for (const { value } of snippets) {
      work.snippets[value.id] = applySnippet(work.snippets[value.id], value, now);
    }
    this.writes.push(...[...activity, ...snippets].map(({ value }) => value.id));
    return { ...this.rows(this.writes.slice(first)), rejected };
  }

  pull(since = '0'): PullReply {
    const end = Math.min(Number(since) + this.pageSize, this.writes.length);
    const rows = this.rows(this.writes.slice(Number(since), end));
    return { ...rows, cursor: String(end), more: end < this.writes.length };
  }

  private rows(ids: string[]) {
    const pick = <T>(table: Record<string, T>) =>
      [...new Set(ids)].flatMap((id) => table[id] ?? []);
    return {
      items: pick(this.work.lessons),
      activity: pick(this.work.activity),
      snippets: pick(this.work.snippets),
      server_now: new Date(this.now).toISOString(),
    };
  }
}
