import type { CardEmulationService } from '../nfc';

/** iOS reserves card emulation for apps with a special entitlement, so iPhones show the QR code. */
export const cardEmulation: CardEmulationService = {
  isAvailable: async () => false,
  startEmulation: () => Promise.reject(new Error('Card emulation is not available on iOS')),
  stopEmulation: () => Promise.resolve(),
};
