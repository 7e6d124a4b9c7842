import { randomUUID } from 'node:crypto';

import { createSite } from '../../app/api/generated';
import { fillField, openMoreRow, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createOrganization, createUniqueEmail } from '../support/Workplace';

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

  await pressButton(page, 'Replace code');
  await captureScene(page, 'gate-replace-code');
  await pressButton(page, 'Keep this code');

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

  await page.getByText('Working time').evaluate((element) => element.scrollIntoView());
  await captureScene(page, 'policy-working-time');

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

test('an invited person', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'People');
  await pressButton(page, 'Invite');
  await page.getByRole('checkbox', { name: 'Guard' }).click();
  await page.getByRole('switch', { name: 'Own work week' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'invite-form-guard');

  await pressButton(page, 'Send invite');
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await captureScene(page, 'invite-form-errors');

  await page.getByRole('checkbox', { name: 'Harbor Depot' }).click();
  await fillField(page, 'Full name', 'Noor Rahman');
  await fillField(page, 'Work email', createUniqueEmail());
  await pressButton(page, 'Send invite');
  await pressButton(page, /^Noor Rahman/);
  await page.getByText('Noor hasn’t signed in yet').waitFor();
  await captureScene(page, 'person-invited');

  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Deactivate Noor');
  await page.getByRole('button', { name: 'Reactivate' }).waitFor();
  await captureScene(page, 'person-deactivated');
});

test('a site without a gate', async ({ devApi, openPhone, captureScene }) => {
  const { client, email } = await createOrganization(devApi);
  const body = { id: randomUUID(), name: 'Harbor Depot', lat: 53.5413, lng: 9.9841, radiusM: 150 };
  await createSite({ client, body });
  const phone = await openPhone({ email, heldPathPrefix: '/sites' });
  const { page } = phone;
  await pressButton(page, /Add a gate/);
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScene(page, 'gate-form-loading');

  await phone.failRequests('/sites');
  await phone.failHeldRequests();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScene(page, 'gate-form-error');

  await phone.restoreRequests();
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Sites and gates');
  await pressButton(page, /^Harbor Depot/);
  await page.getByText('People punch at a gate').waitFor();
  await captureScene(page, 'site-without-gates');
});
