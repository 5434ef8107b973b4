import { expect, type Page } from '@playwright/test';

import { button, shown } from './screens';
import type { Learner } from './site';

export async function downloadCourse(page: Page) {
  await button(page, 'Download course').click();
  await expect(shown(page, 'Available offline')).toBeVisible({ timeout: 90_000 });
}

export function workerInControl(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Closes the app and opens it again, with no HTTP cache to hide what the app failed to store. */
export async function restart(page: Page, path: string) {
  const context = page.context();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(path);
  return reopened;
}

export function progressOnServer(learner: Learner) {
  return expect.poll(() => learner.api('GET', '/progress'));
}
