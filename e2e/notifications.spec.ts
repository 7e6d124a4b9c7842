import { cancelVisitor } from '../app/api/generated';
import { syncPastPunch } from './support/attendance';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { bookVisit } from './support/visitors';

test('the notification of an automatic punch-out opens a prefilled correction', async ({
  workplace,
  openPhone,
  devApi,
}) => {
  await syncPastPunch(workplace, 'in', 13);
  const { page } = await openPhone({ email: workplace.employee.email });

  await devApi.runJobs();
  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /^Unread\. Punched out automatically/);

  // The punch was 13 hours before the workplace's local time, which starts between 14:00 and 15:00.
  await expect(page.getByLabel('In time')).toHaveValue(/^0[12]:\d\d$/);
});

for (const [clockName, is24HourClock, expected] of [
  ['12-hour', false, /Harbor Depot, .+, [23]:00\sPM – [56]:00\sPM/],
  ['24-hour', true, /Harbor Depot, .+, 1[45]:00 – 1[78]:00/],
] as const) {
  test(`the times in a notification follow the phone’s ${clockName} clock`, async ({
    workplace,
    openPhone,
  }) => {
    const { id } = await bookVisit(workplace);
    await cancelVisitor({ client: workplace.admin.client, path: { id } });
    const { page } = await openPhone({ email: workplace.employee.email, is24HourClock });

    await pressButton(page, 'Notifications, 1 unread');

    await expect(page.getByText(expected)).toBeVisible();
  });
}
