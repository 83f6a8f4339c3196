import {
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { APP_URL } from '../../stack/appUrl';
import type { Login } from '../../support/memory/openSession';
import { hasDownloaded, unsentWork } from './storedState';

export const SCREENS = { phone: { width: 390, height: 844 }, desk: { width: 1400, height: 860 } };

export type DeviceOptions = BrowserContextOptions & { width?: keyof typeof SCREENS | number };
export type Launch = (options: BrowserContextOptions) => Promise<BrowserContext>;

/** Firestore asks for this when its stream breaks or times out, and tests can reach no such host. */
const NETWORK_PROBE = /ERR_NAME_NOT_RESOLVED \(https:\/\/www\.google\.com\/images\/cleardot\.gif/;

/** A browser with storage and a network of its own. */
export class Device {
  page!: Page;
  private offline = false;
  private readonly complaints: string[] = [];
  private readonly allowed: RegExp[] = [NETWORK_PROBE];

  constructor(
    private readonly launch: Launch,
    private readonly options: DeviceOptions = {},
  ) {}

  get context(): BrowserContext {
    return this.page.context();
  }

  async open(url = '/'): Promise<Page> {
    const { width = 'phone', ...options } = this.options;
    const context = await this.launch({
      baseURL: APP_URL,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      viewport: typeof width === 'number' ? { ...SCREENS.phone, width } : SCREENS[width],
      offline: this.offline,
      ...options,
    });
    context.setDefaultTimeout(20_000);
    context.on('weberror', (event) => this.complaints.push(String(event.error().stack)));
    context.on('console', (message) => {
      if (!['error', 'warning'].includes(message.type())) return;
      this.complaints.push(`${message.text()} (${message.location().url})`);
    });
    this.page = context.pages()[0] ?? (await context.newPage());
    await this.page.goto(url);
    return this.page;
  }

  /** Starts on Sign in, and ends once the first download has finished. */
  async signIn({ email, password }: Login, { timeout = 45_000 } = {}): Promise<void> {
    expect(this.consoleProblems(), 'The app starts cleanly').toEqual([]);
    await this.page.getByLabel('E-mail address').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    const button = this.page.getByRole('button', { name: 'Sign in', exact: true });
    await button.click();
    await expect(button).toBeHidden({ timeout });
    await expect
      .poll(() => hasDownloaded(this.page), {
        message: 'First download',
        timeout,
        intervals: [100],
      })
      .toBe(true);
  }

  async waitUntilAppIsStored(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  /** Lets the app store itself first, as it would long before anyone reached a basement. */
  async goOffline(): Promise<void> {
    await this.waitUntilAppIsStored();
    // Chromium itself lists each request that the cut catches, and no page can stop it.
    this.allowConsole(/^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/);
    await this.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.setOffline(false);
  }

  /** Waits until the server has answered each saved change, and each saved file is uploaded. */
  async waitForSync({ timeout = 45_000 } = {}): Promise<void> {
    await expect
      .poll(() => unsentWork(this.page), { message: 'Unsent work', timeout, intervals: [200] })
      .toEqual([]);
  }

  /** Quits the browser and starts it again, online or offline as it was. Use the new page. */
  async reopen(url?: string): Promise<Page> {
    await this.close();
    return this.open(url);
  }

  async close(): Promise<void> {
    await this.context.close();
  }

  /** For a test that causes a failure on purpose, which the browser then logs. */
  allowConsole(message: RegExp): void {
    this.allowed.push(message);
  }

  consoleProblems(): string[] {
    return this.complaints.filter((text) => !this.allowed.some((message) => message.test(text)));
  }

  private async setOffline(offline: boolean): Promise<void> {
    this.offline = offline;
    await this.context.setOffline(offline);
  }
}
