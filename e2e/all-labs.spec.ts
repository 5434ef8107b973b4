import { labLanguageSchema } from '@datacairn/core/check';
import { expect, test } from '@playwright/test';

import { checkSolutions } from '../bench/support/checks';
import { engineSite } from '../bench/support/site';

// Expected results are made in Node. This shows that a browser arrives at the same ones.
for (const language of labLanguageSchema.options) {
  test(`every ${language} lab accepts its own solution, on the data and the twin`, async ({
    page,
  }) => {
    test.slow();
    await page.goto(`${await engineSite()}/ours.html`);
    const labs = await checkSolutions(page, language);
    expect(labs.length).toBeGreaterThan(0);
    expect(labs.filter(({ verdict }) => verdict.kind !== 'correct')).toEqual([]);
  });
}
