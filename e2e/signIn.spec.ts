import { updateUser } from '../app/api/generated';
import { expect, test } from './support/fixtures';
import { requestMailedCode } from './support/signIn';
import { createUniqueEmail } from './support/Workplace';

test('an employee signs in with the mailed code, and stays signed in after a restart', async ({
  openPhone,
  devApi,
  workplace,
}) => {
  const phone = await openPhone();
  const code = await requestMailedCode(phone.page, devApi, workplace.employee.email);

  await phone.page.getByLabel('Six-digit code').fill(code);
  await phone.page.getByText('Good afternoon, Elif').waitFor();
  await phone.launchApp();

  await expect(phone.page.getByText('Good afternoon, Elif')).toBeVisible();
});

test('a person without an organization is told to ask for an invite', async ({
  openPhone,
  devApi,
}) => {
  const { page } = await openPhone();
  const code = await requestMailedCode(page, devApi, createUniqueEmail());

  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByText('Ask your admin for an invite')).toBeVisible();
});

test('deactivation signs the phone out', async ({ openPhone, workplace: { admin, guard } }) => {
  const { page } = await openPhone({ email: guard.email });
  await page.getByText('Live', { exact: true }).waitFor();

  await updateUser({ client: admin.client, path: { id: guard.id }, body: { active: false } });

  await expect(page.getByText('You were signed out')).toBeVisible();
});
