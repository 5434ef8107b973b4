import { expect, type Page } from '@playwright/test';

import { freeCourse, lessonPath } from './content';
import { button, editor, writeCode } from './screens';

const labs = freeCourse.lessons.flatMap((lesson) =>
  lesson.labs.map((lab, index) => ({
    ...lab,
    lesson,
    path: lessonPath(lesson, `lab-${index + 1}`),
  })),
);

/** Labs of the free course, picked by their kind so that rewording the course breaks no journey. */
export const sqlLab = labs.find(
  ({ language, expected }) =>
    language === 'sql' && expected.columns.length > 1 && expected.rows.length >= 10,
)!;
export const pythonLab = labs.find(({ language }) => language === 'python')!;

export function verdict(page: Page) {
  return page.getByTestId('verdict').filter({ visible: true });
}

export function result(page: Page) {
  return page.getByRole('region', { name: 'Result' });
}

export function cell(page: Page, name: string) {
  return result(page).getByRole('cell', { name, exact: true });
}

export async function runCode(page: Page, code: string, action: 'Run' | 'Check' = 'Run') {
  await writeCode(page, code);
  await button(page, action).click();
}

export async function expectCode(page: Page, code: string) {
  const lines = editor(page).locator('.cm-line');
  await expect.poll(async () => (await lines.allTextContents()).join('\n')).toBe(code);
}
