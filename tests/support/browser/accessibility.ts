import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs axe, and describes each element that has a serious or critical violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` before every run, which a page needs only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'void 0' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // No page has a frame, and this mode does not open a second page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}
