import { revokeCard } from '../../app/api/generated';
import { issueCardTo } from '../support/cards';
import { openMoreRow, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('my card', async ({ workplace, openPhone, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email });
  const { page } = phone;
  await openMoreRow(page, 'My card');
  await page.getByText('No card yet').last().waitFor();
  await captureScene(page, 'my-card-none');

  const { id } = await issueCardTo(workplace, workplace.employee);
  await page.getByText('Show this code to the guard').waitFor();
  await captureScene(page, 'my-card');

  await pressButton(page, 'Present by NFC');
  await captureScene(page, 'my-card-nfc');

  await page.evaluate(() => window.previewDevice.fakes.cardEmulation.emitRead());
  await page.getByText('Card read.').waitFor();
  await captureScene(page, 'my-card-nfc-read');

  await revokeCard({ client: workplace.admin.client, path: { id }, body: { reason: 'other' } });
  await page.getByText('This card was revoked').waitFor();
  await captureScene(page, 'my-card-revoked');
});

test('my card near its expiry, offline', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'ivy@example.com', nfcStatus: 'unsupported' });
  await openMoreRow(phone.page, 'My card');
  await phone.page.getByText('Show this code to the guard').waitFor();
  await phone.updateSettings({ isOnline: false });
  await captureScene(phone.page, 'my-card-expiring');
});

test('my card after its expiry', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'nina@example.com' });
  await openMoreRow(page, 'My card');
  await page.getByText('This card has expired').waitFor();
  await captureScene(page, 'my-card-expired');
});

test('card administration', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'mira@example.com' });
  await openMoreRow(page, 'Cards');
  await page.getByRole('button', { name: /Daniel Kim/ }).waitFor();
  await captureScene(page, 'list');

  await pressButton(page, /Daniel Kim/);
  await page.getByText('Denied: code already used').waitFor();
  await captureScene(page, 'card');

  await pressButton(page, 'Revoke');
  await captureScene(page, 'revoke');
  await pressButton(page, 'Keep card');

  await pressButton(page, 'Replace');
  await page.getByText(/This replaces card/).waitFor();
  await captureScene(page, 'replace');
  await pressButton(page, 'Back');
  await page.getByText(/This replaces card/).waitFor({ state: 'detached' });
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: /No card/ }).click();
  await page.getByText(/people have no card/).waitFor();
  await captureScene(page, 'list-no-card');

  await page.getByRole('tab', { name: 'Revoked' }).click();
  await pressButton(page, /Leo Santos/);
  await page.getByText('Denied: card revoked').waitFor();
  await captureScene(page, 'card-revoked');
});

test('card administration in a new organization', async ({
  workplace,
  openPhone,
  captureScene,
}) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Cards');
  await page.getByText(/so that guards can verify/).waitFor();
  await captureScene(page, 'list-empty');

  await pressButton(page, 'Issue cards');
  await page.getByRole('radio', { name: 'One person' }).waitFor();
  await captureScene(page, 'issue-to-everyone');
});
