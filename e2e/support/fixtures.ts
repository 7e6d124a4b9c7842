import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';

import { DevApi } from '../../dev/DevApi';
import { Phone, type PhoneOptions } from './Phone';
import { auditScene, saveScene } from './scenes';
import { getServerUrls } from './serverUrls';
import { createWorkplace, type Workplace } from './Workplace';

export interface SceneOptions {
  savesScreenshots: boolean;
}

interface Fixtures {
  devApi: DevApi;
  workplace: Workplace;
  /** Launches the app on a new phone. An uncaught exception in it fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Saves what `page` shows as the scene `name` with `savesScreenshots`, and audits it without. */
  captureScene: (page: Page, name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures & SceneOptions>({
  savesScreenshots: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  devApi: ({}, provide) => provide(new DevApi(getServerUrls().devApiUrl)),

  workplace: async ({ devApi }, provide) => provide(await createWorkplace(devApi)),

  openPhone: async ({ browser, devApi }, provide) => {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options = {}) => {
      const phone = await Phone.create(browser, devApi, options);
      phones.push(phone);
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await phone.launchApp();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },

  captureScene: ({ savesScreenshots }, provide, { file }) => {
    const outputDirectory = path.join('screenshots', path.basename(file, '.scenes.ts'));
    return provide((page, name) =>
      savesScreenshots ? saveScene(page, path.join(outputDirectory, name)) : auditScene(page, name),
    );
  },
});

export { expect };
