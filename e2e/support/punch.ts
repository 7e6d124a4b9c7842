import type { Page } from '@playwright/test';

import { pressButton } from './controls';

export type MethodLabel = 'Tap tag' | 'Scan QR' | 'Nearby';

/** Opens the Punch tab and starts a punch in. */
export async function startPunchIn(page: Page, method: MethodLabel): Promise<void> {
  await page.getByRole('tab', { name: 'Punch', exact: true }).click();
  await page.getByRole('tab', { name: method }).click();
  await pressButton(page, 'Punch in');
}

/** Goes from the result of a punch in, through Home, to a punch out by the remembered method. */
export async function startPunchOut(page: Page): Promise<void> {
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Punch', exact: true }).click();
  await pressButton(page, 'Punch out');
  await pressButton(page, 'Yes, punch out');
}
