import { CERTIFICATE_CODE_ALPHABET, CERTIFICATE_CODE_LENGTH } from '@datacairn/core/certificate';
import { scoreExam } from '@datacairn/core/exam';
import type { Database, Executor } from '../db/database';
import { insertCertificate } from '../repositories/certificates.repository';
import {
  listOverdueAttempts,
  updateAttempt,
  type AttemptRow,
} from '../repositories/exams.repository';
import type { ProfileRow } from '../repositories/profiles.repository';
import { withLearnerLock } from './learner-lock';
import { randomCode } from './secrets';

/** Scores an open attempt and, for a pass, issues its certificate. Needs the learner's lock. */
export async function closeAttempt(
  tx: Executor,
  profile: ProfileRow,
  { id, course_id, questions, answers, pass_mark }: AttemptRow,
  at: Date,
): Promise<AttemptRow> {
  const result = scoreExam(questions, answers, pass_mark);
  if (result.passed) {
    await insertCertificate(tx, {
      user_id: profile.id,
      course_id,
      code: randomCode(CERTIFICATE_CODE_ALPHABET, CERTIFICATE_CODE_LENGTH),
      issued_name: profile.display_name ?? '',
      issued_at: at,
    });
  }
  return updateAttempt(tx, id, { ...result, answers, submitted_at: at });
}

/** Scores the learner's abandoned attempts, each as of its own deadline. */
export async function closeOverdueAttempts(db: Database, userId: string, now: Date): Promise<void> {
  if ((await listOverdueAttempts(db, userId, now)).length === 0) return;
  await withLearnerLock(db, userId, async (tx, profile) => {
    for (const attempt of await listOverdueAttempts(tx, userId, now)) {
      await closeAttempt(tx, profile, attempt, attempt.ends_at);
    }
  });
}
