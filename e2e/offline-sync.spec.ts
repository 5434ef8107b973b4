import type { Page } from '@playwright/test';

import { coursePath, freeCourse, lessonPath } from './support/content';
import { expect, FAILED_REQUEST, test } from './support/fixtures';
import { progressOnServer, restart } from './support/offline';
import {
  button,
  editor,
  passLab,
  shown,
  signInByMail,
  takeQuiz,
  writeCode,
} from './support/screens';
import { Learner } from './support/site';

const [lesson] = freeCourse.lessons;
const [lab1, lab2, lab3] = lesson.labs;
const YEAR_MS = 365 * 86_400_000;

test.beforeEach(({ guard }) => guard.allow(FAILED_REQUEST));

/** The app syncs whenever it comes to the front, which spares a journey the wait for a poll. */
function returnTo(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function goOfflineOnceReady(page: Page) {
  await writeCode(page, "SELECT 'engine ' || 'ready'");
  await button(page, 'Run').click();
  await expect(shown(page, 'engine ready')).toBeVisible({ timeout: 90_000 });
  await page.context().setOffline(true);
}

const savedCode = (code: string) => ({ items: [{ last_code: { [lab1.id]: code } }] });

test('acceptance 9: work done offline on two devices comes together on both', async ({
  page,
  newDevice,
  learner,
}) => {
  const tablet = await newDevice();
  await learner.open(page, lessonPath(lesson, 'lab-1'));
  await learner.open(tablet, lessonPath(lesson, 'lab-2'));
  await Promise.all([page, tablet].map(goOfflineOnceReady));
  await passLab(page, lab1.solution);
  await passLab(tablet, lab2.solution);

  await tablet.context().setOffline(false);
  await progressOnServer(learner).toMatchObject({ items: [{ labs_passed: [lab2.number] }] });
  await page.context().setOffline(false);
  await expect(button(page, 'Lab 2, done')).toBeVisible();
  await expect(button(tablet, 'Lab 1, done')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Lab 3').click();
  await passLab(page, lab3.solution);
  await button(tablet, 'Quiz').click();
  await takeQuiz(tablet, lesson.quiz);
  await expect(shown(tablet, 'Quiz passed')).toBeVisible();
  await page.context().setOffline(false);
  await progressOnServer(learner).toMatchObject({ items: [{ status: 'done' }] });
  for (const device of [page, tablet]) {
    await device.goto(coursePath());
    await expect(shown(device, 'Done')).toBeVisible();
  }
});

test('wrong clocks lose no edit, and pulled code never replaces typing', async ({
  page: ahead,
  newDevice,
  learner,
}) => {
  const behind = await newDevice();
  await ahead.clock.setSystemTime(Date.now() + YEAR_MS);
  await behind.clock.setSystemTime(Date.now() - YEAR_MS);
  for (const device of [ahead, behind]) await learner.open(device, lessonPath(lesson, 'lab-1'));

  await writeCode(ahead, 'SELECT 3');
  await progressOnServer(learner).toMatchObject(savedCode('SELECT 3'));
  await returnTo(behind);
  await expect(editor(behind)).toHaveText('SELECT 3');

  await writeCode(behind, 'SELECT 2');
  await progressOnServer(learner).toMatchObject(savedCode('SELECT 2'));
  await learner.finishLessons([lesson]);
  await returnTo(ahead);
  await expect(button(ahead, 'Lab 2, done')).toBeVisible();
  await expect(editor(ahead)).toHaveText('SELECT 3');
  await ahead.reload();
  await expect(editor(ahead)).toHaveText('SELECT 2');
});

test('a lost reply and a killed app double nothing', async ({ page, learner }) => {
  await learner.open(page, lessonPath(lesson, 'quiz'));
  await page.route('**/api/progress', async (route) => {
    if (!route.request().postData()?.includes('"quiz"')) return route.continue();
    await learner.api('PUT', '/progress', route.request().postDataJSON());
  });
  await takeQuiz(page, lesson.quiz);
  await progressOnServer(learner).toMatchObject({ items: [{ quiz_best: 100 }] });

  const resent = page
    .context()
    .waitForEvent('response', (reply) => !!reply.request().postData()?.includes('"quiz"'));
  await restart(page, '/');
  await resent;
  await progressOnServer(learner).toMatchObject({ activity: [{ kind: 'quiz' }] });
});

test('a Wi-Fi login page counts as offline, and signs no one out', async ({ page, learner }) => {
  await learner.finishLessons(freeCourse.lessons);
  await learner.open(page, coursePath());
  await expect(button(page, 'Take the exam')).toBeEnabled();
  await expect(shown(page, /offline \([\d.]+\sMB\)/)).toBeVisible();

  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome aboard</h1>' }),
  );
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, lesson.title.en)).toBeVisible();
  await expect(button(page, 'Take the exam')).toBeDisabled();

  await page.unroute('**/api/**');
  await expect(button(page, 'Take the exam')).toBeEnabled();
});

test('work queued under an expired token reaches its own account only', async ({
  page,
  context,
  learner,
  site,
}) => {
  await learner.open(page, lessonPath(lesson, 'quiz'));
  await expect(shown(page, 'Question 1 of 5')).toBeVisible();
  await context.setOffline(true);
  await takeQuiz(page, lesson.quiz);
  site.clock.aheadMs = YEAR_MS;
  Object.assign(learner.session, await site.testLogin.signIn(learner.email));
  const other = await Learner.create(site, { display_name: 'Noah Frei' });
  await context.setOffline(false);

  await signInByMail(page, site, other.email);
  await expect(shown(page, 'Noah Frei')).toBeVisible();
  await expect(shown(page, 'Suggested for you')).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto('/profile');
  await button(secondTab, 'Sign out').click();

  await signInByMail(page, site, learner.email);
  await progressOnServer(learner).toMatchObject({ items: [{ quiz_best: 100 }] });
  await expect(shown(secondTab, 'Mira Keller')).toBeVisible();
  await progressOnServer(other).toMatchObject({ items: [], activity: [] });
});
