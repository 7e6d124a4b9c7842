import { signOutUser } from '../../app/api/generated';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { requestMailedCode } from '../support/signIn';
import { createUniqueEmail } from '../support/Workplace';

test('sign-in', async ({ openPhone, devApi, captureScene }) => {
  const { page } = await openPhone();
  await page.getByText('Welcome to Lintel').waitFor();
  await captureScene(page, 'sign-in-email');

  const code = await requestMailedCode(page, devApi, createUniqueEmail());
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill('481');
  await captureScene(page, 'sign-in-code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'sign-in-wrong-code');

  await codeField.fill(code);
  await page.getByText('Ask your admin for an invite').waitFor();
  await captureScene(page, 'sign-in-no-invite');
});

test('More', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'mira@example.com' });
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScene(page, 'more');

  for (const name of ['Profile', 'Reminders', 'Appearance']) {
    await page.getByRole('button', { name }).click();
    await captureScene(page, name.toLowerCase());
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Reminders');
  await page.getByRole('switch', { name: 'When I leave the site' }).click();
  await captureScene(page, 'reminders-consent');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await captureScene(page, 'sign-out');
});

test('a session that an admin ends', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.employee.email });
  await page.getByText('Your hours this week').waitFor();
  await signOutUser({ client: workplace.admin.client, path: { id: workplace.employee.id } });
  await page.getByText('You were signed out').waitFor();
  await captureScene(page, 'signed-out');
});
