import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { freeCourse } from './support/content';
import { expect, test } from './support/fixtures';
import { button, editor, PHONE, shown } from './support/screens';
import { tourScreens } from './support/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Text that is still fading in has less contrast than it will have. */
function entrancesEnded(page: Page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
}

for (const [name, device] of [
  ['light, on a phone', PHONE],
  ['dark and wide', { colorScheme: 'dark' }],
] as const) {
  test(`axe finds nothing on any screen: ${name}`, async ({ site, newDevice }) => {
    test.slow();
    const page = await newDevice(device);
    const findings: string[] = [];
    await tourScreens(page, site, 'en', async (screen) => {
      await entrancesEnded(page);
      // The only frame is the engine's, which shows nothing and admits no script.
      const axe = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .withTags(WCAG_AA);
      for (const { id, nodes } of (await axe.analyze()).violations) {
        findings.push(
          ...nodes.map(({ html, failureSummary }) => `${screen}: ${id}: ${html} ${failureSummary}`),
        );
      }
    });
    expect(findings).toEqual([]);
  });
}

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let presses = 0; presses < 80; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${target}.`);
}

test('a lesson can be finished by keyboard alone, with no trap in the editor', async ({
  page,
  learner,
}) => {
  const [{ labs, quiz }] = freeCourse.lessons;
  const activate = (target: Locator, key = 'Enter') =>
    tabTo(page, target).then(() => page.keyboard.press(key));

  await learner.open(page);
  for (const label of ['View course', 'Start', 'Next']) await activate(button(page, label));
  for (const { solution, order } of labs) {
    await expect(shown(page, `Step ${order + 1}/5`)).toBeVisible();
    await activate(editor(page), 'ControlOrMeta+A');
    await page.keyboard.insertText(solution);
    await page.keyboard.press('Escape');
    await activate(button(page, 'Check'));
    await expect(page.getByRole('alert').filter({ hasText: 'Correct' })).toBeVisible({
      timeout: 90_000,
    });
    await activate(button(page, 'Continue'));
  }
  for (const { correct, kind } of quiz) {
    for (const index of correct)
      await activate(page.getByRole(kind === 'multi' ? 'checkbox' : 'radio').nth(index), 'Space');
    await activate(button(page, /^(Next|Submit)$/));
  }
  await expect(page.getByRole('alert').filter({ hasText: 'Lesson done' })).toBeVisible();
});
