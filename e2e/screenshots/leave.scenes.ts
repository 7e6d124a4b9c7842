import { randomUUID } from 'node:crypto';

import { createLeaveType } from '../../app/api/generated';
import { fillField, openMoreRow, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { addAnnualLeave, fillLeaveDates, requestTwoDays } from '../support/leave';

test('own leave', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'asha@example.com' });
  const { page } = phone;
  await openMoreRow(page, 'Leave');
  await page.getByRole('button', { name: 'Cancel request' }).waitFor();
  await captureScene(page, 'overview');

  await pressButton(page, /Rejected/);
  await page.getByText('Long weekend away').waitFor();
  await captureScene(page, 'request-rejected');

  await pressButton(page, 'Back');
  await pressButton(page, 'Adjustments');
  await page.getByText('Carried over').waitFor();
  await captureScene(page, 'adjustments');

  await pressButton(page, 'Back');
  await phone.updateSettings({ isOnline: false });
  await pressButton(page, 'Cancel request');
  await captureScene(page, 'offline-cancel-sheet');
});

test('application form', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.employee.email });
  await openMoreRow(page, 'Leave');
  await page.getByText('Leave isn’t set up yet').waitFor();
  await captureScene(page, 'no-types');

  await addAnnualLeave(workplace, 5);
  await page.getByText('5 of 5 days left').waitFor();
  await captureScene(page, 'empty');

  await pressButton(page, 'Apply for leave');
  await fillLeaveDates(page, 10);
  await page.getByText('Insufficient balance').waitFor();
  await captureScene(page, 'form-insufficient');

  await page.getByRole('switch', { name: 'Half day' }).click();
  await page.getByText('Uses half a day').waitFor();
  await captureScene(page, 'form-half-day');
});

test('loading and error', async ({ workplace, openPhone, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email });
  await phone.failRequests('/leave');
  await openMoreRow(phone.page, 'Leave');
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScene(phone.page, 'error');

  await phone.holdRequests('/leave');
  await pressButton(phone.page, 'Retry');
  await captureScene(phone.page, 'loading');
});

test('settings', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Leave settings');
  await page.getByRole('button', { name: 'Add the usual types' }).waitFor();
  await captureScene(page, 'settings-empty');

  await pressButton(page, 'Add the usual types');
  await page.getByText('20 days a year').waitFor();
  await captureScene(page, 'settings');

  await pressButton(page, /^Annual/);
  await captureScene(page, 'type-form');
});

test('a person’s leave, with long names', async ({ workplace, openPhone, captureScene }) => {
  const fullName = 'Maximiliana Featherstonehaugh-Oyelaran';
  const body = {
    id: randomUUID(),
    name: 'Compassionate and family emergency leave',
    annualDays: 12.5,
  };
  await createLeaveType({ client: workplace.admin.client, body });
  await requestTwoDays(await workplace.addMember({ fullName, roles: ['employee'] }), body.id);
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Leave settings');
  await pressButton(page, /Look up a person/);
  await page.getByRole('dialog').getByText(fullName).click();
  await page.getByRole('button', { name: /· 2 days/ }).waitFor();
  await captureScene(page, 'person');

  await pressButton(page, /· 2 days/);
  await pressButton(page, 'Cancel leave');
  await captureScene(page, 'admin-cancel-sheet');

  await pressButton(page, 'Keep leave');
  await pressButton(page, 'Back');
  await pressButton(page, 'Adjust balance');
  await fillField(page, 'Days', '1.5');
  await page.getByText('The current balance is 10.5 days').waitFor();
  await captureScene(page, 'adjustment-form');
});

test('holidays', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'mira@example.com' });
  await openMoreRow(page, 'Leave');
  await pressButton(page, 'Holidays');
  await page.getByText('Labor Day').waitFor();
  await captureScene(page, 'holidays');

  await pressButton(page, 'Next year');
  await page.getByText('Holidays that an admin adds').waitFor();
  await captureScene(page, 'holidays-empty');

  await pressButton(page, 'Add a holiday');
  await pressButton(page, 'Add holiday');
  await captureScene(page, 'holiday-form-errors');
});
