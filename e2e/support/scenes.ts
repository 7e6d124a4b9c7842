import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './Phone';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
// React Native animates sheets and toasts in JavaScript, where Playwright cannot observe the end.
const ANIMATION_DURATION_MS = 350;

async function waitForLayout(page: Page): Promise<void> {
  for (let frame = 0; frame < 4; frame += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Calls `inspectPage` in the dark and then the light theme, which stays applied. */
async function visitColorSchemes(
  page: Page,
  inspectPage: (colorScheme: string) => Promise<void>,
): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await inspectPage(colorScheme);
  }
}

/** Fails the test if axe-core finds a serious violation on `page` in either theme. */
export async function auditScene(page: Page, name: string): Promise<void> {
  await visitColorSchemes(page, async (colorScheme) => {
    await waitForLayout(page);
    const violations = await listSeriousViolations(page);
    expect.soft(violations, `accessibility of scene ${name}, ${colorScheme}`).toEqual([]);
  });
}

/** Writes `<pathPrefix>.<theme>.<width>.png` for both themes and both phone sizes. */
export async function saveScene(page: Page, pathPrefix: string): Promise<void> {
  await visitColorSchemes(page, async (colorScheme) => {
    for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await waitForLayout(page);
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${viewport.width}.png` });
    }
  });
}
