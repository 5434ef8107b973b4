import type { Question } from '@datacairn/core/content';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Site } from './site';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export function button(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true });
}

/** Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function editor(page: Page) {
  return page.locator('.cm-content').filter({ visible: true });
}

export async function signInByMail(page: Page, site: Site, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send me a code').click();
  const field = page.getByRole('textbox', { name: 'Sign-in code' });
  await field.waitFor();
  await field.fill(site.mailbox.received(email)[0].code);
}

/** Replaces the code in a lab's editor. */
export async function writeCode(page: Page, code: string) {
  if (page.viewportSize()!.width < 1024) await page.getByRole('tab', { name: 'Code' }).click();
  await editor(page).click();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText(code);
}

export async function passLab(page: Page, solution: string) {
  await writeCode(page, solution);
  await button(page, 'Check').click();
  await expect(shown(page, 'Correct')).toBeVisible({ timeout: 90_000 });
}

/** Picks the question's keys, or else one wrong option. */
export async function answerQuestion(
  page: Page,
  { correct }: Pick<Question, 'correct'>,
  right = true,
) {
  const options = page.getByRole('radio').or(page.getByRole('checkbox'));
  const picks = right ? correct : [[0, 1, 2, 3].find((index) => !correct.includes(index))!];
  for (const index of picks) await options.nth(index).click();
}

export async function takeQuiz(page: Page, questions: Question[], rightCount = questions.length) {
  for (const [index, question] of questions.entries()) {
    await expect(shown(page, `Question ${index + 1} of ${questions.length}`)).toBeVisible();
    await answerQuestion(page, question, index < rightCount);
    if (index + 1 < questions.length) await button(page, 'Next').click();
  }
  // The second click must not leave the result.
  await button(page, 'Submit').dblclick();
}
