import { expect, test } from './support/fixtures';
import { cell, expectCode, result, runCode, sqlLab } from './support/lab';
import { button, editor, passLab, shown, writeCode } from './support/screens';

const BY_YEAR = 'SELECT year(ordered_at) AS year, hub, count(*) AS orders FROM orders GROUP BY ALL';

test('a query is charted, saved, and found on a second device', async ({
  page,
  learner,
  newDevice,
}) => {
  await learner.open(page, '/playground');
  await runCode(page, 'SELECT list_price, length(product_name) AS letters FROM products');
  await page.getByRole('radio', { name: 'Scatter chart' }).click();
  await expect(page.getByRole('img', { name: 'letters by list_price' })).toBeVisible();

  await runCode(page, BY_YEAR);
  for (const chart of ['Bar chart', 'Line chart', 'Heat map']) {
    await page.getByRole('radio', { name: chart }).click();
    await expect(page.getByRole('img', { name: `${chart}: orders by` })).toContainText('2024');
  }
  await page.getByRole('radio', { name: 'Table' }).click();
  await expect(cell(page, 'Bern').first()).toBeVisible();

  await button(page, 'Save').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('Enter a name of 1 to 80 characters.');
  await dialog.getByRole('textbox', { name: 'Name' }).fill('Orders <by> year');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Snippet saved')).toBeVisible();

  const other = await newDevice();
  await learner.open(other, '/playground');
  await button(other, 'Snippets').click();
  await button(other, /^Orders <by> year/).click();
  await expectCode(other, BY_YEAR);

  await button(other, 'Snippets').click();
  await button(other, 'Delete Orders <by> year').click();
  await button(other, 'Delete snippet').click();
  await button(page, 'Snippets').click();
  await expect(dialog).toContainText('No snippets yet');
});

test('an example runs at one press, and the code that it covers is kept', async ({
  page,
  learner,
}) => {
  await learner.open(page, '/playground');
  await writeCode(page, '-- half a thought');
  await page.getByRole('group', { name: 'Example questions' }).getByRole('button').first().click();
  await expect(result(page)).toContainText(/\d+ rows/);

  await page.getByRole('tab', { name: 'Python' }).click();
  await editor(page).click();
  await page.keyboard.type('if True:\nx = 1');
  await expectCode(page, 'if True:\n    x = 1');

  await page.reload();
  await button(page, 'History').click();
  await button(page, /^-- half a thought/).click();
  await expectCode(page, '-- half a thought');
  await page.getByRole('tab', { name: 'Python' }).click();
  await expectCode(page, 'if True:\n    x = 1');
});

test('the grid shows values as they are, across 50 columns', async ({ page, learner }) => {
  await learner.open(page, '/playground');
  const fillers = Array.from({ length: 46 }, (_, index) => `i AS filler_${index}`);
  await runCode(
    page,
    `SELECT NULL AS a, 12.50 AS b, 76100000000000017 AS c, repeat('long ', 20) || 'end' AS d, ${fillers.join()} FROM range(1234) t(i)`,
  );
  await expect(result(page)).toContainText('200 of 1,234 rows');
  for (const text of ['NULL', '12.50', '76100000000000017'])
    await expect(cell(page, text).first()).toBeVisible();

  await button(page, /^long long/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('long end');
  await button(page, 'Close').click();

  await cell(page, 'NULL').first().hover();
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByRole('rowheader', { name: '200' })).toBeVisible();
  await page.getByRole('columnheader', { name: 'b', exact: true }).hover();
  await page.mouse.wheel(20_000, 0);
  await expect(page.getByRole('columnheader', { name: 'filler_45' })).toBeInViewport();
});

test('a passed lab opens in the Playground, where Pro datasets stay locked', async ({
  page,
  learner,
}) => {
  await learner.open(page, sqlLab.path);
  await passLab(page, sqlLab.solution);
  await button(page, 'Open in Playground').click();
  await expect(page).toHaveURL('/playground');
  await expectCode(page, sqlLab.solution);
  await button(page, 'Run').click();
  await expect(result(page)).toContainText(`${sqlLab.expected.rows.length} rows`);

  await button(page, 'Dataset: shop').click();
  await page.getByRole('radio', { name: /^growth Pro/ }).click();
  await expect(button(page, /^Subscribe/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(sqlLab.path);
});
