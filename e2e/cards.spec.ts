import type { Page } from '@playwright/test';

import { getCardCounts, revokeCard } from '../app/api/generated';
import { encodeCardPayload } from '../app/utils/cardCode';
import { issueCardTo, readShownCard } from './support/cards';
import { fillField, openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function readShownPayload(page: Page) {
  const { number, code } = await readShownCard(page);
  return encodeCardPayload({
    cardNumber: number.replaceAll(' ', ''),
    totpCode: code.replaceAll(' ', ''),
  });
}

test('check 10: the code of a revoked card is denied at the gate', async ({
  workplace,
  openPhone,
}) => {
  const { admin, employee, guard } = workplace;
  const { id } = await issueCardTo(workplace, employee);
  const guardPhone = await openPhone({ email: guard.email, cameraTarget: 'none' });
  await openMoreRow(guardPhone.page, 'Scanner');
  const holderPhone = await openPhone({ email: employee.email });
  await openMoreRow(holderPhone.page, 'My card');
  await guardPhone.presentCode(await readShownPayload(holderPhone.page));
  await expect(guardPhone.page.getByRole('heading', { name: 'Access granted' })).toBeVisible();
  await pressButton(guardPhone.page, 'Scan next');
  // Offline, the holder's phone does not learn of the revocation and keeps showing codes.
  await holderPhone.updateSettings({ isOnline: false });

  await revokeCard({ client: admin.client, path: { id }, body: { reason: 'other' } });
  await guardPhone.presentCode(await readShownPayload(holderPhone.page));

  await expect(guardPhone.page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await expect(guardPhone.page.getByText('This card was revoked')).toBeVisible();
});

test('a revocation changes My Card on another phone without a refresh', async ({
  workplace,
  openPhone,
}) => {
  await issueCardTo(workplace, workplace.employee);
  const { page: holderPage } = await openPhone({ email: workplace.employee.email });
  await openMoreRow(holderPage, 'My card');
  const qrCode = holderPage.getByRole('img', { name: 'QR code of your card' });
  await qrCode.waitFor();
  const { page } = await openPhone({ email: workplace.admin.email });

  await openMoreRow(page, 'Cards');
  await pressButton(page, /Elif Demir/);
  await pressButton(page, 'Revoke');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await pressButton(page, 'Revoke card');

  await expect(holderPage.getByText('This card was revoked')).toBeVisible();
  await expect(qrCode).toBeHidden();
});

test('a guard without a camera types the code of a phone that restarted offline', async ({
  workplace,
  openPhone,
}) => {
  await issueCardTo(workplace, workplace.employee);
  const { page } = await openPhone({ email: workplace.guard.email, cameraPermission: 'denied' });
  await openMoreRow(page, 'Scanner');
  await pressButton(page, 'Type code');
  const holderPhone = await openPhone({ email: workplace.employee.email });
  await openMoreRow(holderPhone.page, 'My card');
  await readShownCard(holderPhone.page);
  await holderPhone.updateSettings({ isOnline: false });
  await holderPhone.launchApp();
  await openMoreRow(holderPhone.page, 'My card');

  const { number, code } = await readShownCard(holderPhone.page);
  await fillField(page, 'Card number', number);
  await fillField(page, 'Current code', code);
  await pressButton(page, 'Check card');

  await expect(page.getByText(/^Punched in at/)).toBeVisible();
});

test('an admin issues cards to everyone without one', async ({ workplace, openPhone }) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Cards');

  await pressButton(page, 'Issue');
  await page.getByRole('radio', { name: 'Everyone without a card' }).click();
  await pressButton(page, 'Issue cards');

  await expect(page.getByRole('tab', { name: 'Active 4' })).toBeVisible();
  const { data: counts } = await getCardCounts({ client: workplace.admin.client });
  expect(counts.missingCount).toBe(0);
});
