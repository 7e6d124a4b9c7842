import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { createFormatter, type Formatter } from '../utils/format';
import { useCurrentUser } from './useCurrentUser';

/** Returns a formatter for the organization's time zone and the phone's clock format. */
export function useFormatter(): Formatter {
  const timeZone = useCurrentUser().organization.timezone;
  const uses24HourClock = useServices().system.uses24HourClock();
  return useMemo(() => createFormatter({ timeZone, uses24HourClock }), [timeZone, uses24HourClock]);
}
