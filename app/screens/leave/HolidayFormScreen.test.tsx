import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createHoliday } from '../../api/generated';
import { HolidayFormScreen } from './HolidayFormScreen';

async function submitHoliday(api) {
  const rendered = await renderScreen(HolidayFormScreen, { api });
  await fillField('Name', 'New Year’s Day');
  await fillField('Date', '2028-01-01');
  await pressButton('Add holiday');
  return rendered;
}

it('returns to the year of the new holiday', async () => {
  const { navigations } = await submitHoliday(
    new FakeApi().setResponse(createHoliday, ({ body }) => body),
  );

  await waitFor(() => expect(navigations).toEqual([{ name: 'Holidays', params: { year: 2028 } }]));
});

it('shows that the date is taken', async () => {
  const userMessage = 'This date is already a holiday.';
  const problem = { status: 409, errorCode: 'holidayDateTaken', field: 'date', userMessage };

  await submitHoliday(new FakeApi().setProblem(createHoliday, problem));

  expect(await screen.findByText(userMessage)).toBeOnTheScreen();
});
