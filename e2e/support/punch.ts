import type { Page } from '@playwright/test';

export type MethodLabel = 'Tap tag' | 'Scan QR' | 'Nearby';

/** Opens the Punch tab and starts a punch in. */
export async function startPunchIn(page: Page, method: MethodLabel): Promise<void> {
  await page.getByRole('tab', { name: 'Punch', exact: true }).click();
  await page.getByRole('tab', { name: method }).click();
  await page.getByRole('button', { name: 'Punch in', exact: true }).click();
}

/** Goes from the result of a punch in, through Home, to a punch out by the remembered method. */
export async function startPunchOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Punch', exact: true }).click();
  await page.getByRole('button', { name: 'Punch out', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, punch out' }).click();
}
