import { getAttendanceTimeline, getDashboard } from '../app/api/generated';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { startPunchIn, startPunchOut } from './support/punch';
import { getServerUrls } from './support/serverUrls';
import type { Member } from './support/Workplace';

async function listEvents({ client }: Member) {
  const { data: dashboard } = await getDashboard({ client });
  const { data } = await getAttendanceTimeline({ client, path: { date: dashboard.date } });
  return data.events;
}

for (const [label, method] of [
  ['Tap tag', 'nfc'],
  ['Scan QR', 'qr'],
  ['Nearby', 'ble'],
] as const) {
  test(`an employee punches in and out by ${method}`, async ({ openPhone, workplace }) => {
    const { page } = await openPhone({ email: workplace.employee.email });

    await startPunchIn(page, label);
    if (method === 'ble') await pressButton(page, 'Confirm punch in');
    await page.getByText('You’re punched in').waitFor();
    await startPunchOut(page);
    if (method === 'ble') await pressButton(page, 'Confirm punch out');

    await expect(page.getByText('You’re punched out')).toBeVisible();
    expect(await listEvents(workplace.employee)).toMatchObject([
      { direction: 'in', method, locationStatus: 'inside' },
      { direction: 'out', method, locationStatus: 'inside' },
    ]);
  });
}

test('an NFC punch raises the present count on another phone, without a refresh', async ({
  openPhone,
  workplace,
}) => {
  const { page: adminPage } = await openPhone({ email: workplace.admin.email });
  await adminPage.getByText('Live', { exact: true }).waitFor();
  await adminPage.getByRole('button', { name: 'Present today: 0 of 4' }).waitFor();
  const { page } = await openPhone({ email: workplace.employee.email });

  await startPunchIn(page, 'Tap tag');

  await expect(adminPage.getByRole('button', { name: 'Present today: 1 of 4' })).toBeVisible();
  await expect(adminPage.getByRole('button', { name: 'Elif Demir punched in' })).toContainText(
    'NFC tag',
  );
});

test('a punch from 2 km away is refused', async ({ openPhone, workplace }) => {
  const { page } = await openPhone({ email: workplace.employee.email, distanceM: 2000 });

  await startPunchIn(page, 'Tap tag');

  await expect(page.getByText('Outside site area')).toBeVisible();
  expect(await listEvents(workplace.employee)).toEqual([]);
});

test('an offline QR punch survives a restart, and syncs once', async ({ openPhone, workplace }) => {
  const phone = await openPhone({ email: workplace.employee.email });
  const queueBanner = phone.page.getByText('1 punch waiting to sync');
  await phone.page.getByText('Not punched in').waitFor();
  await phone.updateSettings({ isOnline: false });
  await startPunchIn(phone.page, 'Scan QR');
  await phone.page.getByText('Saved on this phone').waitFor();
  await phone.launchApp();
  await queueBanner.waitFor();
  expect(await listEvents(workplace.employee)).toEqual([]);

  await phone.updateSettings({ isOnline: true });

  await expect(queueBanner).toBeHidden();
  expect(await listEvents(workplace.employee)).toMatchObject([
    { method: 'qr', offlineQueued: true },
  ]);
});

test('a punch whose reply is lost is recorded once', async ({ openPhone, workplace }) => {
  const { page } = await openPhone({ email: workplace.employee.email });
  await page.route(`${getServerUrls().apiUrl}/punch`, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await startPunchIn(page, 'Tap tag');

  await expect(page.getByText('Your punch was sent')).toBeVisible();
  expect(await listEvents(workplace.employee)).toMatchObject([{ offlineQueued: false }]);
});
