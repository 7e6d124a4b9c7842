import type { Page } from '@playwright/test';

/** Presses the button whose whole accessible name is `name`, or matches it. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export async function openMoreRow(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, title);
}
