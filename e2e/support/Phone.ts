import type { Browser, Page, Route } from '@playwright/test';

import { SESSION_TOKEN_KEY } from '../../app/store/sessionStore';
import type { DevApi } from '../../dev/DevApi';
import type { DeviceSettings } from '../../dev/device/deviceSettings';
import { getStorageKeys } from '../../dev/device/storageKeys';
import { getServerUrls } from './serverUrls';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export interface PhoneOptions extends Partial<DeviceSettings> {
  /** Starts signed in as this user, at the first gate of their organization. */
  email?: string;
  /** Applies `holdRequests` to this path before the app starts. */
  heldPathPrefix?: string;
}

/** The preview in a browser context of its own, which is one simulated phone. */
export class Phone {
  private readonly heldRoutes: Route[] = [];

  private constructor(readonly page: Page) {}

  static async create(browser: Browser, devApi: DevApi, options: PhoneOptions): Promise<Phone> {
    const { email, heldPathPrefix, ...settings } = options;
    const storageKeys = getStorageKeys();
    const [gate = null] = await devApi.listGates(email ?? '');
    const localStorage = [
      { name: storageKeys.settings, value: JSON.stringify({ gate, ...settings }) },
    ];
    if (email !== undefined) {
      const token = await devApi.createSession(email);
      localStorage.push({ name: storageKeys.secure + SESSION_TOKEN_KEY, value: token });
    }

    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      reducedMotion: 'reduce',
      storageState: {
        cookies: [],
        origins: [{ origin: getServerUrls().previewUrl, localStorage }],
      },
    });
    const phone = new Phone(await context.newPage());
    if (heldPathPrefix !== undefined) await phone.holdRequests(heldPathPrefix);
    return phone;
  }

  /** Starts the app, or kills and restarts it. Storage and settings are kept. */
  async launchApp(): Promise<void> {
    const { previewUrl, apiUrl, devApiUrl } = getServerUrls();
    await this.page.goto(
      `${previewUrl}?${new URLSearchParams({ view: 'app', apiUrl, devApiUrl })}`,
    );
  }

  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((value) => window.previewDevice.updateSettings(value), changes);
  }

  /** Waits until the camera or the NFC reader runs, then holds `code` in front of it. */
  async presentCode(code: string): Promise<void> {
    await this.page.waitForFunction(() => {
      const { camera, nfc } = window.previewDevice.fakes;
      return camera.isRunning || nfc.isReading;
    });
    await this.page.evaluate((value) => window.previewDevice.presentCode(value), code);
  }

  /** Makes every camera view that opens from now on report an error. */
  async failCamera(): Promise<void> {
    await this.page.waitForFunction(() => window.previewDevice !== undefined);
    await this.page.evaluate(() => {
      window.previewDevice.fakes.camera.error = new Error('Camera is in use');
    });
  }

  /** Leaves requests whose path starts with `pathPrefix` unanswered. */
  async holdRequests(pathPrefix: string): Promise<void> {
    await this.page.route(matchApiPath(pathPrefix), (route) => this.heldRoutes.push(route));
  }

  /** Answers the requests that `holdRequests` has held so far as a failing proxy would. */
  async failHeldRequests(): Promise<void> {
    await Promise.all(this.heldRoutes.splice(0).map((route) => route.fulfill({ status: 500 })));
  }

  /** Answers requests whose path starts with `pathPrefix` as a failing proxy would. */
  async failRequests(pathPrefix: string): Promise<void> {
    await this.page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 500 }));
  }

  /** Answers requests whose path starts with `pathPrefix` with `json`. */
  async stubRequests(pathPrefix: string, json: unknown): Promise<void> {
    await this.page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ json }));
  }

  /** Undoes `holdRequests`, `failRequests` and `stubRequests` for later requests. */
  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}

/** `{id}` in `pathPrefix` matches any UUID. */
function matchApiPath(pathPrefix: string): (url: URL) => boolean {
  return (url) =>
    url.href.replace(UUID_PATTERN, '{id}').startsWith(getServerUrls().apiUrl + pathPrefix);
}
