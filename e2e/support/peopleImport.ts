import type { Page } from '@playwright/test';

export async function openPeopleImport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Invite from a list' }).click();
}

/** Pastes `rows` as a spreadsheet copies them, and asks for the preview. */
export async function previewRows(page: Page, rows: string[][]): Promise<void> {
  const text = rows.map((cells) => cells.join('\t')).join('\n');
  await page.getByRole('textbox', { name: 'People' }).fill(text);
  await page.getByRole('button', { name: 'Preview' }).click();
}
