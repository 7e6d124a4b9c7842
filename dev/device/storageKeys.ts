/** Returns the localStorage keys and key prefixes of the simulated phone named `phoneName`. */
export function getStorageKeys(phoneName = '1'): Record<'settings' | 'secure' | 'plain', string> {
  return {
    settings: `phone.${phoneName}.settings`,
    secure: `phone.${phoneName}.secure.`,
    plain: `phone.${phoneName}.plain.`,
  };
}
