import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption, setSwitch } from '../../../test/fillField';
import { buildOrganization } from '../../../test/fixtures/account';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { updateOrganization } from '../../api/generated';
import { PolicyScreen } from './PolicyScreen';

async function renderPolicy(organization = buildOrganization()) {
  const api = new FakeApi().setResponse(updateOrganization);
  await renderScreen(PolicyScreen, { api, organization, user: { roles: ['admin'] } });
  return api;
}

async function savePolicy(api: FakeApi) {
  await pressButton('Save policy');
  await screen.findByText('Policy saved');
  return api.getRequests(updateOrganization)[0].body;
}

it('saves an untouched policy unchanged', async () => {
  const organization = buildOrganization({ standardDayMinutes: 460, timezone: 'Asia/Calcutta' });

  const actual = await savePolicy(await renderPolicy(organization));

  expect({ ...actual, id: organization.id }).toEqual(organization);
});

it('converts the standard day from hours to minutes', async () => {
  const api = await renderPolicy();

  await fillField('Standard day', '7,5');

  expect(await savePolicy(api)).toMatchObject({ standardDayMinutes: 450 });
});

it('finds a time zone by one of its cities', async () => {
  const api = await renderPolicy();

  await pressButton('Time zone');
  await fillField('Search the list', 'mumbai');
  await pressOption('radio', 'Kolkata, India');

  expect(await savePolicy(api)).toMatchObject({ timezone: 'Asia/Kolkata' });
});

it('switches the geofence off', async () => {
  const api = await renderPolicy();

  await setSwitch('Require being on site', false);

  expect(await savePolicy(api)).toMatchObject({ geofenceRequired: false });
});

it('changes the work week', async () => {
  const api = await renderPolicy();

  await pressOption('checkbox', 'Saturday');
  await pressOption('checkbox', 'Monday');

  expect(await savePolicy(api)).toMatchObject({ workWeek: [2, 3, 4, 5, 6] });
});

it('rejects a retention period of zero', async () => {
  await renderPolicy();

  await fillField('Keep photos and positions for', '0');
  await pressButton('Save policy');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 3650');
});
