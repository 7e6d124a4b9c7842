import { syncPastPunch } from '../support/attendance';
import { fillField, openMoreRow, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('a month of history', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'asha@example.com' });
  const { page } = phone;
  await openMoreRow(page, 'Attendance');
  await page.getByText(/days? present/).waitFor();
  await captureScene(page, 'month');

  await phone.updateSettings({ isOnline: false });
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'month-offline');
});

test('an empty history', async ({ workplace, openPhone, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email });
  const { page } = phone;
  await openMoreRow(page, 'Attendance');
  await page.getByText(/Days worked in this month/).waitFor();
  await captureScene(page, 'month-empty');

  await phone.holdRequests('/attendance?');
  await pressButton(page, 'Previous month');
  await captureScene(page, 'month-loading');

  await phone.failRequests('/attendance/requests');
  await pressButton(page, 'Requests');
  await page.getByText('Couldn’t load this').waitFor();
  await captureScene(page, 'requests-error');

  await phone.restoreRequests();
  await pressButton(page, 'Retry');
  await page.getByText(/Corrections and their outcomes/).waitFor();
  await captureScene(page, 'requests-empty');
});

test('a day and its correction', async ({ workplace, devApi, openPhone, captureScene }) => {
  await syncPastPunch(workplace, 'in', 13);
  await devApi.runJobs();
  const { page } = await openPhone({ email: workplace.employee.email });
  await openMoreRow(page, 'Attendance');
  await pressButton(page, /12h · No punch out/);
  await page.getByRole('heading', { name: 'Punches' }).waitFor();
  await captureScene(page, 'day');

  await pressButton(page, 'Request correction');
  await fillField(page, 'Out time', '10:00');
  await pressButton(page, 'Send request');
  await captureScene(page, 'correction-invalid');

  await fillField(page, 'Reason', 'My phone battery died before I left.');
  await pressButton(page, 'Back');
  await captureScene(page, 'correction-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Send request');
  await page.getByRole('button', { name: 'Withdraw' }).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Requests');
  await page.getByRole('button', { name: 'Withdraw' }).waitFor();
  await captureScene(page, 'requests');
});

test('the team', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'ravi@example.com' });
  await openMoreRow(page, 'Team');
  await page.getByRole('button', { name: /^Asha Rao/ }).waitFor();
  await captureScene(page, 'team');
});

test('marking attendance', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Team');
  await pressButton(page, /^Elif Demir/);
  await page.getByText('Nothing was recorded on this day.').waitFor();
  await captureScene(page, 'member-day-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'Mark attendance');
  await page.getByRole('tab', { name: 'Everyone' }).click();
  await pressButton(page, 'Select all');
  await captureScene(page, 'mark-selection');

  await pressButton(page, 'Mark 3 present');
  await page.getByRole('tab', { name: 'Exact times' }).click();
  await captureScene(page, 'mark-sheet');
});
