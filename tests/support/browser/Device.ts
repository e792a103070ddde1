import type { Browser, BrowserContext, BrowserContextOptions, ConsoleMessage, Page } from '@playwright/test';

import { type Login, signInUser } from '../../../dev/seed/apiUser';
import { AIRPLANE_MODE_KEY, API_URL_KEY, CREDENTIALS_KEY, OPEN_URL_EVENT } from '../../../dev/standIns/pageContract';
import { DEFAULT_WORKSHOP_NAME } from '../workshop';
import type { PreviewUrls } from './previewServers';

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  colorScheme: 'dark',
};

const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

export interface DeviceOptions extends BrowserContextOptions {
  /** Opens the app with a new session of this user. Without it, the app opens signed out. */
  user?: Login;
  /** The organization that `user` picks, by default that of the `workshop` fixture. Null stays on the picker. */
  organizationName?: string | null;
}

async function buildStorageState({ apiUrl, previewUrl }: PreviewUrls, user: Login | undefined) {
  const localStorage = [{ name: API_URL_KEY, value: apiUrl }];
  if (user) {
    const { token, id: userId } = await signInUser(apiUrl, user);
    localStorage.push({ name: CREDENTIALS_KEY, value: JSON.stringify({ token, userId }) });
  }
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

/** One phone: a browser context with its own storage, session and network state. */
export class Device {
  /** Uncaught exceptions and console errors. */
  readonly errors: string[] = [];
  /** The URLs that the app handed to other apps, such as `tel:` links. None is opened. */
  readonly openedUrls: string[] = [];

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    private readonly urls: PreviewUrls,
  ) {}

  static async open(browser: Browser, urls: PreviewUrls, options: DeviceOptions = {}): Promise<Device> {
    const { user, organizationName = DEFAULT_WORKSHOP_NAME, ...contextOptions } = options;
    const storageState = await buildStorageState(urls, user);
    const context = await browser.newContext({
      ...PHONE_OPTIONS,
      timezoneId: process.env.TZ,
      storageState,
      ...contextOptions,
    });
    const device = new Device(context, await context.newPage(), urls);
    device.recordErrors();
    await device.recordOpenedUrls();
    const devTools = await context.newCDPSession(device.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await device.page.goto(urls.previewUrl);
    if (user && organizationName) {
      await device.page.getByRole('button', { name: organizationName }).click();
      await device.waitUntilSynced();
    }
    return device;
  }

  /** Needs a tab on screen, whose header shows the sync status. */
  async waitUntilSynced(): Promise<void> {
    await this.page.getByRole('button', { name: 'Sync status: Synced' }).waitFor();
  }

  /** Turns airplane mode on. Unlike `context.setOffline`, it lets the app's own files load, as they do on a phone. */
  async disconnectNetwork(): Promise<void> {
    await this.page.evaluate((key) => {
      localStorage.setItem(key, 'true');
      window.dispatchEvent(new Event('offline'));
    }, AIRPLANE_MODE_KEY);
    await this.blockBackend();
  }

  async reconnectNetwork(): Promise<void> {
    await this.unblockBackend();
    await this.page.evaluate((key) => {
      localStorage.removeItem(key);
      window.dispatchEvent(new Event('online'));
    }, AIRPLANE_MODE_KEY);
  }

  /** Makes the backend unreachable for this device, which keeps its network. */
  async blockBackend(): Promise<void> {
    await this.context.route(`${this.urls.apiUrl}/**`, (route) => route.abort('connectionrefused'));
    // A route affects only new requests, so an open long poll would still deliver a change.
    await this.page.evaluate(() => document.fonts.ready.then(() => window.stop()));
  }

  async unblockBackend(): Promise<void> {
    await this.context.unroute(`${this.urls.apiUrl}/**`);
  }

  private recordErrors(): void {
    this.context.on('weberror', (webError) => this.errors.push(webError.error().stack || webError.error().message));
    this.context.on('console', (message) => {
      if (message.type() === 'error' && !this.isFailedApiRequest(message))
        this.errors.push(`${message.text()} (${message.location().url})`);
    });
  }

  /** Chromium itself logs each failed request, also one whose failure the app handles. */
  private isFailedApiRequest(message: ConsoleMessage): boolean {
    return message.text().startsWith('Failed to load resource') && message.location().url.startsWith(this.urls.apiUrl);
  }

  private async recordOpenedUrls(): Promise<void> {
    await this.page.exposeFunction('recordOpenedUrl', (url: string) => this.openedUrls.push(url));
    await this.page.addInitScript(`
      addEventListener('${OPEN_URL_EVENT}', (event) => {
        event.preventDefault();
        recordOpenedUrl(event.detail);
      });
    `);
  }
}
