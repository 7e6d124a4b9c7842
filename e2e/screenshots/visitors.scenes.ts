import { addHours, startOfHour } from 'date-fns';

import { fillField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { bookVisit, fillWalkIn, openVisitorsTab } from '../support/visitors';

test('a host’s visitors', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: 'asha@example.com' });
  const { page } = phone;
  await openVisitorsTab(page);
  await expect(page.getByRole('heading', { name: 'Inside now' })).toBeVisible();
  await captureScene(page, 'today');

  const visitsByScene = { pass: /^Yuki Mori/, pending: /^Sara Nasser/, overstay: /^Raj Malhotra/ };
  for (const [scene, name] of Object.entries(visitsByScene)) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByText('Phone', { exact: true })).toBeVisible();
    await captureScene(page, scene);
    await pressButton(page, 'Back');
  }

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await captureScene(page, 'past');
  await pressButton(page, /^Pierre Laurent/);
  await expect(page.getByText('Rejected by Asha Rao')).toBeVisible();
  await captureScene(page, 'rejected');
  await pressButton(page, 'Back');

  await phone.updateSettings({ isOnline: false });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'offline');
});

test('booking a visitor', async ({ workplace, openPhone, captureScene }) => {
  const phone = await openPhone({ email: workplace.employee.email, cameraPermission: 'denied' });
  const { page } = phone;
  await phone.holdRequests('/visitors?view=today');
  await phone.failRequests('/visitors?view=past');
  await openVisitorsTab(page);
  await captureScene(page, 'loading');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'error');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByRole('button', { name: 'Invite a visitor' })).toBeVisible();
  await captureScene(page, 'empty');

  await pressButton(page, 'Invite a visitor');
  await expect(page.getByRole('button', { name: 'Create pass' })).toBeVisible();
  await captureScene(page, 'form');
  await pressButton(page, /Add photo/);
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScene(page, 'camera-denied');
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeHidden();
  await phone.updateSettings({ cameraPermission: 'granted' });
  await pressButton(page, /Add photo/);
  await expect(page.getByRole('button', { name: 'Capture' })).toBeEnabled();
  await captureScene(page, 'camera');
  await pressButton(page, 'Capture');
  // A browser scrolls back to the button that opened a sheet, once the sheet has faded out.
  await page.getByText('Take a photo').waitFor({ state: 'detached' });

  await fillField(page, 'Name', 'Yuki Mori');
  await page.getByLabel('End time').fill('09:00');
  await pressButton(page, 'Create pass');
  await expect(page.getByText('The visit must end after it starts')).toBeInViewport();
  await captureScene(page, 'form-error');
});

test('a guard’s visitors', async ({ workplace, openPhone, captureScene }) => {
  const laterStart = addHours(startOfHour(Date.now()), 2);
  const laterVisit = await bookVisit(workplace, {
    name: 'Maximiliane Featherstonehaugh-Wolfeschlegel',
    company: 'International Refrigeration Engineering Services',
    windowStart: laterStart.toISOString(),
    windowEnd: addHours(laterStart, 1).toISOString(),
  });
  const visit = await bookVisit(workplace);
  const phone = await openPhone({ email: workplace.guard.email, cameraTarget: 'none' });
  const { page } = phone;
  await openVisitorsTab(page);

  await fillWalkIn(page, 'Noor Rahman', workplace.employee.fullName);
  await captureScene(page, 'walk-in-form');
  await pressButton(page, 'Ask the host');
  await expect(page.getByText('Waiting for Elif Demir')).toBeVisible();
  await captureScene(page, 'walk-in-waiting');
  await pressButton(page, 'Back');

  await pressButton(page, 'Scan pass');
  await phone.presentCode(visit.passCode);
  await expect(page.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  await captureScene(page, 'scan-checked-in');
  await pressButton(page, 'Scan next');
  await phone.presentCode(laterVisit.passCode);
  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await captureScene(page, 'scan-not-valid');
  await pressButton(page, 'Scan next');
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Inside now' })).toBeVisible();
  await captureScene(page, 'guard-list');
  await pressButton(page, 'Check out Yuki Mori');
  await captureScene(page, 'check-out');
});

test('the pass page', async ({ workplace, page, captureScene }) => {
  const { passUrl } = await bookVisit(workplace);
  await page.goto(passUrl);
  await captureScene(page, 'pass-page');
  await page.goto(passUrl.slice(0, -1));
  await captureScene(page, 'pass-page-unavailable');
});
