import { fillField, openMoreRow, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('the lists and logs of a guard', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'omar@example.com' });

  await openMoreRow(page, 'Vehicles');
  await expect(page.getByRole('button', { name: 'Exit KA 01 AB 4410' })).toBeVisible();
  await captureScene(page, 'inside');

  await page.getByRole('tab', { name: 'History' }).click();
  const rejectedRow = page.getByRole('button', { name: /^TN 09 BZ 5546/ });
  await expect(rejectedRow).toBeVisible();
  await captureScene(page, 'history');

  await rejectedRow.click();
  await expect(page.getByRole('heading', { name: 'Entry rejected' })).toBeVisible();
  await captureScene(page, 'log-rejected');

  await pressButton(page, 'Back');
  await pressButton(page, /^KA 05 MX 2291/);
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await captureScene(page, 'log-waiting');
});

test('the form of a guard', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'omar@example.com' });
  await openMoreRow(page, 'Vehicles');
  await pressButton(page, 'Log a vehicle');

  await fillField(page, 'Number plate', 'KA 01 AB 4410');
  await expect(page.getByText('Known vehicle. No approval needed.')).toBeVisible();
  await captureScene(page, 'form-known');

  await fillField(page, 'Number plate', 'DL 8C AF 5030');
  await expect(page.getByRole('button', { name: 'Ask for approval' })).toBeVisible();
  await captureScene(page, 'form-unknown');

  await pressButton(page, 'Here for (optional)');
  await expect(page.getByRole('radio', { name: 'Arjun Patel' })).toBeAttached();
  await captureScene(page, 'form-link');
});

test('the register of an admin', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'mira@example.com' });
  await openMoreRow(page, 'Vehicles');

  await pressButton(page, 'Known vehicles');
  const row = page.getByRole('button', { name: /^KA 02 JP 3308/ });
  await expect(row).toBeVisible();
  await captureScene(page, 'register');

  await row.click();
  await expect(page.getByRole('button', { name: 'Remove vehicle' })).toBeVisible();
  await captureScene(page, 'register-form');
});

test('no vehicles', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.guard.email });

  await openMoreRow(page, 'Vehicles');
  await expect(page.getByText(/until they leave/)).toBeVisible();
  await captureScene(page, 'empty');
});
