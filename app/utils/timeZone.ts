import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { getTimezoneOffset } from 'date-fns-tz';

// Every list row creates a formatter, and each probe of a name is a native call.
const resolvedNames = new Map<string, string>();

/**
 * Returns a form of the IANA zone `name` that this phone accepts. Hermes knows only the system's
 * zones, and an older system lacks newer names: it has Europe/Kiev, but not Europe/Kyiv.
 */
export function resolveTimeZone(name: string): string {
  const resolvedName = resolvedNames.get(name) ?? findSupportedName(name);
  resolvedNames.set(name, resolvedName);
  return resolvedName;
}

/** Tries `name`, then the zones with the same rules, and last its standard offset as `±HH:MM`. */
function findSupportedName(name: string): string {
  const zone = timeZones.find(({ group }) => group.includes(name));
  const standardOffset = zone?.rawFormat.split(' ')[0] ?? '+00:00';
  return [name, ...(zone?.group ?? [])].find(isSupportedName) ?? standardOffset;
}

function isSupportedName(name: string): boolean {
  return !Number.isNaN(getTimezoneOffset(name));
}

/** Returns "Kolkata, India" for Asia/Kolkata, and `name` itself for an alias or UTC. */
export function formatTimeZone(name: string): string {
  const zone = timeZones.find((candidate) => candidate.name === name);
  return zone ? `${name.replace(/.*\//, '').replaceAll('_', ' ')}, ${zone.countryName}` : name;
}
