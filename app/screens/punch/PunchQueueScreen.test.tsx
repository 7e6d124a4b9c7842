import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { createPunchQueue } from '../../../test/createPunchQueue';
import { ProblemResponse } from '../../../test/FakeApi';
import { FakePunchServer } from '../../../test/FakePunchServer';
import { buildQueuedPunch } from '../../../test/fixtures/punch';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { syncPunches } from '../../api/generated';
import { PunchQueueScreen } from './PunchQueueScreen';

async function renderWithWaitingPunch() {
  const services = createFakeServices();
  await createPunchQueue(services).submitPunch(buildQueuedPunch(), { isOnline: false });
  return renderScreen(PunchQueueScreen, { services, api: new FakePunchServer().api });
}

async function renderWithRejectedPunch() {
  const rendered = await renderWithWaitingPunch();
  const { problem } = new ProblemResponse({ userMessage: 'Outside site area' });
  rendered.api.setResponse(syncPunches, {
    items: [{ id: 'punch-1', punchStatus: 'rejected', problem }],
  });
  await pressButton('Sync now');
  return rendered;
}

it('lists a waiting punch with its time, gate and method', async () => {
  await renderWithWaitingPunch();

  expect(screen.getByText('Punch in at 8:58 AM')).toBeOnTheScreen();
  expect(screen.getByText(/Main gate · QR code/)).toBeOnTheScreen();
});

it('is empty after Sync now', async () => {
  await renderWithWaitingPunch();

  await pressButton('Sync now');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('keeps the punch and says why when Sync now fails', async () => {
  const { api } = await renderWithWaitingPunch();
  api.setNetworkError(syncPunches);

  await pressButton('Sync now');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Punch in at 8:58 AM')).toBeOnTheScreen();
});

it('shows the reason of a rejected punch', async () => {
  await renderWithRejectedPunch();

  expect(await screen.findByText('Outside site area')).toBeOnTheScreen();
});

it('prefills a correction from a rejected punch', async () => {
  const { navigations } = await renderWithRejectedPunch();

  await pressButton('Request correction');

  expect(navigations).toEqual([
    { name: 'CorrectionForm', params: { date: '2027-01-21', inTime: '08:58' } },
  ]);
});

it('removes a rejected punch after a confirmation', async () => {
  await renderWithRejectedPunch();

  await pressButton('Remove');
  await pressButton('Remove punch');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
