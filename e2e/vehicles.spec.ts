import { randomUUID } from 'node:crypto';

import { logVehicle } from '../app/api/generated';
import { fillField, openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { Workplace } from './support/Workplace';

/** Logs an unknown truck for the employee, so that it waits for the supervisor. */
async function logUnknownVehicle({ guard, gate, employee }: Workplace, plate: string) {
  await logVehicle({
    client: guard.client,
    body: {
      id: randomUUID(),
      plate,
      type: 'truck',
      driver: 'Imran Shah',
      direction: 'in',
      gateId: gate.id,
      linkedUserId: employee.id,
    },
  });
}

test('check 8: an unknown vehicle waits, its approver is notified, and the guard sees the decision', async ({
  workplace: { guard, admin },
  openPhone,
}) => {
  const { page: approverPage } = await openPhone({ email: admin.email });
  const { page } = await openPhone({ email: guard.email });

  await openMoreRow(page, 'Vehicles');
  await pressButton(page, 'Log a vehicle');
  await fillField(page, 'Number plate', 'KA 05 MX 2291');
  await pressButton(page, 'Ask for approval');
  await expect(page.getByText('Waiting on Grace Adeyemi')).toBeVisible();

  await pressButton(approverPage, 'Notifications, 1 unread');
  await pressButton(approverPage, /A vehicle is waiting.*KA 05 MX 2291/);
  await pressButton(approverPage, 'Approve KA 05 MX 2291');

  await expect(page.getByRole('heading', { name: 'Entry approved' })).toBeVisible();
});

test('a registered plate fills the form, enters at once and leaves with one tap', async ({
  workplace,
  openPhone,
}) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Vehicles');
  await pressButton(page, 'Known vehicles');
  await pressButton(page, 'Add a vehicle');
  await fillField(page, 'Number plate', 'HH AB 4410');
  await fillField(page, 'Usual driver (optional)', 'Elif Demir');
  await pressButton(page, 'Save vehicle');
  await expect(page.getByRole('button', { name: /^HH AB 4410/ })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Log a vehicle');
  await fillField(page, 'Number plate', 'hh-ab4410');
  await expect(page.getByLabel('Driver', { exact: true })).toHaveValue('Elif Demir');
  await pressButton(page, 'Log entry');
  await expect(page.getByRole('tab', { name: 'Inside 1' })).toBeVisible();
  await pressButton(page, 'Exit hh-ab4410');

  await expect(page.getByRole('tab', { name: 'Inside', exact: true })).toBeVisible();
});

test('an exit removes a waiting vehicle from Approvals', async ({ workplace, openPhone }) => {
  await logUnknownVehicle(workplace, 'KA 05 MX 2291');
  const { page: approverPage } = await openPhone({ email: workplace.supervisor.email });
  const { page } = await openPhone({ email: workplace.guard.email });
  await expect(approverPage.getByRole('tab', { name: 'Approvals, 1 waiting' })).toBeVisible();

  await openMoreRow(page, 'Vehicles');
  await page.getByRole('tab', { name: 'Waiting 1' }).click();
  await pressButton(page, /^KA 05 MX 2291/);
  await pressButton(page, 'Log exit KA 05 MX 2291');

  await expect(page.getByRole('heading', { name: 'Request cancelled' })).toBeVisible();
  await expect(approverPage.getByRole('tab', { name: 'Approvals', exact: true })).toBeVisible();
});
