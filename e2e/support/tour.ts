import { createRequire } from 'node:module';

import type { Locale } from '@datacairn/core/locale';
import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { coursePath, courses, freeCourse, lessonPath } from './content';
import { earnCertificate } from './exam';
import { answerQuestion, button, editor, shown } from './screens';
import { Learner, newAddress, type Site } from './site';

const require = createRequire(import.meta.url);

export function translatorFor(lng: Locale) {
  const translation = require(`@datacairn/app/locales/${lng}.json`);
  return createInstance().init({
    lng,
    resources: { [lng]: { translation } },
    interpolation: { escapeValue: false },
  });
}

/** Shows every screen in turn, in the language of the page's browser, and calls `inspect` on each. */
export async function tourScreens(
  page: Page,
  site: Site,
  locale: Locale,
  inspect: (screen: string) => Promise<unknown>,
) {
  const t = await translatorFor(locale);
  const isPhone = page.viewportSize()!.width < 1024;
  const press = (key: string) => button(page, t(key)).click();
  const openRow = (key: string) => button(page, new RegExp(`^${t(key)}`)).click();
  const openTab = (key: string) => page.getByRole('tab', { name: t(key), exact: true }).click();
  const openPane = (pane: string) => isPhone && openTab(`lab.pane.${pane}`);
  async function at(screen: string, key: string) {
    await shown(page, t(key)).first().waitFor({ timeout: 90_000 });
    await inspect(screen);
  }

  async function signingIn() {
    const email = newAddress();
    await page.goto('/');
    await at('welcome', 'welcome.google');
    await page.getByRole('textbox').fill(email);
    await press('welcome.sendCode');
    await at('sign-in-code', 'signInCode.title');
    await page.getByRole('textbox').fill(site.mailbox.received(email)[0].code);
    await at('onboarding-name', 'onboarding.headline.name');
    await page.getByRole('textbox').fill('Mira Keller');
    await press('common.continue');
    await at('onboarding-goal', 'onboarding.finish');
    await press('onboarding.finish');
    await at('catalogue', 'area.capstone');
    await page.goto(coursePath(courses[3]));
    await at('paywall', 'paywall.subscribe');
  }

  async function studying(learner: Learner) {
    const lesson = freeCourse.lessons[2];
    await learner.open(page, lessonPath(lesson));
    await at('lesson', 'common.next');
    await press('common.next');
    await at('lab-task', 'lab.yourTask');
    await press('lab.check');
    await at('lab-mismatch', 'results.view.table');
    await openPane('tables');
    await at('lab-tables', 'workbench.insertHint');
    await openPane('code');
    await editor(page).fill(lesson.labs[0].solution);
    await at('lab-code', 'lab.reset');
    await press('lab.check');
    await at('lab-correct', 'check.verdict.correct');
    await press('lesson.step.quiz');
    await at('quiz', 'common.previous');
    for (const [index, question] of lesson.quiz.entries()) {
      await answerQuestion(page, question, index > 0);
      await press(index + 1 < lesson.quiz.length ? 'common.next' : 'question.submit');
    }
    await at('quiz-result', 'question.score');
    await press('common.back');
    await at('course', 'download.start');
    await press('common.back');
  }

  async function tabs() {
    await openTab('tabs.Playground');
    await at('playground', 'workbench.run');
    await openTab('tabs.Profile');
    await at('profile', 'profile.noCertificates');
    await openRow('language.title');
    await page.getByRole('dialog').waitFor();
    await inspect('language');
    await press('common.close');
    for (const [screen, row, landmark] of [
      ['storage', 'profile.storage', 'storage.used'],
      ['privacy', 'privacy.title', 'privacy.lead'],
      ['delete-account', 'deleteAccount.title', 'deleteAccount.warning'],
    ]) {
      await openRow(row);
      await at(screen, landmark);
      await press('common.back');
    }
  }

  async function examining(learner: Learner) {
    await learner.finishLessons(freeCourse.lessons);
    await page.goto(`${coursePath()}/exam`);
    await at('exam-rules', 'exam.rules');
    await press('exam.start');
    await answerQuestion(page, { correct: [0] });
    await at('exam', 'exam.map');
    await press('exam.finish');
    await page.getByRole('dialog').waitFor();
    await inspect('exam-confirmation');
    await press('question.submit');
    await at('exam-failed', 'exam.revisit');

    site.clock.aheadMs = 3 * 86_400_000;
    await earnCertificate(site, learner);
    await page.reload();
    await at('exam-passed', 'exam.passedTitle');
    await press('exam.viewCertificate');
    await at('certificate', 'certificateScreen.share');
  }

  async function practising() {
    await page.goto('/practice');
    await at('practice', 'practice.start');
    await press('practice.start');
    await at('review', 'review.check');
  }

  const learner = await Learner.create(site, { locale });
  for (const leg of [signingIn, studying, tabs, examining, practising]) await leg(learner);
}
