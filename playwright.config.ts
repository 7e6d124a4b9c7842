import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import type { SceneOptions } from './e2e/support/fixtures';

export default defineConfig<SceneOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    // states.scenes.ts repeats on every screen the shared states that other scenes already audit.
    { name: 'accessibility', testMatch: '*.scenes.ts', testIgnore: 'states.scenes.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', use: { savesScreenshots: true } },
  ],
});
