import type { Page } from '@playwright/test';

import { openMoreRow, pressButton } from './controls';

export async function openPeopleImport(page: Page): Promise<void> {
  await openMoreRow(page, 'Invite from a list');
}

/** Pastes `rows` as a spreadsheet copies them, and asks for the preview. */
export async function previewRows(page: Page, rows: string[][]): Promise<void> {
  const text = rows.map((cells) => cells.join('\t')).join('\n');
  await page.getByRole('textbox', { name: 'People' }).fill(text);
  await pressButton(page, 'Preview');
}
