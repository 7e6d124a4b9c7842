import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../test/createFakeServices';
import { createPunchQueue } from '../../test/createPunchQueue';
import { FakePunchServer } from '../../test/FakePunchServer';
import {
  buildPunchedInOverview,
  buildPunchOverview,
  buildQueuedPunch,
  getTimeAgo,
} from '../../test/fixtures/punch';
import { pressButton } from '../../test/pressButton';
import { renderScreen, type RenderedScreen } from '../../test/renderScreen';
import { getPunchStatus, syncPunches } from '../api/generated';
import { Button } from '../components';
import { RemindersScreen } from '../screens/account/RemindersScreen';
import { AUTO_PUNCH_OUT_REMINDER_ID, usePunchReminders } from './usePunchReminders';
import { usePunchSync } from './usePunchSync';
import { useSignOut } from './useSignOut';

function RemindersHost() {
  usePunchSync();
  usePunchReminders();
  return (
    <>
      <RemindersScreen />
      <Button label="Sign out" onPress={useSignOut()} />
    </>
  );
}

async function renderPunchedIn() {
  const overview = buildPunchedInOverview(60);
  const api = new FakePunchServer().api.setResponse(getPunchStatus, overview);
  const rendered = await renderScreen(RemindersHost, { api });
  const { reminders } = rendered.services.localNotifications;
  await waitFor(() => expect(reminders.size).toBe(1));
  return { ...rendered, reminders, overview };
}

function reconnectPhone({ services }: RenderedScreen) {
  act(() => services.network.setOnline(false));
  act(() => services.network.setOnline(true));
}

async function enableSiteExitReminder() {
  fireEvent.press(screen.getByLabelText('When I leave the site'));
  await pressButton('Continue');
}

describe('auto punch-out reminder', () => {
  it('is due 30 minutes before the auto punch-out', async () => {
    const { reminders, overview } = await renderPunchedIn();

    const expected = new Date(Date.parse(overview.state.autoPunchOutAt!) - 30 * 60_000);
    expect(reminders.get(AUTO_PUNCH_OUT_REMINDER_ID)?.at).toEqual(expected);
  });

  it('is cancelled by a punch out', async () => {
    const rendered = await renderPunchedIn();

    rendered.api.setResponse(getPunchStatus, buildPunchOverview());
    reconnectPhone(rendered);

    await waitFor(() => expect(rendered.reminders.size).toBe(0));
  });

  it('is cancelled when it is switched off', async () => {
    const { reminders } = await renderPunchedIn();

    fireEvent.press(screen.getByLabelText('Before auto punch-out'));

    expect(reminders.size).toBe(0);
  });

  it('is cancelled by a sign-out', async () => {
    const { reminders } = await renderPunchedIn();

    await pressButton('Sign out');

    expect(reminders.size).toBe(0);
  });

  it('stays scheduled when the app is closed', async () => {
    const { reminders } = await renderPunchedIn();

    screen.unmount();

    expect(reminders.size).toBe(1);
  });
});

describe('waiting punch reminder', () => {
  it('is scheduled only while a punch waits', async () => {
    const services = createFakeServices();
    const punch = buildQueuedPunch({ direction: 'out', at: getTimeAgo(5) });
    await createPunchQueue(services).submitPunch(punch, { isOnline: false });
    const server = new FakePunchServer();
    const rendered = await renderScreen(RemindersHost, {
      services,
      api: server.api.setNetworkError(syncPunches),
    });
    const { reminders } = services.localNotifications;
    expect([...reminders.values()]).toMatchObject([{ title: '1 punch waiting to sync' }]);

    server.restoreResponses();
    reconnectPhone(rendered);

    await waitFor(() => expect(reminders.size).toBe(0));
  });
});

describe('site exit reminder', () => {
  it('monitors nothing until the user opts in', async () => {
    const { services } = await renderPunchedIn();

    expect(services.siteExit.monitoredSite).toBeNull();
  });

  it('monitors the site of the punch after the opt-in, without reading a fix', async () => {
    const { services } = await renderPunchedIn();

    await enableSiteExitReminder();

    expect(services.siteExit.monitoredSite?.name).toBe('Riverside Plant');
    expect(services.location.fixRequestCount).toBe(0);
  });

  it('stops monitoring after a punch out', async () => {
    const rendered = await renderPunchedIn();
    await enableSiteExitReminder();

    rendered.api.setResponse(getPunchStatus, buildPunchOverview());
    reconnectPhone(rendered);

    await waitFor(() => expect(rendered.services.siteExit.monitoredSite).toBeNull());
  });

  it('explains a refused background permission', async () => {
    const { services } = await renderPunchedIn();
    services.siteExit.permission = 'denied';

    await enableSiteExitReminder();

    expect(screen.getByText(/location access set to “Always”/)).toBeOnTheScreen();
    expect(services.siteExit.monitoredSite).toBeNull();
  });
});
