import { z } from 'zod';

import type { Organization, Role, User, UserCreate, UserUpdate } from '../../api/generated';
import type { Option } from '../../components';
import { createEmailSchema, createTextSchema, personSchema } from '../../utils/formSchemas';
import { roleLabels } from '../../utils/roles';

export const roleOptions: Option<Role>[] = [
  {
    value: 'employee',
    label: roleLabels.employee,
    description: 'Punches, takes leave and hosts visitors',
  },
  {
    value: 'supervisor',
    label: roleLabels.supervisor,
    description: 'Approves and marks for their team',
  },
  { value: 'guard', label: roleLabels.guard, description: 'Scans at gates and logs vehicles' },
  { value: 'admin', label: roleLabels.admin, description: 'Manages people, sites and policy' },
];

export const personFormSchema = z
  .object({
    fullName: createTextSchema(120, 'Enter their name'),
    email: createEmailSchema('Enter their email'),
    roles: z
      .array(z.enum(roleOptions.map(({ value }) => value)))
      .min(1, 'Choose at least one role'),
    reportingHeadId: personSchema.transform((person) => person?.id ?? null),
    siteIds: z.array(z.string()),
    hasOwnWorkWeek: z.boolean(),
    workWeek: z.array(z.number()),
  })
  .refine(({ hasOwnWorkWeek, workWeek }) => !hasOwnWorkWeek || workWeek.length > 0, {
    path: ['workWeek'],
    message: 'Choose at least one day',
  })
  .transform(({ hasOwnWorkWeek, workWeek, siteIds, ...person }): Omit<UserCreate, 'id'> => ({
    ...person,
    siteIds: person.roles.includes('guard') ? siteIds : [],
    workWeek: hasOwnWorkWeek ? workWeek : undefined,
  }));

export function getPersonFormDefaults(
  person: User | undefined,
  organization: Organization,
): z.input<typeof personFormSchema> {
  return {
    fullName: person?.fullName ?? '',
    email: person?.email ?? '',
    roles: person?.roles ?? ['employee'],
    reportingHeadId: person?.reportingHeadId
      ? { id: person.reportingHeadId, fullName: person.reportingHeadName ?? '' }
      : null,
    siteIds: person?.siteIds ?? [],
    hasOwnWorkWeek: person?.workWeek !== undefined,
    workWeek: person?.workWeek ?? organization.workWeek,
  };
}

/**
 * Returns only the fields that differ from `initialPerson`. Sending the others back would undo
 * another admin's change, such as a removed role.
 */
export function buildPersonUpdate(initialPerson: User, values: Omit<UserCreate, 'id'>): UserUpdate {
  const changes = Object.entries(values)
    .filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialPerson[name as keyof User]),
    )
    .map(([name, value]) => [name, value ?? null] as const);
  return Object.fromEntries(changes);
}
