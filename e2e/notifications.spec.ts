import { syncPastPunch } from './support/attendance';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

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
