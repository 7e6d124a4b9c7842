import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('an inbox with notifications', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: 'asha@example.com' });

  await pressButton(page, /^Notifications/);
  await expect(page.getByRole('button', { name: /^Unread/ }).first()).toBeVisible();
  await captureScene(page, 'inbox');
});

test('an empty inbox', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.employee.email });

  await pressButton(page, 'Notifications');
  await expect(page.getByText(/visitor arrivals will appear here/)).toBeVisible();
  await captureScene(page, 'empty');
});
