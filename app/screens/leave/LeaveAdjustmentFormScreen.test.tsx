import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { annualLeave, buildLeaveBalances } from '../../../test/fixtures/leave';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createLeaveAdjustment, listLeaveBalances, listLeaveTypes } from '../../api/generated';
import { LeaveAdjustmentFormScreen } from './LeaveAdjustmentFormScreen';

async function renderForm() {
  const api = new FakeApi()
    .setResponse(listLeaveTypes, { items: [annualLeave] })
    .setResponse(listLeaveBalances, buildLeaveBalances())
    .setResponse(createLeaveAdjustment, ({ body }) => ({
      ...body,
      typeName: annualLeave.name,
      createdByName: 'Asha Rao',
      createdAt: '2027-01-20T09:00:00Z',
    }));
  const params = { person: { id: 'user-daniel', fullName: 'Daniel Kim' }, year: 2027 };
  await renderScreen(LeaveAdjustmentFormScreen, { api, params, user: { roles: ['admin'] } });
  return api;
}

it('shows the current balance', async () => {
  await renderForm();

  expect(await screen.findByText('The current balance is 19.5 days.')).toBeOnTheScreen();
});

it('sends a removal as negative days', async () => {
  const api = await renderForm();

  await pressOption('tab', 'Remove');
  await fillField('Days', '1,5');
  await fillField('Reason', 'Joined in March');
  await pressButton('Save adjustment');

  await screen.findByText('Balance adjusted');
  expect(api.getRequests(createLeaveAdjustment)[0].body).toMatchObject({
    userId: 'user-daniel',
    year: 2027,
    days: -1.5,
  });
});

it('refuses a quarter of a day', async () => {
  await renderForm();

  await fillField('Days', '1.25');
  await pressButton('Save adjustment');

  expect(await screen.findByText('Use whole or half days')).toBeOnTheScreen();
});
