import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Lists each violated accessibility rule with the offending elements. */
export async function findViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations.map(({ id, nodes }) => [id, nodes.map(node => node.html)]);
}
