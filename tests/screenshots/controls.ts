import type { Page } from '@playwright/test';

/** A string matches the whole label, or the title of a row whose label goes on with a comma. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name: typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name }).first();
}

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openSetting(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButtons(page, name);
}

export async function closeSheet(page: Page): Promise<void> {
  await pressButtons(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Sheets, toasts and the map are animated from JavaScript, so Playwright cannot skip their animations. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let previousHtml;
    do {
      previousHtml = document.body.innerHTML;
      for (let frameIndex = 0; frameIndex < 5; frameIndex++) await new Promise(requestAnimationFrame);
    } while (document.body.innerHTML !== previousHtml);
  });
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  // Focusing a field of a sheet that is still opening scrolls the sheet's container.
  await waitUntilStable(page);
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

export const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Keeps each request that matches `urlPattern` pending until the returned function is called. */
export async function pauseRequests(page: Page, urlPattern: string): Promise<() => void> {
  let resumeRequests!: () => void;
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumption.then(() => route.fallback()));
  return resumeRequests;
}
