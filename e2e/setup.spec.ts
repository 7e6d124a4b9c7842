import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { requestMailedCode } from './support/signIn';
import { createOrganization, createUniqueEmail } from './support/Workplace';

test('a new organization goes from the set-up guide to an employee’s first punch', async ({
  devApi,
  openPhone,
}) => {
  const admin = await createOrganization(devApi);
  const employeeEmail = createUniqueEmail();
  const { page } = await openPhone({ email: admin.email });

  await test.step('add a site', async () => {
    await pressButton(page, /^Add a site/);
    await fillField(page, 'Site name', 'Harbor Depot');
    await pressButton(page, 'Use my location');
    await page.getByText(/Tap the map/).waitFor();
    await pressButton(page, 'Add site');
  });

  await test.step('add a gate', async () => {
    await pressButton(page, /^Add a gate/);
    await fillField(page, 'Gate name', 'Front door');
    await pressButton(page, 'Read a tag');
    await pressButton(page, 'Add gate');
    await expect(page.getByRole('img', { name: 'QR code of Front door' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('invite an employee', async () => {
    await pressButton(page, /^Invite your team/);
    await fillField(page, 'Full name', 'Elif Demir');
    await fillField(page, 'Work email', employeeEmail);
    await pressButton(page, 'Send invite');
    await expect.poll(() => devApi.listMail(employeeEmail)).toHaveLength(1);
  });

  await test.step('issue cards', async () => {
    await pressButton(page, /^Issue cards/);
    await pressButton(page, 'Issue cards');
    await expect(page.getByRole('button', { name: /^Issue cards, done/ })).toBeVisible();
  });

  await test.step('sign in and punch as the employee', async () => {
    const [gate] = await devApi.listGates(admin.email);
    const { page: employeePage } = await openPhone({ gate });
    const code = await requestMailedCode(employeePage, devApi, employeeEmail);
    await fillField(employeePage, 'Six-digit code', code);
    await employeePage.getByRole('tab', { name: 'Punch' }).click();
    await pressButton(employeePage, 'Punch in');
    await expect(employeePage.getByText('You’re punched in')).toBeVisible();
  });

  await expect(page.getByText('Elif Demir punched in')).toBeVisible();
});
