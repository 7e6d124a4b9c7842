import type { Page } from '@playwright/test';

import { fillField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const ADMIN = 'mira@example.com';
const SUPERVISOR = 'ravi@example.com';
const EMPLOYEE = 'asha@example.com';
const GUARD = 'omar@example.com';
const NEW_ORGANIZATION_ADMIN = 'theo@example.com';

/** A tab, then the buttons to press in order. */
type Steps = [tabName: string, ...buttonNames: (string | RegExp)[]];

/** `pathPrefix` matches the request without which the screen has nothing to show. */
type QueryScreen = [name: string, email: string, pathPrefix: string, steps: Steps];

const dataScreens: QueryScreen[] = [
  ['home', EMPLOYEE, '/dashboard', ['Home']],
  ['notifications', EMPLOYEE, '/notifications', ['Home', /^Notifications/]],
  ['my-card', EMPLOYEE, '/me/card', ['More', 'My card']],
  ['attendance', EMPLOYEE, '/attendance?', ['More', 'Attendance']],
  ['attendance-requests', EMPLOYEE, '/attendance/requests', ['More', 'Attendance', 'Requests']],
  ['leave', EMPLOYEE, '/leave', ['More', 'Leave']],
  ['leave-request', EMPLOYEE, '/leave/{id}', ['More', 'Leave', /Rejected/]],
  ['leave-adjustments', EMPLOYEE, '/leave/adjustments', ['More', 'Leave', 'Adjustments']],
  ['holidays', EMPLOYEE, '/holidays', ['More', 'Leave', 'Holidays']],
  ['visitors', EMPLOYEE, '/visitors?', ['Visitors']],
  ['visitor', EMPLOYEE, '/visitors/{id}', ['Visitors', /^Yuki Mori/]],
  ['approvals', SUPERVISOR, '/approvals?', ['Approvals']],
  ['approval-history', SUPERVISOR, '/approvals?', ['Approvals', 'History']],
  ['team', SUPERVISOR, '/attendance/team', ['More', 'Team']],
  ['attendance-day', SUPERVISOR, '/attendance/days/', ['More', 'Team', /^Alexandria/]],
  ['mark-attendance', SUPERVISOR, '/attendance/team', ['More', 'Team', 'Mark attendance']],
  ['timesheets', SUPERVISOR, '/timesheets', ['More', 'Timesheets']],
  ['vehicles', GUARD, '/vehicles?', ['More', 'Vehicles']],
  ['vehicle-log', GUARD, '/vehicles/{id}', ['More', 'Vehicles', /^KA 01 AB 4410/]],
  ['known-vehicles', ADMIN, '/registered-vehicles', ['More', 'Vehicles', 'Known vehicles']],
  ['activity', ADMIN, '/activity', ['More', 'Activity']],
  ['people', ADMIN, '/users', ['More', 'People']],
  ['person', ADMIN, '/users/{id}', ['More', 'People', /^Alexandria/]],
  ['cards', ADMIN, '/cards?', ['More', 'Cards']],
  ['card', ADMIN, '/cards/{id}', ['More', 'Cards', /^Alexandria/]],
  ['sites', ADMIN, '/sites', ['More', 'Sites and gates']],
  ['site', ADMIN, '/sites/{id}', ['More', 'Sites and gates', /^Riverside/]],
  ['gate', ADMIN, '/gates/{id}', ['More', 'Sites and gates', /^Riverside/, /^Main gate/]],
  ['leave-settings', ADMIN, '/leave-types', ['More', 'Leave settings']],
  ['audit-log', ADMIN, '/audit-entries', ['More', 'Audit log']],
];

/**
 * These load only their choices or default values, and report a lost connection when the user
 * submits. The edit forms of a person, a site and a gate open with their record already loaded.
 */
const inputScreens: QueryScreen[] = [
  ['leave-form', EMPLOYEE, '/leave-types', ['More', 'Leave', 'Apply for leave']],
  ['visitor-form', EMPLOYEE, '/sites', ['Visitors', 'New visitor']],
  ['vehicle-form', GUARD, '/sites', ['Home', /^Log a vehicle/]],
  ['scanner', GUARD, '/sites', ['More', 'Scanner']],
  [
    'leave-adjustment-form',
    ADMIN,
    '/leave-types',
    ['More', 'People', /^Alexandria/, 'Leave', 'Adjust balance'],
  ],
  ['replace-card-form', ADMIN, '/users/{id}', ['More', 'Cards', /^Alexandria/, 'Replace']],
  ['person-chooser', ADMIN, '/directory', ['More', 'Audit log', 'Filter by person']],
];

/** The empty states that no feature's scenes reach. */
const emptyScreens: [name: string, expectedText: string, steps: Steps][] = [
  ['punch', 'No gates yet', ['Punch']],
  ['approval-history', 'will appear here', ['Approvals', 'History']],
  ['activity', 'Nothing yet', ['More', 'Activity']],
  ['saved-punches', 'Everything is synced', ['More', 'Saved punches']],
  ['scanner', 'No gates yet', ['More', 'Scanner']],
  ['visitor-form', 'No site yet', ['More', 'Visitors', 'New visitor']],
  ['vehicle-form', 'No gates yet', ['More', 'Vehicles', 'Log a vehicle']],
  ['leave', 'Add the leave types', ['More', 'Leave']],
  ['known-vehicles', 'Add staff cars', ['More', 'Vehicles', 'Known vehicles']],
];

async function openScreen(page: Page, [tabName, ...buttonNames]: Steps) {
  await page.getByRole('tab', { name: tabName }).click();
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
}

async function waitForText(page: Page, text: string) {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
}

function getSkeletons(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

async function failQuery(phone: Phone, pathPrefix: string) {
  await phone.failRequests(pathPrefix);
  await phone.failHeldRequests();
}

for (const screen of [...dataScreens, ...inputScreens]) {
  const [name, email, pathPrefix, steps] = screen;

  test(`query states of ${name}`, async ({ openPhone, captureScene }) => {
    const phone = await openPhone({ email, heldPathPrefix: pathPrefix });
    const { page } = phone;
    const retryButton = page.getByRole('button', { name: 'Retry' });
    await openScreen(page, steps);
    await getSkeletons(page).last().waitFor();
    await captureScene(page, `${name}-loading`);

    await failQuery(phone, pathPrefix);
    await retryButton.waitFor();
    await captureScene(page, `${name}-error`);
    if (inputScreens.includes(screen)) return;

    await phone.restoreRequests();
    await retryButton.click();
    await expect(retryButton.or(getSkeletons(page))).toHaveCount(0);
    await phone.updateSettings({ isOnline: false });
    await waitForText(page, 'You’re offline');
    await captureScene(page, `${name}-offline`);
  });
}

for (const [name, expectedText, steps] of emptyScreens) {
  test(`empty state of ${name}`, async ({ openPhone, captureScene }) => {
    const { page } = await openPhone({ email: NEW_ORGANIZATION_ADMIN });
    await openScreen(page, steps);
    await waitForText(page, expectedText);
    await captureScene(page, `${name}-empty`);
  });
}

test('query states of the first start', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: EMPLOYEE, heldPathPrefix: '/me' });
  await getSkeletons(phone.page).waitFor();
  await captureScene(phone.page, 'first-start-loading');

  await failQuery(phone, '/me');
  await waitForText(phone.page, 'Can’t reach your workplace');
  await captureScene(phone.page, 'first-start-error');
});

