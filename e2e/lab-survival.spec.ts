import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { cell, expectCode, pythonLab, result, runCode, sqlLab, verdict } from './support/lab';
import { button, shown, writeCode } from './support/screens';
import type { Site } from './support/site';

const ENDLESS_SQL =
  'SELECT count(*) FROM range(9000000) a(x), range(9000000) b(y) WHERE x * y % 7 = 3';
const PROBE = '/asked-by-learner-code';
/** Long enough for an engine to restart on a busy machine. */
const PATIENT = { timeout: 90_000 };

let answer = 1000;

async function expectNextRunWorks(page: Page, prefix: string) {
  await runCode(page, `${prefix}${answer++} + 1`);
  await expect(cell(page, String(answer))).toBeVisible(PATIENT);
}

function survivalTrial(page: Page, prefix: string) {
  return (name: string, code: string, message: string | RegExp) =>
    test.step(name, async () => {
      await runCode(page, code);
      await expect(verdict(page)).toContainText(message, PATIENT);
      await expectCode(page, code);
      await expectNextRunWorks(page, prefix);
    });
}

/** The requests for the probe address that reach the test's own server. */
function watchForProbe(site: Site) {
  const seen: string[] = [];
  site.server.app.server.on('request', ({ url = '' }) => url.includes(PROBE) && seen.push(url));
  return seen;
}

test('no SQL takes the app down', async ({ page, learner, site }) => {
  const probes = watchForProbe(site);
  const survives = survivalTrial(page, 'SELECT ');
  await learner.open(page, sqlLab.path);

  await survives('an endless query', ENDLESS_SQL, 'Query took too long');
  await survives(
    'filling memory',
    "SELECT list(repeat('x', 999999) || i) FROM range(9999) t(i)",
    'ran out of memory',
  );
  await survives(
    'a 100 MB cell',
    "SELECT repeat('x', 100000000)",
    /too much text|ran out of memory/,
  );
  await survives('too many rows', 'FROM orders', 'more than 10,000 rows');
  await survives('a write', 'DELETE FROM orders', 'read-only');
  await survives(
    'asking for a URL',
    `FROM read_csv('${site.url}${PROBE}.csv')`,
    'stopped with an error',
  );
  expect(probes).toEqual([]);

  await test.step('Stop', async () => {
    await runCode(page, ENDLESS_SQL);
    await button(page, 'Stop').click();
    await expect(verdict(page)).toContainText('You stopped this run');
    await expectNextRunWorks(page, 'SELECT ');
  });

  await test.step('ten fast presses on Run', async () => {
    await writeCode(page, 'SELECT 6 * 7 AS pressed');
    await button(page, 'Run').click({ clickCount: 10 });
    await expect(result(page)).toContainText(/pressed|You stopped this run/);
    await expectNextRunWorks(page, 'SELECT ');
  });

  await test.step('leaving mid-run', async () => {
    await runCode(page, ENDLESS_SQL);
    await expect(shown(page, 'Running your code…')).toBeVisible();
    await shown(page, 'Reading').click();
    await expect(button(page, 'Stop')).toBeHidden();
    await shown(page, `Lab ${sqlLab.order}`).first().click();
    await expectCode(page, ENDLESS_SQL);
    await expectNextRunWorks(page, 'SELECT ');
  });
});

test('no Python takes the app down', async ({ page, learner, site }) => {
  test.slow();
  const probes = watchForProbe(site);
  const survives = survivalTrial(page, '');
  await learner.open(page, pythonLab.path);

  await survives('deep recursion', 'f = lambda n: f(n + 1)\nf(0)', 'RecursionError');
  await survives('sys.exit()', 'import sys\nsys.exit()', 'exit');
  await survives(
    'asking for a URL',
    `import js\njs.fetch('${site.url}${PROBE}')`,
    'stopped with an error',
  );
  await survives(
    "reading the app's storage",
    'import js\njs.localStorage.length',
    'stopped with an error',
  );
  await survives('a 100 MB cell', "'x' * 100_000_000", /too much text|ran out of memory/);
  await survives(
    'filling memory',
    '[bytearray(50_000_000) for _ in range(999)]',
    'ran out of memory',
  );
  expect(probes).toEqual([]);

  await test.step('endless printing', async () => {
    await runCode(page, "while True: print('again')");
    await expect(verdict(page)).toContainText('Query took too long', PATIENT);
    await expect(result(page)).toContainText('Printed output, cut at 64 KB');
    await expectNextRunWorks(page, '');
  });
});
