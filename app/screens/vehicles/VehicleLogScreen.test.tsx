import { screen } from '@testing-library/react-native';

import { emitLiveMessage } from '../../../test/emitLiveMessage';
import { FakeApi } from '../../../test/FakeApi';
import { buildPendingVehicleLog } from '../../../test/fixtures/vehicles';
import { renderScreen } from '../../../test/renderScreen';
import { getVehicleLog, type VehicleLog } from '../../api/generated';
import type { ScreenProps } from '../../hooks/navigation';
import { useLiveEvents } from '../../hooks/useLiveEvents';
import { VehicleLogScreen } from './VehicleLogScreen';

const pending = buildPendingVehicleLog();

function LiveVehicleLogScreen(props: ScreenProps<'VehicleLog'>) {
  useLiveEvents();
  return <VehicleLogScreen {...props} />;
}

function renderLog(log: VehicleLog) {
  const api = new FakeApi().setResponse(getVehicleLog, log);
  return renderScreen(LiveVehicleLogScreen, {
    api,
    params: { logId: log.id },
    user: { roles: ['admin'] },
  });
}

it('shows a rejection and its comment as they arrive', async () => {
  const { api, services } = await renderLog(pending);
  await screen.findByText('Waiting on Sam Ortega');
  api.setResponse(getVehicleLog, {
    ...pending,
    status: 'rejected',
    approval: {
      status: 'rejected',
      waitingOn: [],
      approverName: 'Sam Ortega',
      comment: 'Not today',
    },
  });

  await emitLiveMessage(services, { type: 'refetch', topics: ['vehicles'] });

  expect(await screen.findByText('Rejected by Sam Ortega: “Not today”')).toBeOnTheScreen();
  expect(services.haptics.playedFeedback).toEqual(['error']);
  expect(screen.queryByRole('button', { name: /Log exit/ })).toBeNull();
});

it('says how to get an approver when there is none', async () => {
  await renderLog({ ...pending, approval: { status: 'pending', waitingOn: [] } });

  expect(await screen.findByText(/give yourself a reporting head/)).toBeOnTheScreen();
});
