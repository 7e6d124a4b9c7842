import { addHours, startOfHour } from 'date-fns';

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
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await captureScene(page, 'past');
  await page.getByRole('button', { name: /^Pierre Laurent/ }).click();
  await expect(page.getByText('Rejected by Asha Rao')).toBeVisible();
  await captureScene(page, 'rejected');
  await page.getByRole('button', { name: 'Back' }).click();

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
  await expect(page.getByRole('button', { name: 'Book a visitor' })).toBeVisible();
  await captureScene(page, 'empty');

  await page.getByRole('button', { name: 'Book a visitor' }).click();
  await expect(page.getByRole('button', { name: 'Create pass' })).toBeVisible();
  await captureScene(page, 'form');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScene(page, 'camera-denied');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeHidden();
  await phone.updateSettings({ cameraPermission: 'granted' });
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByRole('button', { name: 'Capture' })).toBeEnabled();
  await captureScene(page, 'camera');
  await page.getByRole('button', { name: 'Capture' }).click();

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Yuki Mori');
  await page.getByLabel('End time').fill('09:00');
  await page.getByRole('button', { name: 'Create pass' }).click();
  await page.getByText('The visit must end after it starts').scrollIntoViewIfNeeded();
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
  await page.getByRole('button', { name: 'Ask the host' }).click();
  await expect(page.getByText('Waiting for Elif Demir')).toBeVisible();
  await captureScene(page, 'walk-in-waiting');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Scan pass' }).click();
  await phone.presentCode(visit.passCode);
  await expect(page.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  await captureScene(page, 'scan-checked-in');
  await page.getByRole('button', { name: 'Scan next' }).click();
  await phone.presentCode(laterVisit.passCode);
  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await captureScene(page, 'scan-not-valid');
  await page.getByRole('button', { name: 'Scan next' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Inside now' })).toBeVisible();
  await captureScene(page, 'guard-list');
  await page.getByRole('button', { name: 'Check out Yuki Mori' }).click();
  await captureScene(page, 'check-out');
});

test('the pass page', async ({ workplace, page, captureScene }) => {
  const { passUrl } = await bookVisit(workplace);
  await page.goto(passUrl);
  await captureScene(page, 'pass-page');
  await page.goto(passUrl.slice(0, -1));
  await captureScene(page, 'pass-page-unavailable');
});
