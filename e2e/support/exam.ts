import { runSql } from '@datacairn/server/test/database';
import { expect, type Page } from '@playwright/test';

import { coursePath, freeCourse } from './content';
import { answerQuestion, button, shown } from './screens';
import type { Learner, Site } from './site';

/** The keys never leave the server, so they are read from its database. */
async function examKeys(site: Site, userId: string) {
  const latest = 'select questions from exam_attempts where user_id = $1 order by started_at desc';
  const [attempt] = await runSql<{ questions: { id: string; correct: number[] }[] }>(
    site.databaseUrl,
    latest,
    [userId],
  );
  return attempt.questions;
}

export async function startExam(page: Page, learner: Learner, course = freeCourse) {
  await learner.finishLessons(course.lessons);
  await learner.open(page, coursePath(course));
  await button(page, 'Take the exam').click();
  await button(page, 'Start the exam').click();
  await expect(shown(page, 'Question 1 of 20')).toBeVisible();
}

/** Answers questions `from` to `to`, counted from 1, starting on the first of them. */
export async function answerExam(
  page: Page,
  site: Site,
  userId: string,
  { from = 1, to = 20, right = true },
) {
  await expect(shown(page, `Question ${from} of 20`)).toBeVisible();
  const keys = await examKeys(site, userId);
  for (let number = from; number <= to; number++) {
    await answerQuestion(page, keys[number - 1], right);
    if (number < keys.length) await button(page, 'Next').click();
  }
}

export async function submitExam(page: Page) {
  await button(page, 'Finish exam').click();
  await button(page, 'Submit').click();
}

export async function earnCertificate(site: Site, learner: Learner, course = freeCourse) {
  await learner.finishLessons(course.lessons);
  const { attempt_id } = await learner.api('POST', `/exams/${course.id}/start`, {});
  const answers = Object.fromEntries(
    (await examKeys(site, learner.id)).map(({ id, correct }) => [id, correct]),
  );
  return (await learner.api('POST', `/exams/${attempt_id}/submit`, { answers })).certificate;
}
