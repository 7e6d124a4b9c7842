import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { annualLeave } from '../../../test/fixtures/leave';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { archiveLeaveType, createLeaveType, updateLeaveType } from '../../api/generated';
import { LeaveTypeFormScreen } from './LeaveTypeFormScreen';

const params = { leaveType: annualLeave };

it('creates a type', async () => {
  const api = new FakeApi().setResponse(createLeaveType);
  await renderScreen(LeaveTypeFormScreen, { api });

  await fillField('Name', 'Study');
  await fillField('Days a year', '2.5');
  await pressButton('Save leave type');

  await screen.findByText('Leave type saved');
  expect(api.getRequests(createLeaveType)[0].body).toMatchObject({
    name: 'Study',
    annualDays: 2.5,
  });
});

it('changes the allowance of a type', async () => {
  const api = new FakeApi().setResponse(updateLeaveType);
  await renderScreen(LeaveTypeFormScreen, { api, params });

  await fillField('Days a year', '25');
  await pressButton('Save leave type');

  await screen.findByText('Leave type saved');
  expect(api.getRequests(updateLeaveType)[0].body).toEqual({ name: 'Annual', annualDays: 25 });
});

it('closes after archiving a type', async () => {
  const api = new FakeApi().setResponse(archiveLeaveType);
  const { isClosed } = await renderScreen(LeaveTypeFormScreen, { api, params });

  await pressButton('Archive leave type');
  await pressButton('Archive');

  await waitFor(() => expect(isClosed()).toBe(true));
});
