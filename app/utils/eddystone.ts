/** Returns the Eddystone-UID namespace of a beacon: the first 4 and last 6 bytes of `uuid`. */
export function getEddystoneNamespace(uuid: string): string {
  return `${uuid.slice(0, 8)}${uuid.slice(-12)}`.toLowerCase();
}

/** Returns the Eddystone-UID instance of a beacon: two zero bytes, `major` and `minor`. */
export function getEddystoneInstance(major: number, minor: number): string {
  return [0, major, minor].map((value) => value.toString(16).padStart(4, '0')).join('');
}
