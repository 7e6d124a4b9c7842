import { z } from 'zod';

import type { Gate } from '../../api/generated';
import { createNumberSchema, createTextSchema, hiddenFieldSchema } from '../../utils/formSchemas';

function removeSeparators(text: string): string {
  return text.replace(/[\s:-]/g, '');
}

/** "04A2245B" becomes "04:A2:24:5B". */
export function formatTagId(tagId: string): string {
  return tagId.replace(/(..)(?!$)/g, '$1:');
}

const tagIdSchema = z
  .string()
  .transform((text) => removeSeparators(text).toUpperCase())
  .pipe(
    z
      .string()
      .regex(/^(([0-9A-F]{2}){4,10})?$/, 'Enter 4 to 10 pairs of 0–9 and A–F, like 04:A2:24:5B'),
  )
  .transform((tagId) => tagId || undefined);

const beaconUuidSchema = z
  .string()
  .transform((text) => removeSeparators(text).toLowerCase())
  .pipe(z.string().regex(/^[0-9a-f]{32}$/, 'Enter the 32 characters of the beacon’s UUID'))
  .transform((hex) => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));

const beaconNumberSchema = createNumberSchema({ min: 0, max: 65535 });

const commonFields = {
  siteId: z.string().min(1, 'Choose a site'),
  name: createTextSchema(120, 'Enter a name'),
  nfcTagId: tagIdSchema,
};

export const gateFormSchema = z.discriminatedUnion('hasBeacon', [
  z.object({
    ...commonFields,
    hasBeacon: z.literal(true),
    beaconUuid: beaconUuidSchema,
    beaconMajor: beaconNumberSchema,
    beaconMinor: beaconNumberSchema,
  }),
  z.object({
    ...commonFields,
    hasBeacon: z.literal(false),
    beaconUuid: hiddenFieldSchema,
    beaconMajor: hiddenFieldSchema,
    beaconMinor: hiddenFieldSchema,
  }),
]);

export function getGateFormDefaults(gate: Partial<Gate>): z.input<typeof gateFormSchema> {
  return {
    siteId: gate.siteId ?? '',
    name: gate.name ?? '',
    nfcTagId: formatTagId(gate.nfcTagId ?? ''),
    hasBeacon: gate.beaconUuid !== undefined,
    beaconUuid: gate.beaconUuid ?? '',
    beaconMajor: String(gate.beaconMajor ?? ''),
    beaconMinor: String(gate.beaconMinor ?? ''),
  };
}
