import { revokeCard } from '../../app/api/generated';
import { syncPastPunch } from '../support/attendance';
import { issueCardTo } from '../support/cards';
import { openMoreRow, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('reading a card', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'omar@example.com', cameraTarget: 'none' });
  const { page } = phone;
  await openMoreRow(page, 'Scanner');
  const mainGate = page.getByRole('radio', { name: 'Main gate' });
  await mainGate.waitFor();
  await captureScene(page, 'gate');

  await mainGate.click();
  await captureScene(page, 'camera');

  await pressButton(page, 'Read NFC');
  await captureScene(page, 'nfc');

  await page.evaluate(() => window.previewDevice.fakes.nfc.finishRead({ status: 'timeout' }));
  await page.getByText('Nothing was in range').waitFor();
  await captureScene(page, 'nfc-timeout');

  await phone.updateSettings({ cameraPermission: 'denied', nfcStatus: 'off' });
  await phone.launchApp();
  await openMoreRow(page, 'Scanner');
  await page.getByText('Camera access is off').waitFor();
  await captureScene(page, 'camera-denied');

  await pressButton(page, 'Type code');
  await captureScene(page, 'typed-code');

  await pressButton(page, 'Check card');
  await page.getByText('Enter the 12 digits').waitFor();
  await captureScene(page, 'typed-code-invalid');
});

test('card verdicts', async ({ workplace, openPhone, captureScene }) => {
  const { id, getPayload } = await issueCardTo(workplace, workplace.employee);
  await syncPastPunch(workplace, 'in', 13);
  const phone = await openPhone({ email: workplace.guard.email, cameraTarget: 'none' });
  const { page } = phone;
  await openMoreRow(page, 'Scanner');

  async function captureVerdict(title: string, sceneName: string) {
    await page.getByRole('heading', { name: title }).waitFor();
    await captureScene(page, sceneName);
    await pressButton(page, 'Scan next');
  }

  await phone.presentCode(getPayload());
  await captureVerdict('Leaving now, or starting a shift?', 'direction-required');

  await phone.presentCode(getPayload());
  await pressButton(page, 'Starting a shift');
  await captureVerdict('Access granted', 'granted');

  await revokeCard({ client: workplace.admin.client, path: { id }, body: { reason: 'other' } });
  await phone.presentCode(getPayload());
  await captureVerdict('Access denied', 'denied');

  await phone.updateSettings({ isOnline: false });
  await phone.presentCode(getPayload());
  await captureVerdict("Can't verify offline", 'offline');
});

test('scans without a current verdict', async ({ workplace, openPhone, captureScene }) => {
  const { getPayload } = await issueCardTo(workplace, workplace.employee);
  const phone = await openPhone({ email: workplace.guard.email, cameraTarget: 'none' });
  const { page } = phone;
  await openMoreRow(page, 'Scanner');

  await phone.presentCode('https://example.com/menu');
  await page.getByText('This code isn’t a card').waitFor();
  await captureScene(page, 'unrecognized');

  await pressButton(page, 'Scan next');
  await phone.holdRequests('/cards/scan');
  await phone.presentCode(getPayload());
  await page.getByRole('heading', { name: 'Checking…' }).waitFor();
  await captureScene(page, 'checking');

  await phone.failHeldRequests();
  await page.getByRole('heading', { name: 'Couldn’t verify' }).waitFor();
  await captureScene(page, 'unverified');

  await phone.restoreRequests();
  await pressButton(page, 'Scan next');
  await phone.presentCode(getPayload());
  await page.getByRole('heading', { name: 'Access granted' }).waitFor();
  await page.clock.setFixedTime(Date.now() + 60_000);
  await page.getByRole('heading', { name: 'Previous scan' }).waitFor();
  await captureScene(page, 'previous-scan');
});

test('a failing camera', async ({ workplace, openPhone, captureScene }) => {
  const phone = await openPhone({ email: workplace.guard.email, cameraTarget: 'none' });
  await phone.failCamera();
  await openMoreRow(phone.page, 'Scanner');
  await phone.page.getByText('The camera isn’t available').waitFor();
  await captureScene(phone.page, 'camera-failed');
});
