import { z } from 'zod';

import type { Organization, OrganizationUpdate } from '../../api/generated';
import { createNumberSchema, createTextSchema, workWeekSchema } from '../../utils/formSchemas';

export const policyFormSchema = z
  .object({
    name: createTextSchema(120, 'Enter a name'),
    timezone: z.string(),
    geofenceRequired: z.boolean(),
    autoPunchOutHours: createNumberSchema({ min: 1, max: 24 }),
    standardDayHours: createNumberSchema({ min: 0.5, max: 24, allowsDecimals: true }),
    workWeek: workWeekSchema,
    retentionDays: createNumberSchema({ min: 1, max: 3650 }),
  })
  .transform(({ standardDayHours, ...policy }): OrganizationUpdate => ({
    ...policy,
    standardDayMinutes: Math.round(standardDayHours * 60),
  }));

export function getPolicyFormDefaults(
  organization: Organization,
): z.input<typeof policyFormSchema> {
  return {
    name: organization.name,
    timezone: organization.timezone,
    geofenceRequired: organization.geofenceRequired,
    autoPunchOutHours: String(organization.autoPunchOutHours),
    // Two decimals of an hour round back to the same minute.
    standardDayHours: String(Number((organization.standardDayMinutes / 60).toFixed(2))),
    workWeek: organization.workWeek,
    retentionDays: String(organization.retentionDays),
  };
}
