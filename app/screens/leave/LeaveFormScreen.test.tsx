import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField, pressOption, setSwitch } from '../../../test/fillField';
import { annualLeave, buildLeaveRequest, sickLeave } from '../../../test/fixtures/leave';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createLeaveRequest, listLeaveTypes, previewLeaveRequest } from '../../api/generated';
import { LeaveFormScreen } from './LeaveFormScreen';

const insufficientBalance = {
  status: 422,
  errorCode: 'insufficientBalance',
  userMessage: 'Insufficient balance',
};

/** Renders the form with 4 to 5 February chosen. */
async function renderFilledForm(preview = {}) {
  const costs = [{ year: 2027, days: 2, remainingDays: 18 }];
  const api = new FakeApi()
    .setResponse(listLeaveTypes, { items: [annualLeave, sickLeave] })
    .setResponse(previewLeaveRequest, { days: 2, costs, holidays: [], ...preview })
    .setResponse(createLeaveRequest, ({ body }) => buildLeaveRequest(body));
  await renderScreen(LeaveFormScreen, { api });
  await fillField('Start date', '2027-02-04');
  await fillField('End date', '2027-02-05');
  return api;
}

async function sendRequest(api) {
  await pressButton('Send request');
  await screen.findByText('Leave request sent');
  return api.getRequests(createLeaveRequest).at(-1).body;
}

it('sends the type, dates and reason', async () => {
  const api = await renderFilledForm();

  await fillField('Leave type', 'Sick');
  await fillField('Reason (optional)', ' Surgery ');

  expect(await sendRequest(api)).toEqual({
    id: expect.any(String),
    typeId: sickLeave.id,
    startDate: '2027-02-04',
    endDate: '2027-02-05',
    halfDay: false,
    reason: 'Surgery',
  });
});

it('sends a half day on the start date only', async () => {
  const api = await renderFilledForm();

  await setSwitch('Half day', true);
  await pressOption('tab', 'Second half');

  expect(await sendRequest(api)).toMatchObject({
    endDate: '2027-02-04',
    halfDay: true,
    half: 'second',
  });
});

it('moves the end date when the start date passes it', async () => {
  const api = await renderFilledForm();

  await fillField('Start date', '2027-02-10');

  expect(await sendRequest(api)).toMatchObject({ endDate: '2027-02-10' });
});

it('refuses an end date before the start date', async () => {
  const api = await renderFilledForm();

  await fillField('End date', '2027-02-03');
  await pressButton('Send request');

  await screen.findByText('The end date can’t be before the start date');
  expect(api.getRequests(createLeaveRequest)).toEqual([]);
});

it('shows the cost, the balance after and the holidays left out', async () => {
  await renderFilledForm({
    holidays: [{ id: 'holiday', date: '2027-02-04', name: 'Founders’ Day' }],
  });

  await screen.findByText('Uses 2 days');
  expect(
    screen.getByText('You’ll have 18 days left in 2027. Not counted: Founders’ Day.'),
  ).toBeOnTheScreen();
});

it('warns of an insufficient balance before the request is sent', async () => {
  await renderFilledForm({
    costs: [{ year: 2027, days: 2, remainingDays: -1 }],
    problem: insufficientBalance,
  });

  expect(
    await screen.findByText('This needs 2 days in 2027, and you have 1 left.'),
  ).toBeOnTheScreen();
});

it('keeps the input when the server refuses', async () => {
  const api = await renderFilledForm();
  api.setProblem(createLeaveRequest, insufficientBalance);

  await fillField('Reason (optional)', 'Wedding');
  await pressButton('Send request');

  await screen.findByText('Insufficient balance');
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Wedding');
});

it('retries with the same ID after a network error', async () => {
  const api = await renderFilledForm();
  api.setNetworkError(createLeaveRequest);
  await pressButton('Send request');
  await screen.findByRole('alert');

  const retry = await sendRequest(api.setResponse(createLeaveRequest, buildLeaveRequest()));

  expect(api.getRequests(createLeaveRequest).map(({ body }) => body.id)).toEqual([
    retry.id,
    retry.id,
  ]);
});

it('says when a retry returns an earlier attempt with other dates', async () => {
  const api = await renderFilledForm();
  api.setResponse(createLeaveRequest, buildLeaveRequest({ endDate: '2027-02-04' }));

  await pressButton('Send request');

  expect(await screen.findByText(/first try was already saved/)).toBeOnTheScreen();
});

it('sends an admin to the settings while there is no leave type', async () => {
  const api = new FakeApi().setResponse(listLeaveTypes, { items: [] });
  const { navigations } = await renderScreen(LeaveFormScreen, { api, user: { roles: ['admin'] } });

  await pressButton('Set up leave');

  expect(navigations).toEqual([{ name: 'LeaveSettings' }]);
});
