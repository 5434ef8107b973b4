import { formatCell } from '@datacairn/core/check';

import { expect, test } from './support/fixtures';
import { cell, expectCode, pythonLab, result, runCode, sqlLab, verdict } from './support/lab';
import { button, editor, passLab, PHONE, shown, writeCode } from './support/screens';

const { columns, rows } = sqlLab.expected;
const lastColumn = columns.at(-1)!;
const MARK = { name: 'The first difference is here' };

test('acceptance 2 and 3: Check names what is wrong, and passes the right answer', async ({
  page,
  learner,
}) => {
  await learner.open(page, sqlLab.path);
  const solved = `FROM (${sqlLab.solution})`;

  await test.step('a missing column is named', async () => {
    await runCode(page, `SELECT * EXCLUDE (${lastColumn}) ${solved}`, 'Check');
    await expect(verdict(page)).toContainText(`A column is missing: ${lastColumn}.`);
    await expect(verdict(page)).toContainText(`Expected columns${columns.join('')}`);
  });

  await test.step('a column under another name is marked', async () => {
    await runCode(page, `SELECT * RENAME (${lastColumn} AS oops) ${solved}`, 'Check');
    await expect(verdict(page)).toContainText('did you forget AS?');
    await expect(
      page.getByRole('columnheader', { name: 'oops' }).getByRole('img', MARK),
    ).toBeVisible();
  });

  await test.step('a wrong cell is marked and scrolled to', async () => {
    const spoilt = `if(row_number() OVER () = ${rows.length}, NULL, ${lastColumn})`;
    await runCode(page, `SELECT * REPLACE (${spoilt} AS ${lastColumn}) ${solved}`, 'Check');
    await expect(verdict(page)).toContainText(
      `In row ${rows.length}, column ${lastColumn} holds NULL`,
    );
    await expect(page.getByRole('cell', { name: 'NULL' }).getByRole('img', MARK)).toBeInViewport();
  });

  await test.step('a known mistake gets its diagnosis', async () => {
    await runCode(page, sqlLab.mistakes[0].code, 'Check');
    await expect(verdict(page)).toContainText(
      sqlLab.mistakes[0].diagnosis.en.replace(/`|\*\*/g, ''),
    );
  });

  await test.step('a typed-in table fails on the twin', async () => {
    const values = rows.map((row) =>
      row.map((value) => (typeof value === 'string' ? `$$${value}$$` : formatCell(value))),
    );
    await runCode(page, `FROM (VALUES (${values.join('), (')})) t(${columns.join()})`, 'Check');
    await expect(verdict(page)).toContainText('but not on a second set of data');
    await expect(button(page, 'Continue')).toBeHidden();
  });

  await test.step('an error gets a plain sentence and its line marked', async () => {
    await runCode(page, 'SELECT product_name\nFROM products\nWHERE category = "Coffee"');
    await expect(verdict(page)).toContainText(/line\s3.*single quotes.*Binder Error/);
    await expect(page.locator('.cm-errorLine')).toHaveText('WHERE category = "Coffee"');
  });

  await test.step('the right answer passes, and its result stays', async () => {
    await passLab(page, sqlLab.solution);
    await expect(shown(page, 'Passed')).toBeVisible();
    await expect(result(page)).toContainText(`${rows.length} rows`);
    await expect
      .poll(async () => (await learner.api('GET', '/progress')).items[0]?.labs_passed)
      .toEqual([sqlLab.number]);
    await button(page, 'Continue').click();
    await expect(page).not.toHaveURL(sqlLab.path);
  });
});

test('acceptance 4: an endless Python loop times out while the app keeps responding', async ({
  page,
  learner,
}) => {
  await learner.open(page, pythonLab.path);
  await runCode(page, 'while True: pass');
  await expect(shown(page, 'Running your code…')).toBeVisible({ timeout: 90_000 });
  await button(page, 'Show a hint').click();
  await expect(shown(page, 'Hint 1 of 2')).toBeVisible();

  await expect(verdict(page)).toContainText('Query took too long – add a filter or LIMIT');
  await expectCode(page, 'while True: pass');
  await passLab(page, pythonLab.solution);
});

test('hints open one by one, and the solution after three failed Checks', async ({
  page,
  learner,
}) => {
  await learner.open(page, sqlLab.path);
  await button(page, 'Show a hint').click();
  await expect(shown(page, /^Hint \d of 2$/)).toHaveCount(1);
  await button(page, 'Show the next hint').click();
  await page.reload();
  await expect(shown(page, /^Hint \d of 2$/)).toHaveCount(2);

  for (const left of ['3 more Checks', '2 more Checks', '1 more Check']) {
    await expect(page.getByText(`the solution after ${left}`)).toBeVisible();
    await button(page, 'Check').click();
  }
  await page.setViewportSize({ width: 360, height: 560 });
  await button(page, 'Show the solution').click();
  await expect(button(page, 'Copy into the editor')).toBeInViewport();
  await button(page, 'Copy into the editor').click();
  await expectCode(page, sqlLab.solution);
  await button(page, 'Check').click();
  await expect(shown(page, 'Correct')).toBeVisible();

  await expect
    .poll(async () => (await learner.api('GET', '/progress')).activity)
    .toMatchObject([{ kind: 'lab', lab_id: sqlLab.id, help: 'solution' }]);
});

test('the editor completes, undoes a reset, saves, and traps no keyboard', async ({
  page,
  learner,
}) => {
  const { keyboard } = page;
  await learner.open(page, sqlLab.path);
  await writeCode(page, 'FROM ');
  await keyboard.type('custom');
  await expect(page.getByRole('option').first()).toHaveText('customers');
  await expect(page.getByRole('listbox')).toBeInViewport({ ratio: 0.9 });
  await keyboard.press('Tab');
  await keyboard.type('\nSELECT');
  await button(page, /^customers .* rows$/).click();
  await button(page, /^Insert customer_id,/).click();
  const code = 'FROM customers\nSELECT customer_id';
  await expectCode(page, code);

  await expect(editor(page)).toBeFocused();
  await keyboard.press('ControlOrMeta+Enter');
  await expect(result(page)).toContainText(/200 of [\d,]+ rows/);
  await keyboard.press('Tab');
  await expect(editor(page)).not.toBeFocused();

  await button(page, 'Reset to starter code').click();
  await expectCode(page, sqlLab.starter_code);
  await button(page, 'Undo reset').click();
  await expectCode(page, code);

  await writeCode(page, 'x'.repeat(20_001));
  await expect(page.getByText('20,000 characters at most')).toBeVisible();
  await page.reload();
  await expectCode(page, code);
});

test("another device's code shows, but never under the learner's fingers", async ({
  page,
  learner,
}) => {
  const writeElsewhere = (code: string, labs_passed: number[]) => {
    const item = { lesson_id: sqlLab.lesson.id, last_code: { [sqlLab.id]: code }, labs_passed };
    return learner.api('PUT', '/progress', {
      items: [{ ...item, updated_at: new Date().toISOString() }],
    });
  };
  await writeElsewhere('-- from the train', []);
  await learner.open(page, sqlLab.path);
  await expectCode(page, '-- from the train');

  await writeCode(page, '-- at my desk');
  await writeElsewhere('-- from the sofa', [sqlLab.number]);
  await expect(shown(page, 'Passed')).toBeVisible();
  await expectCode(page, '-- at my desk');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('the task shows its code unjoined and leads to the editor', async ({ page, learner }) => {
    await learner.open(page, sqlLab.path);
    const preview = button(page, 'Edit the code');
    await expect(preview.getByText('SELECT')).toHaveCSS('font-variant-ligatures', 'no-contextual');
    await preview.tap();
    await expectCode(page, sqlLab.starter_code);
  });

  test('symbols, Run and Check fit above the keyboard', async ({ page, learner }) => {
    await learner.open(page, sqlLab.path);
    await writeCode(page, 'FROM products SELECT count');
    // What is left of the screen above an open keyboard.
    await page.setViewportSize({ width: 390, height: 480 });
    for (const symbol of '(*)') await button(page, symbol).tap();
    await expectCode(page, 'FROM products SELECT count(*)');
    await expect(editor(page)).toBeFocused();
    await expect(editor(page)).toHaveAttribute('autocorrect', 'off');
    await expect(button(page, 'Check')).toBeInViewport({ ratio: 1 });

    await button(page, 'Run').tap();
    await expect(cell(page, '600')).toBeVisible();
    await page.getByRole('tab', { name: 'Code' }).tap();
    await button(page, 'Undo').tap();
    await expectCode(page, 'FROM products SELECT count(*');
  });

  test('the editor is back at the faulty line after a run', async ({ page, learner }) => {
    await learner.open(page, sqlLab.path);
    await runCode(page, `SELECT ${'1,\n'.repeat(60)} nope`);
    await expect(verdict(page)).toContainText('line 61');
    await page.getByRole('tab', { name: 'Code' }).tap();
    await expect(page.locator('.cm-errorLine')).toBeInViewport({ ratio: 1 });
  });

  test('too many rows still show their start, with row numbers', async ({ page, learner }) => {
    await learner.open(page, sqlLab.path);
    await runCode(page, 'SELECT * FROM orders');
    await expect(verdict(page)).toContainText('more than 10,000 rows');
    await expect(result(page)).toContainText('200 of 10,000+ rows');
    await page.getByRole('columnheader', { name: 'order_id' }).hover();
    await page.mouse.wheel(20_000, 0);
    await expect(page.getByRole('columnheader', { name: 'fulfilment_cost' })).toBeInViewport();
    await expect(page.getByRole('rowheader', { name: '1', exact: true })).toBeInViewport();
  });
});

test('a tablet shows code, print and labelled rows together', async ({ newDevice, learner }) => {
  const page = await newDevice({ ...PHONE, viewport: { width: 820, height: 1180 } });
  await learner.open(page, pythonLab.path);
  await runCode(page, 'print(6 * 7)');
  await expect(result(page)).toContainText('42');
  await expect(verdict(page)).toBeHidden();

  await runCode(page, 'orders.net_amount.describe()');
  await expect(page.getByRole('rowheader', { name: '2 mean' })).toBeInViewport();
  await expect(editor(page)).toBeInViewport();
  await page.getByRole('radio', { name: 'Bar chart' }).tap();
  await expect(page.getByRole('img', { name: 'net_amount by index' })).toBeVisible();
});
