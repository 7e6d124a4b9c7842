import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { Direction, PlateLookup } from '../../../api/generated';
import { lookUpPlateOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { LogValues } from '../vehicleSchemas';

const LOOKUP_DELAY_MS = 300;
const PREFILLED_FIELDS = ['type', 'driver', 'link'] as const;

type PrefilledValues = Pick<LogValues, (typeof PREFILLED_FIELDS)[number]>;

/**
 * Looks up the typed plate, and fills the fields that the guard has not changed. Returns undefined
 * while there is no result for the current text.
 */
export function usePlateLookup(form: UseFormReturn<LogValues>): PlateLookup | undefined {
  const { control, getFieldState, resetField } = form;
  const typedPlate = useWatch({ control, name: 'plate' }).trim();
  const direction = useWatch({ control, name: 'direction' });
  const plate = useDebouncedValue(typedPlate, LOOKUP_DELAY_MS);
  const { data } = useQuery({
    ...lookUpPlateOptions({ query: { plate } }),
    enabled: plate !== '',
    staleTime: 0,
  });
  const lookup = plate === typedPlate ? data : undefined;

  useEffect(() => {
    const values = getPrefilledValues(lookup ?? {}, direction);
    for (const name of PREFILLED_FIELDS) {
      // As a default value, it does not count as the guard's input, so the next plate replaces it.
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue: values[name] });
    }
  }, [lookup, direction, getFieldState, resetField]);

  return lookup;
}

export function getPrefilledValues(
  { registeredVehicle, latestLog }: PlateLookup,
  direction: Direction,
): PrefilledValues {
  // A vehicle leaves with the driver who brought it, and the server copies the entry's link.
  if (direction === 'out' && latestLog?.direction === 'in') {
    return { type: latestLog.type, driver: latestLog.driver, link: null };
  }
  const source = registeredVehicle ?? latestLog;
  const owner = registeredVehicle?.linkedUser;
  return {
    type: source?.type ?? 'car',
    driver: source?.driver ?? '',
    link: owner?.active ? { kind: 'employee', id: owner.id, name: owner.fullName } : null,
  };
}
