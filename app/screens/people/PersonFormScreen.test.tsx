import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption, setSwitch } from '../../../test/fillField';
import { buildUser } from '../../../test/fixtures/account';
import { buildSite } from '../../../test/fixtures/sites';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createUser, getUser, listSites, listUsers, updateUser } from '../../api/generated';
import { PersonFormScreen } from './PersonFormScreen';

const mira = buildUser({ id: 'user-mira', fullName: 'Mira Okafor', roles: ['supervisor'] });
const omar = buildUser({
  id: 'user-omar',
  fullName: 'Omar Haddad',
  roles: ['supervisor', 'guard'],
  siteIds: ['site-riverside'],
  reportingHeadId: mira.id,
  reportingHeadName: mira.fullName,
  workWeek: [6, 7],
});

function renderForm(params?: object) {
  const api = new FakeApi()
    .setResponse(getUser, omar)
    .setResponse(createUser, omar)
    .setResponse(updateUser, omar)
    .setResponse(listUsers, { items: [mira, omar] })
    .setResponse(listSites, { items: [buildSite()] });
  return renderScreen(PersonFormScreen, { api, params, user: { roles: ['admin'] } });
}

describe('an invite', () => {
  async function renderInvite() {
    const { api } = await renderForm();
    await fillField('Full name', ' Daniel Kim');
    await fillField('Work email', 'daniel@example.com ');
    return api;
  }

  async function sendInvite(api: FakeApi) {
    await pressButton('Send invite');
    await screen.findByText('Invite sent to Daniel Kim');
    return api.getRequests(createUser)[0].body;
  }

  it('creates an employee by default', async () => {
    const actual = await sendInvite(await renderInvite());

    expect(actual).toEqual({
      id: expect.any(String),
      fullName: 'Daniel Kim',
      email: 'daniel@example.com',
      roles: ['employee'],
      reportingHeadId: null,
      siteIds: [],
    });
  });

  it('sends the chosen reporting head', async () => {
    const api = await renderInvite();

    await pressButton('Reports to');
    await pressOption('radio', 'Mira Okafor');

    expect(await sendInvite(api)).toMatchObject({ reportingHeadId: mira.id });
  });

  it('sends the sites of a guard', async () => {
    const api = await renderInvite();

    await pressOption('checkbox', 'Guard');
    await pressOption('checkbox', 'Riverside Plant');

    expect(await sendInvite(api)).toMatchObject({ siteIds: ['site-riverside'] });
  });

  it('rejects a malformed email', async () => {
    await renderInvite();

    await fillField('Work email', 'daniel');
    await pressButton('Send invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/like name@company.com/);
  });

  it('requires a role', async () => {
    await renderInvite();

    await pressOption('checkbox', 'Employee');
    await pressButton('Send invite');

    expect(await screen.findByText('Choose at least one role')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  async function saveChanges(api: FakeApi) {
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    return api.getRequests(updateUser)[0].body;
  }

  it('sends only the changed fields', async () => {
    const { api } = await renderForm({ userId: omar.id });

    await fillField('Full name', 'Omar Said');

    expect(await saveChanges(api)).toEqual({ fullName: 'Omar Said' });
  });

  it('clears the sites with the guard role', async () => {
    const { api } = await renderForm({ userId: omar.id });

    await pressOption('checkbox', 'Guard');

    expect(await saveChanges(api)).toMatchObject({ roles: ['supervisor'], siteIds: [] });
  });

  it('returns a person to the organization’s work week', async () => {
    const { api } = await renderForm({ userId: omar.id });

    await setSwitch('Own work week', false);

    expect(await saveChanges(api)).toMatchObject({ workWeek: null });
  });

  it('does not offer a person as their own reporting head', async () => {
    await renderForm({ userId: omar.id });

    await pressButton('Reports to');

    await screen.findByRole('radio', { name: 'Mira Okafor' });
    expect(screen.queryByRole('radio', { name: 'Omar Haddad' })).toBeNull();
  });
});
