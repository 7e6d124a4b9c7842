import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildAttendanceRequest, buildTimeline } from '../../../test/fixtures/attendance';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createCorrection, getAttendanceTimeline } from '../../api/generated';
import { CorrectionFormScreen } from './CorrectionFormScreen';

const shift = { date: '2026-03-10', inTime: '09:00', outTime: '17:00' };

function renderForm(params: object, timezone = 'UTC') {
  const api = new FakeApi()
    .setResponse(getAttendanceTimeline, buildTimeline())
    .setResponse(createCorrection, buildAttendanceRequest());
  return renderScreen(CorrectionFormScreen, { api, params, organization: { timezone } });
}

it('sends the prefilled and the entered values', async () => {
  const { api } = await renderForm({ date: shift.date, inTime: shift.inTime });

  await fillField('Out time', shift.outTime);
  await fillField('Reason', ' Battery died ');
  await pressButton('Send request');

  await screen.findByText('Correction sent for approval');
  expect(api.getRequests(createCorrection)[0].body).toEqual({
    ...shift,
    id: expect.any(String),
    reason: 'Battery died',
  });
});

it('requires a reason', async () => {
  const { api } = await renderForm(shift);

  await pressButton('Send request');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  expect(api.getRequests(createCorrection)).toEqual([]);
});

it('counts the elapsed time of a night shift across a DST change', async () => {
  await renderForm({ date: '2027-03-27', inTime: '22:00', outTime: '06:00' }, 'Europe/Berlin');

  expect(await screen.findByText('Counts 7h, ending the next day.')).toBeOnTheScreen();
});

it('retries a lost request with the same ID', async () => {
  const { api } = await renderForm(shift);
  api.setNetworkError(createCorrection);
  await fillField('Reason', 'Battery died');
  await pressButton('Send request');
  await screen.findByText(/No connection/);

  await pressButton('Send request');

  const [firstRequest, secondRequest] = api.getRequests(createCorrection);
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

it('corrects a member’s day', async () => {
  const { api } = await renderForm({ ...shift, userId: 'user-daniel' });

  await fillField('Reason', 'Customer visit');
  await pressButton('Save correction');

  await screen.findByText('Day corrected');
  expect(api.getRequests(createCorrection)[0].body.userId).toBe('user-daniel');
});
