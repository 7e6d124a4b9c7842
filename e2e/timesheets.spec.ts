import { syncPastPunch } from './support/attendance';
import { openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a supervisor downloads the hours that the screen shows', async ({ workplace, openPhone }) => {
  await syncPastPunch(workplace, 'in', 9);
  await syncPastPunch(workplace, 'out', 1.5);
  const { page } = await openPhone({ email: workplace.supervisor.email });
  await openMoreRow(page, 'Timesheets');
  await expect(page.getByRole('button', { name: /Elif Demir.*7h 30m/ })).toBeVisible();

  await pressButton(page, 'Download CSV');
  await pressButton(page, 'Download');

  const url = await page.waitForFunction(() => window.previewDevice.fakes.system.openedUrls[0]);
  const response = await page.request.get(String(await url.jsonValue()));
  const [, ...rows] = (await response.text()).trim().split('\r\n');
  expect(rows).toEqual([`Elif Demir,${workplace.employee.email},450,7.50,1,0,0,0,0,`]);
});
