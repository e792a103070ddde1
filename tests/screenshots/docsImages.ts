import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { seedBackend } from '../../dev/seed/seedBackend';
import { SEED_PASSWORD } from '../../dev/seed/seedData';
import { REPOSITORY_ROOT } from '../../dev/server/processes';
import {
  closeSheet,
  fillField,
  getHeading,
  openSetting,
  openTab,
  pressButtons,
  waitForText,
  waitUntilStable,
} from './controls';
import { test } from './fixtures';

const MANAGER = { email: 'alex@example.com', password: SEED_PASSWORD };
const MECHANIC = { email: 'sam@example.com', password: SEED_PASSWORD };

// Pixels of a 390 x 844 screen at `deviceScaleFactor`.
const deviceScaleFactor = 1.5;
const SCREEN = { width: 585, height: 1266, radius: 54, gap: 30 };
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="${SCREEN.radius}"/></svg>`,
);

/** Screenshots that are saved side by side, as one image of docs/images/. */
class ScreenshotStrip {
  private readonly screenshots: Buffer[] = [];

  constructor(private readonly page: Page) {}

  async addScreenshot(): Promise<void> {
    await waitUntilStable(this.page);
    const screenshot = sharp(await this.page.screenshot({ animations: 'disabled' }));
    this.screenshots.push(await screenshot.composite([{ input: CORNER_MASK, blend: 'dest-in' }]).toBuffer());
  }

  async saveImage(fileName: string): Promise<void> {
    const { width, height, gap } = SCREEN;
    const getLeft = (index: number) => gap + index * (width + gap);
    const size = { width: getLeft(this.screenshots.length), height: height + 2 * gap };
    await sharp({ create: { ...size, channels: 3, background: '#64748b' } })
      .composite(this.screenshots.map((input, index) => ({ input, left: getLeft(index), top: gap })))
      .png({ palette: true })
      .toFile(path.join(REPOSITORY_ROOT, 'docs/images', fileName));
  }
}

const getJobCard = (page: Page) => page.getByRole('group', { name: 'Nora Whitfield' });
const pressQuickAction = (page: Page, name: string) =>
  getJobCard(page).getByRole('button', { name, exact: true }).click();

// The tests share one seed, whose jobs only the last of them changes.
test.describe.configure({ mode: 'serial' });
test.beforeAll(({ urls }) => seedBackend(urls.apiUrl));

test('overview', async ({ openDevice }) => {
  const { page } = await openDevice({ user: MANAGER, deviceScaleFactor });
  const strip = new ScreenshotStrip(page);
  await strip.addScreenshot();
  await pressButtons(page, /Nora Whitfield/);
  await strip.addScreenshot();
  await pressButtons(page, 'Back');
  await openTab(page, 'Map');
  await pressButtons(page, 'Marker: Theo Brandt');
  await strip.addScreenshot();
  await page.emulateMedia({ colorScheme: 'light' });
  await openTab(page, 'History');
  await strip.addScreenshot();
  await strip.saveImage('overview.png');
});

test('managing the shop', async ({ openDevice }) => {
  const { page } = await openDevice({ user: MANAGER, deviceScaleFactor, colorScheme: 'light' });
  const strip = new ScreenshotStrip(page);
  await pressButtons(page, /Nora Whitfield/, 'Edit job');
  await strip.addScreenshot();
  await pressButtons(page, 'Back', /^Nora Whitfield/);
  await strip.addScreenshot();
  await pressButtons(page, 'Back', 'Back');
  await openSetting(page, 'Workload');
  await strip.addScreenshot();
  await pressButtons(page, 'Back', 'Members', 'Invite a member', 'Mechanic');
  await waitForText(page, 'Mechanic invite');
  await strip.addScreenshot();
  await strip.saveImage('managing.png');
});

test('job work', async ({ openDevice }) => {
  const { page } = await openDevice({ user: MECHANIC, deviceScaleFactor });
  const strip = new ScreenshotStrip(page);
  await pressQuickAction(page, 'Status');
  await strip.addScreenshot();
  await closeSheet(page);
  await pressQuickAction(page, 'Checklist');
  await strip.addScreenshot();
  await pressButtons(page, 'Back', /Nora Whitfield/);
  await page.getByRole('button', { name: 'Photo 3' }).locator('img').waitFor();
  await getHeading(page, 'Photos').evaluate((element) => element.parentElement!.scrollIntoView());
  await strip.addScreenshot();
  await pressButtons(page, 'Back');
  await openTab(page, 'Map');
  await pressButtons(page, 'Plan route');
  await strip.addScreenshot();
  await strip.saveImage('job-work.png');
});

test('offline work', async ({ openDevice }) => {
  const device = await openDevice({ user: MECHANIC, deviceScaleFactor });
  const { page } = device;
  const strip = new ScreenshotStrip(page);
  await device.disconnectNetwork();
  await pressQuickAction(page, 'Note');
  await fillField(page, 'Your note', 'New chain fitted. Shifts cleanly under load on the test ride.');
  await strip.addScreenshot();
  await pressButtons(page, 'Save note', 'Dismiss message');
  await pressQuickAction(page, 'Checklist');
  await page.getByRole('checkbox', { name: 'Test ride' }).click();
  await pressButtons(page, 'Back');
  await strip.addScreenshot();
  await pressButtons(page, /^Sync status/);
  await strip.addScreenshot();
  await device.reconnectNetwork();
  await waitForText(page, 'All work sent');
  await strip.addScreenshot();
  await strip.saveImage('offline.png');
});
