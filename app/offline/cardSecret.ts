import type { SecureStorage } from '../services';

interface CardSecret {
  cardId: string;
  totpSecret: string;
}

function getStorageKey(userId: string): string {
  return `cardSecret.${userId}`;
}

export function writeCardSecret(
  storage: SecureStorage,
  userId: string,
  secret: CardSecret,
): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify(secret));
}

/** Rejects when the stored secret is missing or belongs to another card. */
export async function readCardSecret(
  storage: SecureStorage,
  userId: string,
  cardId: string,
): Promise<string> {
  const json = await storage.getItem(getStorageKey(userId));
  const secret = json === null ? null : (JSON.parse(json) as CardSecret);
  if (secret?.cardId !== cardId) throw new Error(`No secret is stored for cardId=${cardId}`);
  return secret.totpSecret;
}

export function removeCardSecret(storage: SecureStorage, userId: string): Promise<void> {
  return storage.removeItem(getStorageKey(userId));
}
