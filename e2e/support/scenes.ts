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

async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({ path: `${pathPrefix}.${viewport.width}.png` });
  }
}

/** Audits `page` with axe-core in both themes, and saves screenshots if given a directory. */
export async function inspectScene(
  page: Page,
  name: string,
  outputDirectory: string | undefined,
): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    if (outputDirectory) await saveScreenshots(page, `${outputDirectory}/${name}.${colorScheme}`);
    const violations = await listSeriousViolations(page);
    expect.soft(violations, `accessibility of scene ${name}, ${colorScheme}`).toEqual([]);
  }
}
