import { coursePath, courses, freeCourse } from './support/content';
import { expect, FAILED_REQUEST, test } from './support/fixtures';
import { button, shown, signInByMail } from './support/screens';
import { newAddress } from './support/site';

test('acceptance 1: a fresh account has course 1 open, the others locked, and no progress', async ({
  page,
  site,
}) => {
  await page.goto('/');
  await signInByMail(page, site, newAddress());
  await button(page, 'Continue').click();
  await expect(shown(page, 'Enter your name.')).toBeVisible();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('สมชาย');
  await expect(shown(page, /cannot print these characters/)).toBeVisible();
  await name.fill('  Zoë <b>Müller</b> ');
  await name.press('Enter');
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await button(page, 'Start learning').click();

  await expect(page.getByRole('heading', { name: 'Zoë <b>Müller</b>' })).toBeVisible();
  await expect(button(page, /, 0% done, Locked, needs Pro$/)).toHaveCount(29);
  await expect(button(page, /^Data-Driven Decisions, .*, 0% done, Free$/)).toBeVisible();
  const suggested = courses.find(({ level }) => level === 'intermediate')!;
  await expect(shown(page, suggested.summary.en)).toBeVisible();
});

test('a mistyped address and code are explained, and the code screen outlasts a reload', async ({
  page,
  site,
  learner,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await page.goto('/');
  const address = page.getByRole('textbox', { name: 'E-mail address' });
  await address.fill('mira@example');
  await address.press('Enter');
  await expect(shown(page, /Enter a complete e-mail address/)).toBeVisible();
  await address.fill(` ${learner.email.toUpperCase()} `);
  await address.press('Enter');
  await expect(page).toHaveURL('/welcome/code');

  await page.reload();
  const [{ code }] = site.mailbox.received(learner.email);
  const field = page.getByRole('textbox', { name: 'Sign-in code' });
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(shown(page, /That code is wrong/)).toBeVisible();
  await field.fill([...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]).join(' '));
  await expect(page.getByRole('heading', { name: 'Mira Keller' })).toBeVisible();
});

test('a link opened while signed out is followed after signing in', async ({
  page,
  site,
  learner,
}) => {
  await page.goto(coursePath());
  await signInByMail(page, site, learner.email);
  await expect(page.getByRole('heading', { name: freeCourse.title.en, level: 1 })).toBeVisible();
});

test('Google signs in through its pop-up, also after a cancelled try', async ({ page }) => {
  await page.goto('/');
  for (const choice of ['Cancel', 'Continue']) {
    const opening = page.waitForEvent('popup');
    await expect(button(page, 'Continue with Google')).not.toHaveAttribute('aria-busy', 'true');
    await button(page, 'Continue with Google').click();
    const google = await opening;
    await google.getByLabel('Google account').fill(newAddress().replace('example', 'gmail'));
    await Promise.all([google.waitForEvent('close'), button(google, choice).click()]);
  }
  await expect(page.getByRole('heading', { name: 'What is your name?' })).toBeVisible();
});

test('a slow call shows a spinner, then a retry message after 15 seconds', async ({
  page,
  learner,
}) => {
  await page.route('**/api/catalogue', () => {}, { times: 1 });
  await learner.open(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(shown(page, /taking too long/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, /^Data-Driven Decisions/)).toBeVisible();
});

test('name and theme outlast a reload, and signing out leads to Welcome', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Test login: free').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('İpek Şahin');
  await button(page, 'Save').click();
  await button(page, /^Theme/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'İpek Şahin' })).toHaveCSS(
    'color',
    'rgb(250, 250, 250)',
  );
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await expect(button(page, 'Send me a code')).toBeVisible();
});
