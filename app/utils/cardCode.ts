import { Secret, TOTP } from 'otpauth';

export const CODE_PERIOD_SECONDS = 30;
export const CARD_NUMBER_LENGTH = 12;
export const TOTP_CODE_LENGTH = 8;

const PAYLOAD_PATTERN = /^lintel:card:(\d{12}):(\d{8})$/;

export interface CardCredential {
  cardNumber: string;
  totpCode: string;
}

/** Returns the RFC 6238 code of a base32 secret. */
export function generateTotpCode(totpSecret: string, timestampMs: number): string {
  return TOTP.generate({
    secret: Secret.fromBase32(totpSecret),
    algorithm: 'SHA256',
    digits: TOTP_CODE_LENGTH,
    period: CODE_PERIOD_SECONDS,
    timestamp: timestampMs,
  });
}

/** Returns the seconds until the code changes, from 30 down to 1. */
export function getRemainingSeconds(timestampMs: number): number {
  return CODE_PERIOD_SECONDS - (Math.floor(timestampMs / 1000) % CODE_PERIOD_SECONDS);
}

/** Returns the text that both the QR code and the emulated NFC tag carry. */
export function encodeCardPayload({ cardNumber, totpCode }: CardCredential): string {
  return `lintel:card:${cardNumber}:${totpCode}`;
}

export function parseCardPayload(payload: string): CardCredential | null {
  const [, cardNumber, totpCode] = PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  return cardNumber && totpCode ? { cardNumber, totpCode } : null;
}

/** "4821 0937 5512". */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** "•••• 5512". */
export function maskCardNumber(cardNumber: string): string {
  return `•••• ${cardNumber.slice(-4)}`;
}
