// Hermes has no Intl.supportedValuesOf, so the zones come from a package.
import timeZones from '@vvo/tzdb/raw-time-zones.json';

import type { Option } from '../../components';
import { joinDetails } from '../../utils/format';
import { formatTimeZone } from '../../utils/timeZone';

/** Lists UTC and the IANA zones by city, after `currentTimeZone`, which may be an alias. */
export function listTimeZoneOptions(currentTimeZone: string): Option[] {
  const options: Option[] = timeZones.map(({ name, mainCities }) => ({
    value: name,
    label: formatTimeZone(name),
    description: joinDetails(name, mainCities.join(', ')),
  }));
  options.push({ value: 'UTC', label: 'UTC', description: 'Coordinated Universal Time' });
  options.sort((left, right) => (left.label < right.label ? -1 : 1));

  const currentOption = options.find(({ value }) => value === currentTimeZone);
  return [
    currentOption ?? { value: currentTimeZone, label: currentTimeZone },
    ...options.filter((option) => option !== currentOption),
  ];
}
