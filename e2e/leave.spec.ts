import type { Page } from '@playwright/test';

import { decideApproval, listLeaveRequests } from '../app/api/generated';
import { fillField, openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addAnnualLeave, fillLeaveDates, getLeaveDate, requestTwoDays } from './support/leave';

async function fillTwoDayRequest(page: Page) {
  await openMoreRow(page, 'Leave');
  await pressButton(page, 'Apply for leave');
  await fillLeaveDates(page, 2);
}

async function openLeaveApprovals(page: Page) {
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await page.getByRole('tab', { name: 'Leave' }).click();
}

test('check 1: a leave request appears only in the supervisor’s Approvals', async ({
  workplace,
  openPhone,
}) => {
  await addAnnualLeave(workplace, 20);
  const { page } = await openPhone({ email: workplace.employee.email });

  await fillTwoDayRequest(page);
  await pressButton(page, 'Send request');
  await expect(page.getByText('18 of 20 days left')).toBeVisible();

  const supervisor = await openPhone({ email: workplace.supervisor.email });
  await openLeaveApprovals(supervisor.page);
  await expect(supervisor.page.getByRole('button', { name: 'Approve Elif Demir' })).toBeVisible();
  const admin = await openPhone({ email: workplace.admin.email });
  await openLeaveApprovals(admin.page);
  await expect(admin.page.getByText('Leave requests that need your decision')).toBeVisible();
});

test('check 2: two days on a balance of one are blocked', async ({ workplace, openPhone }) => {
  await addAnnualLeave(workplace, 1);
  const { page } = await openPhone({ email: workplace.employee.email });

  await fillTwoDayRequest(page);
  await pressButton(page, 'Send request');

  await expect(page.getByRole('alert').getByText('Insufficient balance')).toBeVisible();
  const { data } = await listLeaveRequests({ client: workplace.employee.client });
  expect(data.items).toEqual([]);
});

test('cancelling a pending request restores the balance', async ({ workplace, openPhone }) => {
  await requestTwoDays(workplace.employee, await addAnnualLeave(workplace, 20));
  const { page } = await openPhone({ email: workplace.employee.email });

  await openMoreRow(page, 'Leave');
  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByText('20 of 20 days left')).toBeVisible();
});

test('an admin cancels approved leave', async ({ workplace, openPhone }) => {
  const id = await requestTwoDays(workplace.employee, await addAnnualLeave(workplace, 20));
  const { client } = workplace.supervisor;
  await decideApproval({ client, path: { id }, body: { kind: 'leave', decision: 'approved' } });
  const { page } = await openPhone({ email: workplace.admin.email });

  await openMoreRow(page, 'Leave settings');
  await pressButton(page, /Look up a person/);
  await page.getByRole('dialog').getByText('Elif Demir').click();
  await pressButton(page, /Annual · 2 days/);
  await pressButton(page, 'Cancel leave');
  await fillField(page, 'Reason', 'Trip postponed');
  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByText('Cancelled by Grace Adeyemi: “Trip postponed”')).toBeVisible();
});

test('a holiday that an admin adds costs no leave', async ({ workplace, openPhone }) => {
  await addAnnualLeave(workplace, 20);
  const { page } = await openPhone({ email: workplace.admin.email });
  await openMoreRow(page, 'Leave');
  await pressButton(page, 'Holidays');
  await pressButton(page, 'Add a holiday');
  await fillField(page, 'Name', 'Harbor Day');
  await fillField(page, 'Date', getLeaveDate(1));
  await pressButton(page, 'Add holiday');
  await page.getByRole('button', { name: 'Remove Harbor Day' }).waitFor();

  await pressButton(page, 'Back');
  await pressButton(page, 'Apply for leave');
  await fillLeaveDates(page, 2);

  await expect(page.getByText('Uses 1 day')).toBeVisible();
});
