import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { annualLeave } from '../../../test/fixtures/leave';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { addDefaultLeaveTypes, listLeaveTypes } from '../../api/generated';
import { LeaveSettingsScreen } from './LeaveSettingsScreen';

const user = { roles: ['admin'] };

it('adds the usual types in one tap', async () => {
  const api = new FakeApi()
    .setResponse(listLeaveTypes, { items: [] })
    .setResponse(addDefaultLeaveTypes);
  await renderScreen(LeaveSettingsScreen, { api, user });
  await screen.findByText('Nothing yet');

  api.setResponse(listLeaveTypes, { items: [annualLeave] });
  await pressButton('Add the usual types');

  expect(await screen.findByText('20 days a year')).toBeOnTheScreen();
});

it('opens a type for editing', async () => {
  const api = new FakeApi().setResponse(listLeaveTypes, { items: [annualLeave] });
  const { navigations } = await renderScreen(LeaveSettingsScreen, { api, user });

  await pressButton(/Annual/);

  expect(navigations).toEqual([{ name: 'LeaveTypeForm', params: { leaveType: annualLeave } }]);
});
