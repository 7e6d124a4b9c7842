import type { Page } from '@playwright/test';

import { listTeamAttendance, listUsers } from '../../app/api/generated';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { signInMember } from '../support/Workplace';

async function scrollToTop(page: Page, text: string) {
  await page.getByText(text).evaluate((element) => element.scrollIntoView());
}

test('employee', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'asha@example.com' });
  const { page } = phone;
  await page.getByText('Your hours this week').waitFor();
  await captureScene(page, 'employee');

  await phone.failRequests('/dashboard');
  await phone.launchApp();
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'employee-refresh-failed');
});

test('employee at work', async ({ openPhone, devApi, captureScene }) => {
  // Who is on site depends on the weekday.
  const { client } = await signInMember(devApi, 'mira@example.com');
  const { data: onSite } = await listTeamAttendance({ client, query: { status: 'onSite' } });
  const { data: users } = await listUsers({ client });
  const employee = users.items.find(
    ({ id, roles }) =>
      roles.join() === 'employee' && onSite.items.some(({ userId }) => userId === id),
  );

  const { page } = await openPhone({ email: employee?.email });
  await page.getByText('Your hours this week').waitFor();
  await captureScene(page, 'employee-punched-in');
});

test('supervisor', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'ravi@example.com' });
  await page.getByText('Not in yet').waitFor();
  await captureScene(page, 'supervisor');
});

test('guard', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'omar@example.com' });
  await pressButton(page, /Change gate/);
  await page.getByRole('radio', { name: 'Main gate' }).click();
  await captureScene(page, 'guard');
});

test('admin', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'mira@example.com' });
  const { page } = phone;
  await page.getByText('Present today').waitFor();
  await captureScene(page, 'admin');

  await scrollToTop(page, 'Present, last 7 days');
  await captureScene(page, 'admin-trend');

  await pressButton(page, 'See all');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await captureScene(page, 'activity');

  await pressButton(page, 'Back');
  await phone.holdRequests('/dashboard');
  await page.getByRole('button', { name: 'All sites' }).click();
  await page.getByRole('radio', { name: 'Hilltop Warehouse' }).click();
  await captureScene(page, 'admin-site-loading');
});

test('new organization', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'theo@example.com' });
  await page.getByText('Set up your workplace').waitFor();
  await captureScene(page, 'new-organization');
});
