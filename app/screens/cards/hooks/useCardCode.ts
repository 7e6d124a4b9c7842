import { useServerNow } from '../../../hooks/useServerNow';
import { encodeCardPayload, generateTotpCode, getRemainingSeconds } from '../../../utils/cardCode';

export interface CardKey {
  cardNumber: string;
  totpSecret: string;
}

interface CardCode {
  totpCode: string;
  /** The text of the QR code and of the emulated NFC tag. */
  payload: string;
  remainingSeconds: number;
}

/** Returns the current code, and renders its caller every second. */
export function useCardCode({ cardNumber, totpSecret }: CardKey): CardCode {
  const nowMs = useServerNow(1000);
  const totpCode = generateTotpCode(totpSecret, nowMs);
  return {
    totpCode,
    payload: encodeCardPayload({ cardNumber, totpCode }),
    remainingSeconds: getRemainingSeconds(nowMs),
  };
}
