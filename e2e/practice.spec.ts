import type { Page } from '@playwright/test';

import { courses, freeCourse, lessonPath } from './support/content';
import { expect, FAILED_REQUEST, test } from './support/fixtures';
import { progressOnServer } from './support/offline';
import { answerQuestion, button, editor, passLab, PHONE, shown, takeQuiz } from './support/screens';
import type { Site } from './support/site';

const [lesson] = freeCourse.lessons;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** 01:00 UTC on the last Sunday of next March, when Zurich's clocks go forward. */
const CLOCK_CHANGE = (() => {
  const endOfMarch = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 2, 31, 1));
  return endOfMarch.getTime() - endOfMarch.getUTCDay() * DAY_MS;
})();
const MIDDAY = new Date().setUTCHours(11) + DAY_MS;

test.use({ timezoneId: 'Europe/Zurich' });

/** Devices set their clocks by the server's. */
function setClock(site: Site, time: number) {
  site.clock.aheadMs = time - Date.now();
}

function nextReview(page: Page) {
  return shown(page, /^Next review: /);
}

test('a missed question returns the next day, offline too, on one schedule', async ({
  page,
  context,
  newDevice,
  learner,
  site,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  setClock(site, MIDDAY);
  await learner.open(page, '/practice');
  await expect(shown(page, 'Nothing to review yet')).toBeVisible();

  await learner.finishLessons([lesson]);
  await page.goto(lessonPath(lesson, 'quiz'));
  await button(page, 'Retry').click();
  await takeQuiz(page, lesson.quiz, lesson.quiz.length - 1);
  await page.goto('/practice');
  await expect(nextReview(page)).toHaveText('Next review: tomorrow');
  await expect(button(page, /4 of 5 right/)).toContainText(lesson.title.en);

  setClock(site, MIDDAY + DAY_MS);
  await page.reload();
  await expect(shown(page, '1 card due')).toBeVisible();
  await button(page, 'Start review').click();
  await expect(shown(page, 'Card 1 of 1')).toBeVisible();
  await context.setOffline(true);
  await answerQuestion(page, lesson.quiz.at(-1)!);
  await button(page, 'Check answer').click();
  await expect(shown(page, 'Right')).toBeVisible();
  await button(page, 'Open the lesson').click();
  await expect(page).toHaveURL(lessonPath(lesson));
  await page.goBack();
  await button(page, 'Continue').click();
  await expect(shown(page, '1 of 1 right')).toBeVisible();
  await button(page, 'Back to Practice').click();
  await expect(shown(page, 'Done for today')).toBeVisible();
  await expect(shown(page, 'Lessons to strengthen')).toHaveCount(0);

  await context.setOffline(false);
  await progressOnServer(learner).toMatchObject({ activity: [{}, {}] });
  const phone = await newDevice(PHONE);
  await learner.open(phone, '/practice');
  await expect(shown(phone, 'Done for today')).toBeVisible();
  await expect(shown(phone, '2 days')).toBeVisible();
  await expect(nextReview(phone)).toHaveText(await nextReview(page).innerText());
});

test('a lab that needed a hint returns from its starter code', async ({ page, learner, site }) => {
  const [lab] = lesson.labs;
  setClock(site, MIDDAY);
  await learner.open(page, lessonPath(lesson, 'lab-1'));
  await button(page, 'Show a hint').click();
  await passLab(page, `${lab.solution} -- first time`);

  setClock(site, MIDDAY + DAY_MS);
  await page.goto('/practice');
  await button(page, 'Start review').click();
  await expect(editor(page)).not.toContainText('first time');
  await passLab(page, lab.solution);
  await button(page, 'Continue').click();
  await expect(shown(page, '1 of 1 right')).toBeVisible();

  await page.goto(lessonPath(lesson, 'lab-1'));
  await expect(editor(page)).toContainText('first time');
});

test('a streak lasts over midnight and a clock change, and ends with a day missed', async ({
  page,
  learner,
  site,
}) => {
  async function openPractice(hoursAfterChange: number, nudge: RegExp) {
    setClock(site, CLOCK_CHANGE + hoursAfterChange * HOUR_MS);
    await learner.open(page, '/practice');
    await expect(shown(page, 'Nothing to review yet')).toBeVisible();
    await expect(shown(page, nudge)).toBeVisible();
  }
  async function study(day: number) {
    await page.goto(lessonPath(lesson, 'quiz'));
    if (day > 1) await button(page, 'Retry').click();
    await takeQuiz(page, lesson.quiz);
    await page.goto('/');
    await expect(button(page, `${day}-day streak`)).toBeVisible();
  }

  // In Zurich: Saturday 23:30, Sunday 00:30, and 23 hours later Monday 00:30.
  await openPractice(-2.5, /starts your streak/);
  await study(1);
  await openPractice(-1.5, /to keep it going/);
  await study(2);
  await openPractice(21.5, /to keep it going/);
  await study(3);

  await openPractice(21.5 + 48, /starts your streak/);
  await expect(shown(page, 'Longest: 3 days')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /: studied/ })).toHaveAccessibleName(
    'Monday: studied',
  );
});

test('cards of Pro courses rest while the subscription has lapsed', async ({
  page,
  learner,
  site,
}) => {
  await learner.subscribe();
  await learner.finishLessons([lesson, ...courses[1].lessons]);
  await learner.open(page, '/practice');
  await expect(shown(page, '10 cards due')).toBeVisible();

  await site.billing.act({ user_id: learner.id, action: 'lapse' });
  await page.reload();
  await expect(shown(page, '5 cards due')).toBeVisible();
});
