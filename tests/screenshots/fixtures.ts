import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { registerUser } from '../../dev/seed/apiUser';
import { REPOSITORY_ROOT } from '../../dev/server/processes';
import { listSeriousViolations } from '../support/browser/accessibility';
import { expect, test as acceptanceTest } from '../support/browser/fixtures';
import { buildRegistration, Workshop } from '../support/workshop';
import { waitUntilStable } from './controls';
import { createSample, MANAGER_NAME, ORGANIZATION_NAME, type Sample } from './sample';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

// Each variant differs from the previous one in one setting, since every change renders the app again.
const VARIANTS = [
  { colorScheme: 'dark', viewport: LARGE_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: LARGE_VIEWPORT },
] as const;

export const test = acceptanceTest.extend<{ sample: Sample }>({
  async workshop({ urls }, provide) {
    const manager = await registerUser(urls.apiUrl, buildRegistration(MANAGER_NAME));
    await provide(await Workshop.create(urls.apiUrl, ORGANIZATION_NAME, manager));
  },

  sample: async ({ workshop }, provide) => provide(await createSample(workshop)),
});

/**
 * Saves the state on screen at each viewport in each theme, and checks it with axe in each theme.
 * `scrollTarget` is scrolled to the top of its container first.
 */
export async function captureState(page: Page, stateName: string, scrollTarget?: Locator): Promise<void> {
  const topic = path.basename(test.info().file, '.spec.ts');
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await scrollTarget?.evaluate((element) => element.scrollIntoView());
    const fileName = `${stateName}-${viewport.width}-${colorScheme}.jpg`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, topic, fileName), quality: 92, caret: 'initial' });
    if (viewport === LARGE_VIEWPORT) expect.soft(await listSeriousViolations(page), fileName).toEqual([]);
  }
}
