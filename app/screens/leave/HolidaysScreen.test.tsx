import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { deleteHoliday, listHolidays } from '../../api/generated';
import { HolidaysScreen } from './HolidaysScreen';

async function renderHolidays(role) {
  const api = new FakeApi()
    .setResponse(listHolidays, {
      items: [{ id: 'holiday-1', date: '2027-05-01', name: 'Labor Day' }],
    })
    .setResponse(deleteHoliday);
  await renderScreen(HolidaysScreen, { api, user: { roles: [role] } });
  await screen.findByText('Labor Day');
  return api;
}

it('is read-only for an employee', async () => {
  await renderHolidays('employee');

  expect(screen.queryByRole('button', { name: /Add|Remove/ })).toBeNull();
});

it('lets an admin remove a holiday', async () => {
  const api = await renderHolidays('admin');

  await pressButton('Remove Labor Day');
  await pressButton('Remove holiday');

  await screen.findByText('Holiday removed');
  expect(api.getRequests(deleteHoliday)[0].path).toEqual({ id: 'holiday-1' });
});
