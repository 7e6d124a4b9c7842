import { listAttendanceDays } from '../app/api/generated';
import { syncPastPunch } from './support/attendance';
import { fillField, openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('check 5: a punch left open for 13 hours is closed at 12 hours', async ({
  workplace,
  openPhone,
  devApi,
}) => {
  await syncPastPunch(workplace, 'in', 13);

  await devApi.runJobs();

  const { page } = await openPhone({ email: workplace.employee.email });
  await openMoreRow(page, 'Attendance');
  await pressButton(page, /12h · No punch out/);
  await expect(page.getByText(/this day closed automatically/)).toBeVisible();
  await expect(page.getByText('Punched out automatically').last()).toBeVisible();
});

test('check 9: a supervisor’s mark appears in the member’s history', async ({
  workplace: { supervisor, employee },
  openPhone,
}) => {
  const { page } = await openPhone({ email: supervisor.email });
  await openMoreRow(page, 'Team');

  await pressButton(page, 'Mark attendance');
  await page.getByRole('tab', { name: 'Everyone' }).click();
  await page.getByRole('checkbox', { name: employee.fullName }).click();
  await pressButton(page, 'Mark 1 present');
  await fillField(page, 'Reason', 'Forgot her phone');
  await pressButton(page, 'Save');

  await pressButton(page, /^Elif Demir Marked present/);
  await pressButton(page, 'Elif Demir History');
  await expect(page.getByRole('button', { name: /8h · Marked by Sam Ortega/ })).toBeVisible();
  const { data } = await listAttendanceDays({ client: employee.client });
  expect(data.items).toMatchObject([{ status: 'present', source: 'supervisor' }]);
});

test('an employee requests a correction and withdraws it', async ({ workplace, openPhone }) => {
  const { page } = await openPhone({ email: workplace.employee.email });
  await openMoreRow(page, 'Attendance');

  await pressButton(page, 'Request correction');
  await fillField(page, 'In time', '09:00');
  await fillField(page, 'Out time', '17:30');
  await fillField(page, 'Reason', 'Customer visit');
  await pressButton(page, 'Send request');
  await pressButton(page, 'Requests');
  await expect(page.getByText('Waiting on Sam Ortega')).toBeVisible();
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Withdraw correction');

  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
});

test('a supervisor corrects a day that closed automatically', async ({
  workplace,
  openPhone,
  devApi,
}) => {
  await syncPastPunch(workplace, 'in', 13);
  await devApi.runJobs();
  const { page } = await openPhone({ email: workplace.supervisor.email });
  await openMoreRow(page, 'Team');

  await pressButton(page, /^Elif Demir/);
  await pressButton(page, 'Correct day');
  await fillField(page, 'In time', '01:00');
  await fillField(page, 'Out time', '09:15');
  await fillField(page, 'Reason', 'Left after the night shift');
  await pressButton(page, 'Save correction');

  await expect(page.getByText('8h 15m', { exact: true })).toBeVisible();
  await expect(page.getByText(/Corrected by Sam Ortega/)).toBeVisible();
});
