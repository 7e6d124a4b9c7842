import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  bookEndedVisit,
  bookVisit,
  fetchVisit,
  fillWalkIn,
  openVisitorsTab,
  takeVisitorPhoto,
} from './support/visitors';

test('check 6: a scanned pass checks the visitor in and notifies the host', async ({
  workplace,
  openPhone,
}) => {
  const { page: hostPage } = await openPhone({ email: workplace.employee.email });
  await openVisitorsTab(hostPage);
  await pressButton(hostPage, 'New visitor');
  await fillField(hostPage, 'Name', 'Yuki Mori');
  await takeVisitorPhoto(hostPage);
  await pressButton(hostPage, 'Create pass');
  const passCode = await hostPage.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();
  const guardPhone = await openPhone({ email: workplace.guard.email, cameraTarget: 'none' });
  await openVisitorsTab(guardPhone.page);
  await pressButton(guardPhone.page, 'Scan pass');

  await guardPhone.presentCode(passCode);

  await expect(guardPhone.page.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  await expect(guardPhone.page.getByLabel('Photo of Yuki Mori')).toBeVisible();
  await expect(hostPage.getByText('Checked in', { exact: true }).last()).toBeVisible();
  await pressButton(hostPage, 'Back');
  await hostPage.getByRole('tab', { name: 'Home' }).click();
  await pressButton(hostPage, /Notifications/);
  await expect(hostPage.getByRole('button', { name: /Yuki Mori has arrived/ })).toBeVisible();
});

test('check 7: a pass after its window is not valid and keeps its status', async ({
  workplace,
  devApi,
  openPhone,
}) => {
  const visit = await bookEndedVisit(workplace);
  // Otherwise the periodic expiry could change the status during the test.
  await devApi.runJobs();
  const expected = await fetchVisit(workplace, visit.id);
  const phone = await openPhone({ email: workplace.guard.email, cameraTarget: 'none' });
  await openVisitorsTab(phone.page);
  await pressButton(phone.page, 'Scan pass');

  await phone.presentCode(visit.passCode);

  await expect(phone.page.getByText('Pass not valid now', { exact: true }).last()).toBeVisible();
  expect(await fetchVisit(workplace, visit.id)).toEqual(expected);
});

test('a guard sees the host’s answer to a walk-in live, and checks them in and out', async ({
  workplace,
  openPhone,
}) => {
  const { page } = await openPhone({ email: workplace.guard.email });
  await openVisitorsTab(page);
  await fillWalkIn(page, 'Noor Rahman', workplace.employee.fullName);
  await pressButton(page, 'Ask the host');
  await expect(page.getByText('Waiting for Elif Demir')).toBeVisible();

  const { page: hostPage } = await openPhone({ email: workplace.employee.email });
  await openVisitorsTab(hostPage);
  await pressButton(hostPage, /Noor Rahman/);
  await pressButton(hostPage, 'Approve');

  await pressButton(page, 'Check in');
  await pressButton(page, 'Back');
  await pressButton(page, 'Check out Noor Rahman');
  await page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByRole('button', { name: /Noor Rahman.*Checked out/ })).toBeVisible();
});

test('a file that is no image is refused, and the form keeps its input', async ({
  workplace,
  openPhone,
}) => {
  const { page } = await openPhone({ email: workplace.employee.email });
  await openVisitorsTab(page);
  await page.evaluate(() => {
    window.previewDevice.fakes.camera.photo.appendTo = (formData, fieldName) =>
      formData.append(fieldName, new Blob(['%PDF-1.7']));
  });
  await pressButton(page, 'New visitor');
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill('Yuki Mori');
  await takeVisitorPhoto(page);

  await pressButton(page, 'Create pass');

  await expect(page.getByText("That file isn't a photo.")).toBeVisible();
  await expect(nameField).toHaveValue('Yuki Mori');
});

test('the shared link opens without sign-in and shows a name as text', async ({
  workplace,
  openPhone,
  page: visitorPage,
}) => {
  const name = '<script>alert(1)</script>';
  const { passCode } = await bookVisit(workplace, { name });
  const { page } = await openPhone({ email: workplace.employee.email });
  await openVisitorsTab(page);
  await page.getByRole('button', { name }).click();
  await pressButton(page, 'Share pass');
  const [content] = await page.evaluate(() => window.previewDevice.fakes.system.sharedContents);

  await visitorPage.goto(content!.message.split('\n').at(-1)!);

  await expect(visitorPage.getByRole('heading')).toHaveText(name);
  await expect(visitorPage.getByText(passCode)).toBeVisible();
});

test('a small phone scrolls to an invalid visit window', async ({ workplace, openPhone }) => {
  const { page } = await openPhone({ email: workplace.employee.email });
  await page.setViewportSize({ width: 320, height: 568 });
  await openVisitorsTab(page);
  await pressButton(page, 'New visitor');
  await page.getByLabel('End time').fill('09:00');
  await fillField(page, 'Name', 'Yuki Mori');

  await pressButton(page, 'Create pass');

  await expect(page.getByText('The visit must end after it starts')).toBeInViewport();
});
