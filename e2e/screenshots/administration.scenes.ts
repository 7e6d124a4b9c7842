import { fillField, openMoreRow, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

const ADMIN_EMAIL = 'mira@example.com';

test('people', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: ADMIN_EMAIL });
  await openMoreRow(page, 'People');
  await page.getByRole('button', { name: /^Asha Rao/ }).waitFor();
  await captureScene(page, 'people');

  await fillField(page, 'Search', 'omar');
  await pressButton(page, /^Omar Haddad/);
  await page.getByText('Work week').waitFor();
  await captureScene(page, 'person');

  await pressButton(page, 'Deactivate');
  await captureScene(page, 'person-deactivate');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScene(page, 'person-form');

  await pressButton(page, 'Reports to');
  await page.getByRole('radio', { name: 'Ravi Menon' }).waitFor();
  await captureScene(page, 'person-chooser');
});

test('sites and gates', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: ADMIN_EMAIL });
  await openMoreRow(page, 'Sites and gates');
  await page.getByRole('button', { name: /^Riverside Plant/ }).waitFor();
  await captureScene(page, 'sites');

  await pressButton(page, /^Riverside Plant/);
  await page.getByRole('button', { name: /^Main gate/ }).waitFor();
  await captureScene(page, 'site');

  await pressButton(page, 'Edit');
  await captureScene(page, 'site-form');

  await pressButton(page, 'Back');
  await pressButton(page, /^Main gate/);
  await page.getByText('People scan this to punch').waitFor();
  await captureScene(page, 'gate');

  await pressButton(page, 'Edit');
  await captureScene(page, 'gate-form');
});

test('the first site', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'theo@example.com', locationPermission: 'denied' });
  await openMoreRow(page, 'Sites and gates');
  await page.getByText(/A site is a place/).waitFor();
  await captureScene(page, 'sites-empty');

  await pressButton(page, 'Add a site');
  await pressButton(page, 'Use my location');
  await captureScene(page, 'site-form-location-denied');
});

test('policy and audit log', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: ADMIN_EMAIL });
  await openMoreRow(page, 'Policy');
  await captureScene(page, 'policy');

  await pressButton(page, 'Time zone');
  await captureScene(page, 'policy-time-zone');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await page
    .getByText(/^Mira Okafor · /)
    .first()
    .waitFor();
  await captureScene(page, 'audit-log');
});
