import { expect, test as baseTest } from '@playwright/test';

import { Workshop } from '../workshop';
import { Device, type DeviceOptions } from './Device';
import type { PreviewUrls } from './previewServers';

interface Fixtures {
  urls: PreviewUrls;
  /** A new organization, Lakeside Cycles, whose only member is its manager. */
  workshop: Workshop;
  /** An uncaught exception or a console error on any opened device fails the test. */
  openDevice(options?: DeviceOptions): Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  urls: { apiUrl: process.env.TEST_API_URL!, previewUrl: process.env.TEST_PREVIEW_URL! },

  workshop: async ({ urls }, provide) => provide(await Workshop.create(urls.apiUrl)),

  async openDevice({ browser, urls }, provide) {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = await Device.open(browser, urls, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    const errors = devices.flatMap((device) => device.errors);
    expect(errors, 'uncaught exceptions and console errors').toEqual([]);
  },
});

export { expect };
