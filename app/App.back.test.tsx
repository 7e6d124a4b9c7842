import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FakeApi } from '../test/FakeApi';
import { pressOption } from '../test/fillField';
import { buildApprovalItem, buildCorrectionItem } from '../test/fixtures/approvals';
import { pressButton } from '../test/pressButton';
import { renderPunchScreen } from '../test/renderPunchScreen';
import { renderScreen } from '../test/renderScreen';
import { getApprovalCounts, listApprovals } from './api/generated';
import { ApprovalsScreen } from './screens/approvals/ApprovalsScreen';

const backListeners = new Set<() => boolean>();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Calls the listeners from the newest, until one handles the event. */
async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

it('closes the camera and stays on Punch', async () => {
  const { services } = await renderPunchScreen();
  services.camera.code = null;
  await pressOption('tab', 'Scan QR');
  await pressButton('Punch in');
  await screen.findByText('Scan to punch in');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Punch in' })).toBeOnTheScreen();
});

it('ends a selection and stays on Approvals', async () => {
  const api = new FakeApi()
    .setResponse(listApprovals, {
      items: [buildCorrectionItem(), buildApprovalItem({ id: 'second' })],
    })
    .setResponse(getApprovalCounts, { attendance: 2, leave: 0, visitor: 0, vehicle: 0, total: 2 });
  await renderScreen(ApprovalsScreen, { api, user: { roles: ['supervisor'] } });
  await pressButton('Select');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});
