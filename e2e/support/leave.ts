import type { Page } from '@playwright/test';
import { addDays, nextMonday } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { randomUUID } from 'node:crypto';

import { createLeaveRequest, createLeaveType } from '../../app/api/generated';
import { parsePlainDate, toPlainDate } from '../../app/utils/plainDate';
import { getAfternoonTimeZone, type Member, type Workplace } from './Workplace';

/** Counts from a Monday in June of this year, so that no request spans two years. */
export function getLeaveDate(daysAfterMonday: number): string {
  const year = formatInTimeZone(new Date(), getAfternoonTimeZone(), 'yyyy');
  return toPlainDate(addDays(nextMonday(parsePlainDate(`${year}-06-01`)), daysAfterMonday));
}

/** Returns the ID of the new type. */
export async function addAnnualLeave({ admin }: Workplace, annualDays: number): Promise<string> {
  const id = randomUUID();
  await createLeaveType({ client: admin.client, body: { id, name: 'Annual', annualDays } });
  return id;
}

/** Returns the ID of the new request. */
export async function requestTwoDays({ client }: Member, typeId: string): Promise<string> {
  const body = { id: randomUUID(), typeId, startDate: getLeaveDate(0), endDate: getLeaveDate(1) };
  await createLeaveRequest({ client, body });
  return body.id;
}

export async function fillLeaveDates(page: Page, calendarDayCount: number): Promise<void> {
  await page.getByLabel('Start date').fill(getLeaveDate(0));
  await page.getByLabel('End date').fill(getLeaveDate(calendarDayCount - 1));
}
