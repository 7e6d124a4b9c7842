import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { runLintel } from './support/runLintel';
import { requestMailedCode } from './support/signIn';
import { createUniqueEmail, getAfternoonTimeZone } from './support/Workplace';

test('a new organization goes from create-organization to an employee’s first punch', async ({
  devApi,
  openPhone,
}) => {
  const adminEmail = createUniqueEmail();
  const employeeEmail = createUniqueEmail();
  const { page } = await openPhone();

  await test.step('create the organization on the command line', async () => {
    const output = await runLintel([
      'create-organization',
      '--organization-name=Harbor Foods',
      `--timezone=${getAfternoonTimeZone()}`,
      '--admin-name=Grace Adeyemi',
      `--admin-email=${adminEmail}`,
    ]);
    expect(output).toContain(`Sign in to the app as ${adminEmail}.`);
  });

  await test.step('sign in as the admin', async () => {
    await fillField(page, 'Six-digit code', await requestMailedCode(page, devApi, adminEmail));
  });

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
    const [gate] = await devApi.listGates(adminEmail);
    const { page: employeePage } = await openPhone({ gate });
    const code = await requestMailedCode(employeePage, devApi, employeeEmail);
    await fillField(employeePage, 'Six-digit code', code);
    await employeePage.getByRole('tab', { name: 'Punch' }).click();
    await pressButton(employeePage, 'Punch in');
    await expect(employeePage.getByText('You’re punched in')).toBeVisible();
  });

  await expect(page.getByText('Elif Demir punched in')).toBeVisible();
});
