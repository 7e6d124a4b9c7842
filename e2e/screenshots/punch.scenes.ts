import { syncPastPunch } from '../support/attendance';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { startPunchIn, startPunchOut } from '../support/punch';

test('an online punch', async ({ openPhone, workplace, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email, distanceM: 245 });
  const { page } = phone;
  await startPunchIn(page, 'Tap tag');
  await page.getByText('Outside site area').waitFor();
  await captureScene(page, 'outside');

  await phone.updateSettings({ distanceM: 60 });
  await pressButton(page, 'Try again');
  await page.getByText('Inside Harbor Depot').waitFor();
  await captureScene(page, 'ready');

  await startPunchIn(page, 'Tap tag');
  await page.getByText('You’re punched in').waitFor();
  await captureScene(page, 'confirmed');

  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Punch', exact: true }).click();
  await pressButton(page, 'Punch out');
  await page.getByText('Punch out already?').waitFor();
  await captureScene(page, 'reversal');

  await pressButton(page, 'Cancel');
  await pressButton(page, /Punch in instead/);
  await page.getByText(/^Already punched in/).waitFor();
  await captureScene(page, 'duplicate');
});

test('reading the gate', async ({ openPhone, workplace, captureScene }) => {
  const phone = await openPhone({
    email: workplace.employee.email,
    cameraTarget: 'none',
    bluetoothStatus: 'off',
  });
  const { page } = phone;
  const cancelButton = page.getByRole('button', { name: 'Cancel' });
  await startPunchIn(page, 'Scan QR');
  await captureScene(page, 'scanning');
  await cancelButton.click();

  await phone.updateSettings({ cameraPermission: 'denied' });
  await startPunchIn(page, 'Scan QR');
  await page.getByText('Camera access is off').waitFor();
  await captureScene(page, 'camera-denied');
  await cancelButton.click();

  await startPunchIn(page, 'Nearby');
  await page.getByText('Bluetooth is off').waitFor();
  await captureScene(page, 'bluetooth-off');

  await phone.updateSettings({ bluetoothStatus: 'on' });
  await page.getByText('You’re at Main gate').waitFor();
  await captureScene(page, 'beacon-found');
});

test('without location', async ({ openPhone, workplace, captureScene }) => {
  const { page } = await openPhone({
    email: workplace.employee.email,
    locationPermission: 'denied',
  });
  await page.getByRole('tab', { name: 'Punch' }).click();
  await page.getByText('Location isn’t allowed').waitFor();
  await captureScene(page, 'location-denied');

  await pressButton(page, /Punch out instead/);
  await page.getByText('No punch in to match').waitFor();
  await captureScene(page, 'unverified-missing-in');
});

test('after an auto punch-out', async ({ openPhone, workplace, captureScene }) => {
  await syncPastPunch(workplace, 'in', 13);
  const { page } = await openPhone({ email: workplace.employee.email, nfcTarget: 'none' });
  await page.getByRole('tab', { name: 'Punch' }).click();
  await page.getByText('Leaving now, or starting a shift?').waitFor();
  await captureScene(page, 'direction-required');

  await pressButton(page, 'Leaving now');
  await page.getByText('Ready to scan').waitFor();
  await captureScene(page, 'nfc-waiting');
});

test('the offline queue', async ({ openPhone, workplace, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email });
  const { page } = phone;
  await page.getByText('Not punched in').waitFor();
  await phone.updateSettings({ isOnline: false });
  await startPunchIn(page, 'Scan QR');
  await page.getByText('Saved on this phone').waitFor();
  await captureScene(page, 'queued');

  await phone.updateSettings({ cameraTarget: 'unknown' });
  await startPunchOut(page);
  await pressButton(page, 'Done');
  await captureScene(page, 'home-offline');

  await pressButton(page, 'View');
  await captureScene(page, 'queue-waiting');

  await phone.updateSettings({ isOnline: true });
  await page.getByRole('button', { name: 'Request correction' }).waitFor();
  await captureScene(page, 'queue-rejected');

  await pressButton(page, 'Remove');
  await captureScene(page, 'queue-remove');
});

test('an uncertain location', async ({ openPhone, workplace, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email, fix: 'none' });
  const { page } = phone;
  await page.getByRole('tab', { name: 'Punch' }).click();
  await page.getByText('Can’t find your location').waitFor();
  await captureScene(page, 'location-unavailable');

  await phone.updateSettings({ fix: 'real', locationPermission: 'approximate', accuracyM: 2000 });
  await pressButton(page, 'Update my location');
  await page.getByText('Your location is approximate').waitFor();
  await captureScene(page, 'location-approximate');
});

test('punches that fail at the gate', async ({ openPhone, workplace, captureScene }) => {
  const phone = await openPhone({
    email: workplace.employee.email,
    nfcTarget: 'unknown',
    beaconTarget: 'none',
  });
  const { page } = phone;
  await startPunchIn(page, 'Tap tag');
  await page.getByText('Punch not recorded').waitFor();
  await captureScene(page, 'refused');
  await pressButton(page, 'Try again');

  await startPunchIn(page, 'Nearby');
  await page.getByText('Looking for a gate…').waitFor();
  await captureScene(page, 'beacon-searching');
  await page.evaluate(() => window.previewDevice.fakes.beacons.finishScan({ status: 'tooFar' }));
  await page.getByText('Move closer to the gate').waitFor();
  await captureScene(page, 'beacon-too-far');
  await pressButton(page, 'Cancel');

  await phone.failCamera();
  await startPunchIn(page, 'Scan QR');
  await page.getByText('The camera isn’t available').waitFor();
  await captureScene(page, 'camera-failed');
});

test('a punch on a slow network', async ({ openPhone, workplace, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email });
  const { page } = phone;
  await page.getByText('Not punched in').waitFor();
  await phone.holdRequests('/punch');
  await startPunchIn(page, 'Tap tag');
  await page.getByText('Recording your punch…').waitFor();
  await captureScene(page, 'submitting');
});
