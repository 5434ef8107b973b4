import { coursePath, freeCourse, lessonPath } from './support/content';
import { expect, test } from './support/fixtures';
import {
  answerQuestion,
  button,
  editor,
  passLab,
  PHONE,
  shown,
  takeQuiz,
  writeCode,
} from './support/screens';

const [lesson] = freeCourse.lessons;

test('acceptance 5: a quiz at 60% leaves the lesson in progress, and 80% finishes it', async ({
  page,
  learner,
}) => {
  const labsPassed = {
    lesson_id: lesson.id,
    labs_passed: lesson.labs.map(({ number }) => number),
    updated_at: new Date(),
  };
  await learner.api('PUT', '/progress', { items: [labsPassed] });
  await learner.open(page, lessonPath(lesson, 'quiz'));
  await takeQuiz(page, lesson.quiz, 3);
  await expect(shown(page, '60%')).toBeVisible();
  await expect(shown(page, 'Not quite')).toHaveCount(2);
  await button(page, 'Back').click();

  await button(page, `1 ${lesson.title.en} In progress`).click();
  await takeQuiz(page, lesson.quiz, 4);
  await expect(shown(page, 'Lesson done')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Next lesson')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, '0/5 answered')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, `${lesson.title.en} Done`)).toBeVisible();
  await expect(shown(page, '20%')).toBeVisible();
});

test('each step has an address, and Back, a reload and Continue return to it', async ({
  page,
  learner,
}) => {
  await learner.open(page);
  await button(page, 'View course').click();
  await expect(page).toHaveURL(coursePath());
  await button(page, 'Start').click();
  await expect(page).toHaveURL(lessonPath(lesson));
  await button(page, 'Next').click();
  await expect(page).toHaveURL(lessonPath(lesson, 'lab-1'));
  await writeCode(page, 'SELECT 42 AS kept');

  await button(page, 'Quiz').click();
  await answerQuestion(page, lesson.quiz[0]);
  await page.goBack();
  await expect(editor(page)).toHaveText('SELECT 42 AS kept');
  await page.goBack();
  await expect(shown(page, 'Step 1/5')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(editor(page)).toHaveText('SELECT 42 AS kept');

  await page.goto('/');
  await button(page, 'Continue').click();
  await expect(page).toHaveURL(lessonPath(lesson, 'lab-1'));
  await button(page, 'Quiz').click();
  await expect(shown(page, '1/5 answered')).toBeVisible();

  await page.goto(`${coursePath()}/lessons/no-such-lesson`);
  await button(page, 'Back to the start').click();
  await expect(page).toHaveURL('/');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('all of course 1 can be finished through the screens', async ({ page, learner }) => {
    test.slow();
    await learner.open(page, coursePath());
    await expect(button(page, 'Take the exam')).toBeDisabled();
    await expect(shown(page, 'Finish 5 more lessons to unlock the exam.')).toBeVisible();
    await button(page, 'Start').click();
    for (const { title, labs, quiz } of freeCourse.lessons) {
      await expect(page.getByRole('heading', { name: title.en, level: 1 })).toBeVisible();
      await button(page, 'Next').click();
      for (const { solution, order } of labs) {
        await expect(shown(page, `Step ${order + 1}/5`)).toBeVisible();
        await passLab(page, solution);
        await button(page, 'Continue').click();
      }
      await takeQuiz(page, quiz);
      await button(page, /^(Next lesson|Go to the exam)$/).click();
    }
    await expect(button(page, 'Start the exam')).toBeEnabled();
    await button(page, 'Back').click();
    await expect(button(page, 'Take the exam')).toBeInViewport();
    await button(page, 'Back').click();
    await expect(button(page, /^Data-Driven Decisions, .*100% done/)).toBeVisible();
  });
});
