import {
  readPush,
  type CheckedPush,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@datacairn/core/sync';
import { invariant } from 'es-toolkit';
import type { Clock } from '../clock';
import type { Database, Executor } from '../db/database';
import { saveChanges } from '../repositories/progress-write.repository';
import {
  findActivity,
  findLessonRecords,
  findSnippets,
  listChanges,
} from '../repositories/progress.repository';
import { withLearnerLock } from './learner-lock';
import { mergePush } from './merge-push';
import type { Learner } from './session.service';
import { withinStorageLimits } from './storage-limits';

export class ProgressService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * First with no lock and in a statement shared with other learners, since two devices rarely
   * write in the same instant. If that does not work out, alone and under the learner's lock.
   */
  async push(learner: Learner, request: PushRequest): Promise<PushReply> {
    const push = readPush(request);
    const reply =
      (await this.tryPush(this.db, learner, push).catch(() => null)) ??
      (await withLearnerLock(this.db, learner.id, (tx, profile) =>
        this.tryPush(tx, profile, push),
      ));
    invariant(reply, 'A locked revision changed');
    return reply;
  }

  async pull({ id, revision }: Learner, cursor: number): Promise<PullReply> {
    // A cursor ahead of the learner comes from before a backup was restored.
    const since = cursor > revision ? 0 : cursor;
    const { changes, cutAt = revision } =
      since === revision
        ? { changes: { items: [], activity: [], snippets: [] } }
        : await listChanges(this.db, id, since);
    return {
      ...changes,
      cursor: String(Math.min(cutAt, revision)),
      more: cutAt < revision,
      server_now: this.clock().toISOString(),
    };
  }

  /** Gives null, and stores nothing, if the learner is no longer at this revision. */
  private async tryPush(
    db: Executor,
    { id, revision }: Pick<Learner, 'id' | 'revision'>,
    push: CheckedPush,
  ): Promise<PushReply | null> {
    const lessonIds = push.items.map(({ value }) => value.lesson_id);
    const activityIds = push.activity.map(({ value }) => value.id);
    const snippetIds = push.snippets.map(({ value }) => value.id);
    const stored = {
      lessons: await findLessonRecords(db, id, lessonIds),
      activity: await findActivity(db, id, activityIds),
      snippets: await findSnippets(db, id, snippetIds),
    };
    const admitted = await withinStorageLimits(db, { id, revision }, push, stored);
    const now = this.clock();
    const { accepted, toSave, rejected } = mergePush(admitted, stored, now.getTime());
    const isSaved = await saveChanges(db, { userId: id, revision, changes: toSave });
    return isSaved ? { rejected, server_now: now.toISOString(), ...accepted } : null;
  }
}
