import { format, subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { createCorrection, listAttendanceRequests } from '../app/api/generated';
import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getServerUrls } from './support/serverUrls';
import type { Member } from './support/Workplace';

async function requestCorrection({ client }: Member, daysAgo: number) {
  const date = format(subDays(new Date(), daysAgo), 'yyyy-MM-dd');
  await createCorrection({
    client,
    body: {
      id: randomUUID(),
      date,
      inTime: '09:00',
      outTime: '18:00',
      reason: 'Customer visit all day.',
    },
  });
}

test('check 12: an employee has no Approvals tab, and the API answers 403', async ({
  workplace,
  openPhone,
  devApi,
  request,
}) => {
  const { email } = workplace.employee;
  const { page } = await openPhone({ email });

  const response = await request.get(`${getServerUrls().apiUrl}/approvals`, {
    headers: { Authorization: `Bearer ${await devApi.createSession(email)}` },
  });

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Approvals' })).toHaveCount(0);
  expect(response.status()).toBe(403);
});

test('a correction appears without a refresh and is approved with one tap', async ({
  workplace: { supervisor, employee },
  openPhone,
}) => {
  const { page } = await openPhone({ email: supervisor.email });
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await expect(page.getByText(/need your decision will appear here/)).toBeVisible();

  await requestCorrection(employee, 2);
  await expect(page.getByRole('tab', { name: 'Approvals, 1 waiting' })).toBeVisible();
  await pressButton(page, 'Approve Elif Demir');

  await expect(page.getByRole('tab', { name: 'Approvals', exact: true })).toBeVisible();
  const { data } = await listAttendanceRequests({ client: employee.client });
  expect(data.items).toMatchObject([{ status: 'approved' }]);
});

test('a rejection and its comment reach the inbox of the requester', async ({
  workplace: { supervisor, employee },
  openPhone,
}) => {
  await requestCorrection(employee, 2);
  const { page: employeePage } = await openPhone({ email: employee.email });
  const { page } = await openPhone({ email: supervisor.email });

  await page.getByRole('tab', { name: 'Approvals' }).click();
  await pressButton(page, 'Reject Elif Demir');
  await fillField(page, 'Comment', 'The depot was closed');
  await pressButton(page, 'Reject');

  await pressButton(employeePage, 'Notifications, 1 unread');
  await expect(
    employeePage.getByRole('button', {
      name: /Unread.*Rejected by Sam Ortega: The depot was closed/,
    }),
  ).toBeVisible();
});

test('several requests are approved together and move to the history', async ({
  workplace: { supervisor, employee },
  openPhone,
}) => {
  await requestCorrection(employee, 2);
  await requestCorrection(employee, 3);
  const { page } = await openPhone({ email: supervisor.email });

  await page.getByRole('tab', { name: 'Approvals' }).click();
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve selected');

  await expect(page.getByText('2 requests approved')).toBeVisible();
  await pressButton(page, 'History');
  await expect(page.getByText('Approved', { exact: true })).toHaveCount(2);
});
