import type { Locator } from '@playwright/test';

import { courses, freeCourse, lessonPath } from './support/content';
import { expect, test } from './support/fixtures';
import { button, editor, shown } from './support/screens';
import { Learner } from './support/site';
import { translatorFor } from './support/tour';

const leftOf = async (locator: Locator) => (await locator.boundingBox())!.x;

test('acceptance 10: Arabic mirrors the interface, but not the editor or text that is still English', async ({
  page,
  learner,
}) => {
  const t = await translatorFor('ar');
  await learner.subscribe();
  await learner.open(page, '/profile');
  expect(await leftOf(page.getByRole('tab', { name: 'Profile' }))).toBeLessThan(100);
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  expect(await leftOf(page.getByRole('tab', { name: t('tabs.Profile') }))).toBeGreaterThan(1000);
  await expect.poll(() => learner.api('GET', '/me')).toMatchObject({ locale: 'ar' });

  const [translated] = freeCourse.lessons;
  await page.goto(lessonPath(translated, 'lab-1'));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(translated.title.ar!);
  expect(await leftOf(button(page, t('common.back')))).toBeGreaterThan(1000);
  await expect(editor(page)).toHaveCSS('direction', 'ltr');

  const untranslated = courses
    .flatMap(({ lessons }) => lessons)
    .find(({ body_md }) => !body_md.ar)!;
  await page.goto(lessonPath(untranslated));
  await expect(page.getByRole('heading', { name: 'Takeaways' })).toHaveCSS('direction', 'ltr');
  await expect(button(page, t('common.next'))).toHaveCSS('direction', 'rtl');
});

test('the device’s language is the default, and only it and its fonts are fetched', async ({
  newDevice,
}) => {
  const [german, greek] = await Promise.all([translatorFor('de'), translatorFor('el')]);
  const page = await newDevice({ locale: 'de-CH' });
  const fetched = new Set<string>();
  page.on('request', (request) => {
    const name = /\/([a-z]{2})-\w{32}\.js$|\/(Noto[A-Za-z]+)_/.exec(request.url());
    if (name) fetched.add(name[1] ?? name[2]);
  });
  await page.goto('/');
  await expect(shown(page, german('welcome.headline'))).toBeVisible();
  expect([...fetched]).toEqual(['de']);

  await button(page, /Deutsch/).click();
  await page.getByRole('radio', { name: 'Ελληνικά' }).click();
  await expect(shown(page, greek('welcome.headline'))).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'el');
});

test('in Turkish, column names match in any case and DELETE still confirms', async ({
  site,
  newDevice,
}) => {
  const t = await translatorFor('tr');
  const page = await newDevice({ locale: 'tr-TR' });
  const [lesson] = freeCourse.lessons;
  await (await Learner.create(site, { locale: 'tr' })).open(page, lessonPath(lesson, 'lab-1'));
  await editor(page).fill(
    `SELECT product_name, list_price AS LIST_PRICE FROM (${lesson.labs[0].solution})`,
  );
  await button(page, t('lab.check')).click();
  await expect(shown(page, t('check.verdict.correct'))).toBeVisible({ timeout: 90_000 });

  await page.goto('/profile/delete');
  await page.getByRole('textbox').fill('DELETE');
  await expect(button(page, t('deleteAccount.confirm'))).toBeEnabled();
});
