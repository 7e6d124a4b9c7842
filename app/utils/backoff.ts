/**
 * Returns the delay before retry number `retryIndex`, counted from 0. It doubles up to `maxDelayMs`,
 * and is jittered so that clients do not retry simultaneously.
 */
export function getBackoffDelayMs(
  retryIndex: number,
  initialDelayMs: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(maxDelayMs, initialDelayMs * 2 ** retryIndex);
  return delayMs * (0.5 + Math.random() / 2);
}
