import { readFile } from 'node:fs/promises';

import { coursePath, courses, freeCourse } from './support/content';
import { answerExam, earnCertificate, startExam, submitExam } from './support/exam';
import { expect, FAILED_REQUEST, test } from './support/fixtures';
import { button, shown } from './support/screens';

const EXAM_PATH = `${coursePath()}/exam`;
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

test('acceptance 6: 85% earns a certificate whose PDF downloads and whose code verifies', async ({
  page,
  site,
  learner,
  newDevice,
}) => {
  await startExam(page, learner);
  await answerExam(page, site, learner.id, { to: 17 });
  await button(page, 'Finish exam').click();
  await expect(shown(page, '3 questions have no answer and will count as wrong.')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(shown(page, '85%')).toBeVisible();

  await button(page, 'View certificate').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download PDF').click();
  const pdf = await downloading;
  const code = await shown(page, /^[0-9A-Z]{10}$/)
    .last()
    .innerText();
  expect(pdf.suggestedFilename()).toBe(`Datacairn-Data-Driven-Decisions-${code}.pdf`);
  expect(await readFile(await pdf.path(), 'latin1')).toMatch(/^%PDF-/);

  const verifier = await newDevice({ javaScriptEnabled: false });
  await verifier.goto(`/verify/${code}`);
  await expect(verifier.getByRole('heading', { name: 'Valid', exact: true })).toBeVisible();
  await expect(shown(verifier, 'Mira Keller')).toBeVisible();
});

test('acceptance 7: a fail shows the cooldown and its remaining time, until it is over', async ({
  page,
  site,
  learner,
}) => {
  await startExam(page, learner);
  await answerExam(page, site, learner.id, { to: 2 });
  await submitExam(page);
  await expect(shown(page, '10%')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Lessons to revisit' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Take the exam')).toBeDisabled();
  await expect(shown(page, /next attempt: (24 hours|23 hours 59 minutes)$/)).toBeVisible();

  site.clock.aheadMs = DAY;
  await page.reload();
  await expect(button(page, 'Take the exam')).toBeEnabled();
});

test('another device, with its clock a year off, has the same questions, answers and clock', async ({
  page,
  site,
  learner,
  newDevice,
}) => {
  await startExam(page, learner);
  await answerExam(page, site, learner.id, { to: 10 });
  const saved = async () =>
    Object.keys((await learner.api('POST', `/exams/${freeCourse.id}/start`, {})).answers);
  await expect.poll(saved).toHaveLength(10);
  site.clock.aheadMs = 10 * MINUTE;

  const other = await newDevice();
  await other.clock.setFixedTime(Date.now() + 365 * DAY);
  await learner.open(other, EXAM_PATH);
  await expect(shown(other, '10/20 answered')).toBeVisible();
  const [here, there] = [page, other].map((device) => device.getByLabel(/^Select/));
  expect(await there.innerText()).toBe(await here.innerText());
  await expect(other.getByRole('timer')).toContainText(/1[789]:\d\d/);
});

test('answers given offline count once the app is reopened, though time then runs out', async ({
  page,
  context,
  site,
  learner,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await startExam(page, learner);
  await answerExam(page, site, learner.id, { to: 10 });
  await context.setOffline(true);
  await answerExam(page, site, learner.id, { from: 11, to: 15 });
  await expect(shown(page, /answers are saved on this device only/)).toBeVisible();
  await page.close();

  await context.setOffline(false);
  const reopened = await context.newPage();
  await Promise.all([reopened.waitForResponse('**/answers'), reopened.goto('/')]);
  site.clock.aheadMs = 31 * MINUTE;
  await reopened.goto(EXAM_PATH);
  await expect(shown(reopened, '75%')).toBeVisible();
});

test('a pass whose reply is lost disables Submit, and shows once the server answers again', async ({
  page,
  site,
  learner,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await startExam(page, learner);
  await answerExam(page, site, learner.id, { to: 16 });
  await page.route(`**/api/exams/${freeCourse.id}`, (route) => route.abort());
  await page.route('**/submit', (route) => route.fetch().then(() => route.abort()));
  await submitExam(page);
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(shown(page, /Checking with the server|This needs a connection/)).toBeVisible();

  await page.unrouteAll();
  await expect(button(page, 'View certificate')).toBeVisible();
});

test('a refused start disables exam and checkout until the state has been read again', async ({
  page,
  learner,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await learner.finishLessons(freeCourse.lessons);
  await learner.open(page, EXAM_PATH);
  await button(page, 'Start the exam').waitFor();
  await page.route('**/api/exams/**', (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } }),
  );
  await button(page, 'Start the exam').click();
  await expect(button(page, 'Start the exam')).toBeDisabled();

  await button(page, 'Back').click();
  await expect(button(page, 'Take the exam')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, /^SQL Basics/).click();
  await expect(button(page, 'Subscribe')).toBeDisabled();
  await expect(shown(page, /briefly unavailable/)).toBeVisible();
  await page.unrouteAll();
  await expect(button(page, 'Subscribe')).toBeEnabled();
});

test('an attempt outlasts the end of Pro', async ({ page, site, learner }) => {
  await learner.subscribe();
  await startExam(page, learner, courses[1]);
  await answerExam(page, site, learner.id, { to: 15 });
  await site.billing.act({ user_id: learner.id, action: 'lapse' });
  await page.goto('/');
  await expect(button(page, /Locked, needs Pro/)).toHaveCount(29);

  await page.goto(`${coursePath(courses[1])}/exam`);
  await answerExam(page, site, learner.id, { from: 16, to: 16 });
  await submitExam(page);
  await expect(button(page, 'Download PDF')).toBeVisible();
});

test('a certificate is listed under Profile, shares its link and fills a profile entry', async ({
  page,
  context,
  site,
  learner,
}) => {
  const { url, code } = await earnCertificate(site, learner);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => {
    window.open = (address) => (sessionStorage.setItem('opened', String(address)), null);
  });
  await learner.open(page, '/profile');
  await button(page, /^Data-Driven Decisions/).click();

  await button(page, 'Share link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await button(page, 'Add to professional profile').click();
  await expect(button(page, 'Copy: Credential URL')).toBeVisible();
  const opened = new URL(await page.evaluate(() => sessionStorage.opened));
  expect(opened.origin + opened.pathname).toBe('https://www.linkedin.com/profile/add');
  expect(Object.fromEntries(opened.searchParams)).toMatchObject({ certUrl: url, certId: code });
});
