import { runSql } from '@datacairn/server/test/database';
import type { Page } from '@playwright/test';

import { coursePath, courses } from './support/content';
import { earnCertificate } from './support/exam';
import { expect, FAILED_REQUEST, test } from './support/fixtures';
import { button, PHONE, shown } from './support/screens';

const proCourse = courses[3];

async function expectLocks(page: Page, count: number) {
  await expect(button(page, /% done/)).toHaveCount(30);
  await expect(button(page, /Locked, needs Pro/)).toHaveCount(count);
}

test('acceptance 8: a yearly checkout from a locked course unlocks every course', async ({
  page,
  learner,
}) => {
  await learner.open(page);
  await button(page, /^SQL Basics/).click();
  await expect(shown(page, proCourse.outcomes[0].en)).toBeVisible();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await button(page, 'Subscribe').click();
  await button(page, 'Pay').click();

  await expect(shown(page, /^Yearly · renews on/)).toBeVisible();
  await button(page, 'Open the course').click();
  await expect(page).toHaveURL(coursePath(proCourse));
  await button(page, 'Back').click();
  await expectLocks(page, 0);
});

test('a phone shows both plans and Subscribe without scrolling', async ({ learner, newDevice }) => {
  const phone = await newDevice(PHONE);
  await learner.open(phone, coursePath(proCourse));
  for (const name of ['Yearly', 'Monthly'])
    await expect(phone.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  await expect(button(phone, 'Subscribe')).toBeInViewport({ ratio: 1 });
});

test('a declined, an abandoned and an unconfirmed checkout each leave the plan as it was', async ({
  page,
  site,
  learner,
}) => {
  await learner.open(page, coursePath(proCourse));
  for (const [choice, outcome] of [
    ['Decline the card', 'The payment failed'],
    ['Go back', 'The checkout was not completed'],
  ]) {
    await button(page, 'Subscribe').click();
    await button(page, choice).click();
    await expect(shown(page, outcome)).toBeVisible();
  }

  await button(page, 'Subscribe').click();
  await page.getByLabel('Hold the webhook back').check();
  await button(page, 'Pay').click();
  await expect(shown(page, 'Confirming your payment')).toBeVisible();
  await expect(shown(page, 'Your payment is not confirmed yet')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeDisabled();
  await button(page, 'Restore').click();
  await expect(shown(page, /No active subscription/)).toBeVisible();

  await site.billing.deliverHeld(learner.id);
  await button(page, 'Restore').click();
  await expect(shown(page, 'Pro is active')).toBeVisible();
});

test('after a failed renewal the paywall leads to the payment details', async ({
  page,
  site,
  learner,
}) => {
  await learner.subscribe();
  await site.billing.act({ user_id: learner.id, action: 'fail_renewal' });
  await runSql(
    site.databaseUrl,
    "update entitlements set current_period_end = now() - interval '4 days' where user_id = $1",
    [learner.id],
  );
  await learner.open(page, coursePath(proCourse));
  await expect(shown(page, /payment overdue/)).toBeVisible();
  await expect(button(page, 'Manage subscription')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeHidden();
});

test('a lapse relocks Pro courses and keeps progress and certificates', async ({
  page,
  site,
  learner,
}) => {
  await learner.subscribe();
  await earnCertificate(site, learner, proCourse);
  await learner.open(page, '/profile');
  await button(page, /^Subscription .* renews on/).click();
  await button(page, 'Manage subscription').click();
  await button(page, 'Lapse now').click();
  await page.getByRole('link', { name: 'Back to Datacairn' }).click();

  await button(page, 'Close').click();
  await expectLocks(page, 29);
  await expect(button(page, /^SQL Basics.*100% done, Locked, needs Pro, Certified$/)).toBeVisible();
});

test('acceptance 11: deleting the account, once Pro is cancelled, revokes its certificate', async ({
  page,
  site,
  learner,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  await learner.subscribe();
  const { url } = await earnCertificate(site, learner);
  await learner.open(page, '/profile');
  await button(page, 'Delete account').click();
  await expect(shown(page, /Cancel your subscription first/)).toBeVisible();
  await button(page, 'Manage subscription').click();
  await button(page, 'Cancel subscription').click();
  await page.getByRole('link', { name: 'Back to Datacairn' }).click();
  await expect(shown(page, /· ends on/)).toBeVisible();

  await page.goto('/profile/delete');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Confirmation' }).fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
  const leftOnDevice = () =>
    page.evaluate(async () => JSON.stringify([localStorage, await caches.keys()]));
  await expect.poll(leftOnDevice).not.toContain(learner.id);

  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Not found / revoked' })).toBeVisible();
  await expect(page.getByText('Mira Keller')).toHaveCount(0);
});
