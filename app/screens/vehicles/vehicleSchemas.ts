import { z } from 'zod';

import { createTextSchema, personSchema } from '../../utils/formSchemas';
import { vehicleTypeAppearances } from '../../utils/vehicleTypes';

export const MAX_PLATE_LENGTH = 24;

export const vehicleTypeOptions = Object.entries(vehicleTypeAppearances).map(
  ([value, { label }]) => ({ value, label }),
);

const detailsSchema = z.object({
  plate: createTextSchema(MAX_PLATE_LENGTH, 'Enter the number plate'),
  type: z.enum(['car', 'bike', 'truck', 'other']),
  driver: createTextSchema(120),
});

const linkSchema = z.object({
  kind: z.enum(['employee', 'visitor']),
  id: z.string(),
  name: z.string(),
});

export const logSchema = detailsSchema.extend({
  direction: z.enum(['in', 'out']),
  gateId: z.string().min(1, 'Choose a gate'),
  link: linkSchema.nullable(),
});

export const registerSchema = detailsSchema.extend({ linkedUser: personSchema });

/** The employee or visitor whom a vehicle came for. */
export type VehicleLink = z.infer<typeof linkSchema>;

export type LogValues = z.infer<typeof logSchema>;
