import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BuiltCourse, BuiltDataset } from '@datacairn/core/content';
import { publishContent } from '@datacairn/server/publishing';

import { CONTENT_FOLDER, coursePath, freeCourse, lessonPath } from './support/content';
import { expect, FAILED_REQUEST, test } from './support/fixtures';
import { downloadCourse, progressOnServer, restart, workerInControl } from './support/offline';
import { button, editor, passLab, shown, takeQuiz } from './support/screens';
import type { Site } from './support/site';

const [lesson] = freeCourse.lessons;
const pythonLesson = freeCourse.lessons.find(({ labs }) => labs[0].language === 'python')!;
const LARGEST_ENGINE_FILE = '**/engine/sql-*.wasm';

test.beforeEach(({ guard }) => guard.allow(FAILED_REQUEST));

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a downloaded course works after a restart with no network', async ({
    page,
    context,
    learner,
  }) => {
    await learner.open(page, coursePath());
    await expect(shown(page, /offline \([\d.]+\sMB\)/)).toBeVisible();
    await downloadCourse(page);
    await workerInControl(page);
    await context.setOffline(true);

    page = await restart(page, lessonPath(lesson, 'lab-1'));
    await passLab(page, lesson.labs[0].solution);
    await page.goto(lessonPath(pythonLesson, 'lab-1'));
    await passLab(page, pythonLesson.labs[0].solution);
    await page.goto(lessonPath(lesson, 'quiz'));
    await takeQuiz(page, lesson.quiz);
    await expect(shown(page, 'Quiz passed')).toBeVisible();
    await expect(shown(page, 'Offline. Your work will sync later')).toBeVisible();

    await page.goto('/profile');
    await button(page, /^Language/).click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await button(page, /^Sprache/).click();
    await page.getByRole('radio', { name: 'English' }).click();

    await context.setOffline(false);
    await expect(shown(page, 'Your work is synced')).toBeVisible();
    await progressOnServer(learner).toMatchObject({
      items: [{ labs_passed: [1] }, { labs_passed: [1] }],
      activity: [{}, {}, {}],
    });
  });

  test('freed space leaves an opened course without its data, and says so', async ({
    page,
    context,
    learner,
  }) => {
    await learner.finishLessons([lesson]);
    await learner.open(page, coursePath());
    await downloadCourse(page);
    await page.goto('/profile/storage');
    await expect(shown(page, 'SQL and Python engines')).toBeVisible();
    await expect(shown(page, freeCourse.title.en)).toBeVisible();
    await button(page, 'Free up space').click();
    await button(page, 'Remove downloads').click();
    await expect(shown(page, 'Downloads removed')).toBeVisible();
    await expect(shown(page, /^(Lab data|SQL and Python engines)$/)).toHaveCount(0);

    await page.goto(coursePath());
    await expect(shown(page, /offline \([\d.]+\sMB\)/)).toBeVisible();
    await workerInControl(page);
    await context.setOffline(true);
    page = await restart(page, lessonPath(lesson, 'lab-1'));
    await expect(shown(page, "Connect once to download this lab's data")).toBeVisible();
    await expect(button(page, 'Lab 1, done')).toBeVisible();
  });
});

test('a download can be cancelled, retried, and resumes after the app is killed', async ({
  page,
  context,
  learner,
}) => {
  await context.route(LARGEST_ENGINE_FILE, () => {});
  await learner.open(page, coursePath());
  await button(page, 'Download course').click();
  await expect(shown(page, /MB of [\d.]+ MB/)).toBeVisible();
  await button(page, 'Cancel download').click();

  await page.route(LARGEST_ENGINE_FILE, (route) => route.fulfill({ body: 'half a file' }));
  await button(page, 'Download course').click();
  await expect(shown(page, 'The download stopped')).toBeVisible();

  await page.unroute(LARGEST_ENGINE_FILE);
  await Promise.all([page.waitForRequest(LARGEST_ENGINE_FILE), button(page, 'Try again').click()]);
  await page.close();
  await context.unroute(LARGEST_ENGINE_FILE);
  page = await context.newPage();
  await page.goto(coursePath());
  await expect(shown(page, 'Available offline')).toBeVisible();
});

test('damaged and evicted files are fetched again without a word', async ({ page, learner }) => {
  await learner.open(page, lessonPath(lesson, 'lab-1'));
  await passLab(page, lesson.labs[0].solution);
  await progressOnServer(learner).toMatchObject({ items: [{ labs_passed: [1] }] });

  await page.goto('/verify');
  await page.evaluate(async () => {
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const [index, file] of (await cache.keys()).entries()) {
        await (index % 3 === 2 ? cache.delete(file) : cache.put(file, new Response('{"damaged')));
      }
    }
  });

  await page.goto(lessonPath(lesson, 'lab-2'));
  await passLab(page, lesson.labs[1].solution);
  await expect(button(page, 'Lab 1, done')).toBeVisible();
});

test('full storage is named, and work still reaches the server', async ({
  page,
  context,
  learner,
  site,
}) => {
  await learner.open(page, coursePath());
  await expect(shown(page, /offline \([\d.]+\sMB\)/)).toBeVisible();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize: 1 });
  await button(page, 'Download course').click();
  await expect(shown(page, /This device is out of space/)).toBeVisible();

  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  });
  await page.goto(lessonPath(lesson, 'quiz'));
  await takeQuiz(page, lesson.quiz);
  await expect(shown(page, /Storage is full/)).toBeVisible();
  await progressOnServer(learner).toMatchObject({ items: [{ quiz_best: 100 }] });
});

/** Publishes the content again with a new first task and a new version of every dataset. */
async function republish(site: Site, task: string) {
  const folder = await mkdtemp(join(tmpdir(), 'datacairn-'));
  async function edit<T>(name: string, change: (content: T) => void) {
    const content = JSON.parse(await readFile(join(folder, name), 'utf8'));
    change(content);
    await writeFile(join(folder, name), JSON.stringify(content));
  }
  await cp(CONTENT_FOLDER, folder, { recursive: true });
  await edit<BuiltCourse[]>(
    'catalogue.json',
    ([course]) => (course.lessons[0].labs[0].prompt.en = task),
  );
  await edit<BuiltDataset[]>('datasets.json', (all) => all.forEach((dataset) => dataset.version++));
  await publishContent(site.databaseUrl, folder);
  await rm(folder, { recursive: true });
}

// Overriding a worker's fixture gives this journey a worker, and so a database, of its own.
const testAlone = test.extend({ site: [({ site }, use) => use(site), { scope: 'worker' }] });

testAlone(
  'a republished course arrives by itself, but not before its data',
  async ({ page, learner, site }) => {
    const task = 'A task that was rewritten.';
    await learner.open(page, coursePath());
    await downloadCourse(page);
    await republish(site, task);

    await page.route('**/api/datasets/**', (route) => route.abort());
    await page.goto(lessonPath(lesson, 'lab-1'));
    await passLab(page, `${lesson.labs[0].solution} -- mine`);
    await expect(shown(page, task)).toHaveCount(0);

    await page.unroute('**/api/datasets/**');
    await expect(shown(page, task)).toBeVisible();
    await expect(editor(page)).toContainText('-- mine');
  },
);