test('query states of punch', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: EMPLOYEE, heldPathPrefix: '/punch/status' });
  await openScreen(phone.page, ['Punch']);
  await getSkeletons(phone.page).last().waitFor();
  await captureScene(phone.page, 'punch-loading');

  await failQuery(phone, '/punch/status');
  await phone.page.getByRole('tab', { name: 'Scan QR' }).waitFor();
  await captureScene(phone.page, 'punch-error');
});

test('a screen first opened offline', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: EMPLOYEE });
  await openScreen(phone.page, ['More']);
  await phone.updateSettings({ isOnline: false });
  await pressButton(phone.page, 'Leave');
  await waitForText(phone.page, 'No connection');
  await captureScene(phone.page, 'offline-without-data');
});

test('a search without matches', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: ADMIN });
  await openScreen(page, ['More', 'People']);
  await fillField(page, 'Search', 'Zebulon');
  await waitForText(page, 'No matches');
  await captureScene(page, 'search-without-matches');
});

test('denied notifications', async ({ openPhone, captureScene }) => {
  const { page } = await openPhone({ email: EMPLOYEE });
  await openScreen(page, ['More']);
  await page.evaluate(() => {
    window.previewDevice.fakes.localNotifications.permission = 'denied';
  });
  await pressButton(page, 'Reminders');
  await waitForText(page, 'Notifications are off');
  await captureScene(page, 'reminders-denied');

  await pressButton(page, 'Back');
  await openScreen(page, ['Home', /^Notifications/]);
  await waitForText(page, 'Alerts are off');
  await captureScene(page, 'notifications-denied');
});

