import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('Approvals with requests of every kind', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'ravi@example.com' });
  const { page } = phone;
  const firstRejectButton = page.getByRole('button', { name: /^Reject / }).first();
  await page.getByRole('tab', { name: 'Approvals' }).click();

  for (const kind of ['Leave', 'Visitors', 'Vehicles', 'Attendance']) {
    await page.getByRole('tab', { name: kind }).click();
    await expect(firstRejectButton).toBeVisible();
    await captureScene(page, kind.toLowerCase());
  }

  await firstRejectButton.click();
  await pressButton(page, 'Reject');
  await captureScene(page, 'reject');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Select');
  await page.getByRole('checkbox').first().click();
  await captureScene(page, 'select');
  await pressButton(page, 'Cancel');

  await phone.updateSettings({ isOnline: false });
  await expect(firstRejectButton).toBeDisabled();
  await captureScene(page, 'offline');
  await phone.updateSettings({ isOnline: true });

  await pressButton(page, 'History');
  await expect(page.getByText(/^Rejected by/).first()).toBeVisible();
  await captureScene(page, 'history');
});

test('Approvals without requests', async ({ workplace, openPhone, captureScene }) => {
  const phone = await openPhone({ email: workplace.supervisor.email });
  const { page } = phone;

  await page.getByRole('tab', { name: 'Approvals' }).click();
  await expect(page.getByText(/need your decision will appear here/)).toBeVisible();
  await captureScene(page, 'empty');

  await phone.failRequests('/approvals?');
  await page.getByRole('tab', { name: 'Leave' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'error');

  await phone.holdRequests('/approvals?');
  await page.getByRole('tab', { name: 'Vehicles' }).click();
  await captureScene(page, 'loading');
});
