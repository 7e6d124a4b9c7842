import { openMoreRow, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('timesheets', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'mira@example.com' });
  const { page } = phone;
  await openMoreRow(page, 'Timesheets');
  await page.getByRole('button', { name: /Asha Rao/ }).waitFor();
  await captureScene(page, 'list');

  await pressButton(page, 'Change dates');
  await captureScene(page, 'dates');
  await pressButton(page, 'Close');

  await pressButton(page, 'Download CSV');
  await captureScene(page, 'download');
  await pressButton(page, 'Cancel');

  await phone.failRequests('/timesheets');
  await page.getByRole('tab', { name: 'Last month' }).click();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScene(page, 'error');
});
