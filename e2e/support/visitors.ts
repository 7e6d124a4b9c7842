import { expect, type Page } from '@playwright/test';
import { addHours, addSeconds, startOfHour } from 'date-fns';
import { randomUUID } from 'node:crypto';

import {
  createVisitor,
  getVisitor,
  type Visitor,
  type VisitorInput,
} from '../../app/api/generated';
import { fillField, pressButton } from './controls';
import type { Workplace } from './Workplace';

/** Books and approves a visit that the employee hosts, by default from this hour for three. */
export async function bookVisit(
  { employee, site }: Workplace,
  overrides: Partial<VisitorInput> = {},
): Promise<Visitor & { passCode: string; passUrl: string }> {
  const start = startOfHour(Date.now());
  const { data } = await createVisitor({
    client: employee.client,
    body: {
      id: randomUUID(),
      name: 'Yuki Mori',
      phone: '+81 90 5550 0142',
      company: 'Mori Design',
      purpose: 'Meeting',
      siteId: site.id,
      windowStart: start.toISOString(),
      windowEnd: addHours(start, 3).toISOString(),
      approve: true,
      ...overrides,
    },
  });
  const { passCode, passUrl } = data;
  if (!passCode || !passUrl) throw new Error(`Visitor id=${data.id} has no pass`);
  return { ...data, passCode, passUrl };
}

/** The server refuses a window in the past, so this books a short one and waits for its end. */
export async function bookEndedVisit(workplace: Workplace): ReturnType<typeof bookVisit> {
  const visit = await bookVisit(workplace, { windowEnd: addSeconds(Date.now(), 5).toISOString() });
  await expect
    .poll(async () => (await fetchVisit(workplace, visit.id)).passUrl, { timeout: 15_000 })
    .toBeUndefined();
  return visit;
}

export async function fetchVisit({ admin }: Workplace, id: string): Promise<Visitor> {
  return (await getVisitor({ client: admin.client, path: { id } })).data;
}

export async function openVisitorsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Visitors', exact: true }).click();
}

export async function takeVisitorPhoto(page: Page): Promise<void> {
  await pressButton(page, /Add photo/);
  await pressButton(page, 'Capture');
}

export async function fillWalkIn(page: Page, name: string, hostName: string): Promise<void> {
  await pressButton(page, 'Walk-in');
  await fillField(page, 'Name', name);
  await takeVisitorPhoto(page);
  await pressButton(page, 'Host');
  await page.getByRole('dialog').getByText(hostName).click();
}