test('a render error', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: EMPLOYEE });
  await phone.stubRequests('/holidays', { items: null });
  await openScreen(phone.page, ['More', 'Leave', 'Holidays']);
  await waitForText(phone.page, 'Lintel ran into a problem');
  await captureScene(phone.page, 'crash');
});

test('empty states of a supervisor without a team', async ({
  workplace,
  openPhone,
  captureScene,
}) => {
  const { email } = await workplace.addMember({ fullName: 'Noor Rahman', roles: ['supervisor'] });
  const { page } = await openPhone({ email });
  for (const title of ['Team', 'Timesheets']) {
    await openScreen(page, ['More', title]);
    await waitForText(page, 'People who report to you');
    await captureScene(page, `${title.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }

  await openScreen(page, ['More', 'Team', 'Mark attendance']);
  await waitForText(page, 'Nobody to mark');
  await captureScene(page, 'mark-attendance-empty');
});

test('empty states of the audit log', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: NEW_ORGANIZATION_ADMIN });
  const { page } = phone;
  await phone.stubRequests('/audit-entries', { items: [] });
  await openScreen(page, ['More', 'Audit log']);
  await waitForText(page, 'will be recorded here');
  await captureScene(page, 'audit-log-empty');

  await pressButton(page, 'Filter by person');
  await page.getByRole('radio', { name: /^Theo/ }).click();
  await waitForText(page, 'No entries');
  await captureScene(page, 'audit-log-filtered-empty');
});

test('a filter without matches', async ({ workplace, openPhone, captureScene }) => {
  const { page } = await openPhone({ email: workplace.supervisor.email });
  await openScreen(page, ['More', 'Team']);
  await page.getByRole('radio', { name: /^Present/ }).click();
  await waitForText(page, 'Nobody here');
  await captureScene(page, 'filter-without-matches');
});

test('interrupted live updates', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: SUPERVISOR });
  await phone.page.routeWebSocket(/live-events/, (webSocket) => webSocket.close());
  await phone.launchApp();
  await openScreen(phone.page, ['Approvals']);
  await waitForText(phone.page, 'Not live right now');
  await captureScene(phone.page, 'not-live');
});

test('a failed save', async ({ openPhone, captureScene }) => {
  const phone = await openPhone({ email: ADMIN });
  await openScreen(phone.page, ['More', 'Policy']);
  await phone.updateSettings({ isOnline: false });
  await pressButton(phone.page, 'Save policy');
  await waitForText(phone.page, 'No connection');
  await captureScene(phone.page, 'save-failed');
});
