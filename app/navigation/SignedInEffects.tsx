import { usePunchReminders } from '../hooks/usePunchReminders';
import { usePunchSync } from '../hooks/usePunchSync';
import { useSessionRenewal } from '../hooks/useSessionRenewal';

/** Runs the work that lasts for the whole session, whichever screen is open. */
export function SignedInEffects(): null {
  useSessionRenewal();
  usePunchSync();
  usePunchReminders();
  return null;
}
