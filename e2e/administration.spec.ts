import { getMe } from '../app/api/generated';
import { fillField, openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a role change appears in the audit log', async ({ workplace, openPhone }) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'People');

  await pressButton(page, /^Elif Demir/);
  await pressButton(page, 'Edit');
  await page.getByRole('checkbox', { name: 'Supervisor' }).click();
  await pressButton(page, 'Save changes');
  await page.getByRole('heading', { name: 'Person', exact: true }).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');

  await expect(page.getByText(/Elif Demir.*roles.*supervisor/i)).toBeVisible();
});

test('a deactivated person is signed out at once', async ({ workplace, openPhone }) => {
  const employeePhone = await openPhone({ email: workplace.employee.email });
  await employeePhone.page.getByRole('tab', { name: 'More' }).waitFor();
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'People');

  await pressButton(page, /^Elif Demir/);
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Deactivate Elif');

  await expect(employeePhone.page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a policy change reaches the employees', async ({ workplace, openPhone }) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Policy');

  await pressButton(page, 'Time zone');
  await fillField(page, 'Search the list', 'hamburg');
  await page.getByRole('radio', { name: 'Berlin, Germany' }).click();
  await fillField(page, 'Punch out automatically after', '10');
  await fillField(page, 'Keep photos and positions for', '30');
  await pressButton(page, 'Save policy');

  await page.getByText('Policy saved').waitFor();
  const { data } = await getMe({ client: workplace.employee.client });
  expect(data.organization).toMatchObject({
    timezone: 'Europe/Berlin',
    autoPunchOutHours: 10,
    retentionDays: 30,
  });
});
