import { usePunchReminders } from '../hooks/usePunchReminders';
import { usePunchSync } from '../hooks/usePunchSync';
import { useCardSync } from '../hooks/useMyCard';
import { useSessionRenewal } from '../hooks/useSessionRenewal';

/** Runs the work that lasts for the whole session, whichever screen is open. */
export function SignedInEffects(): null {
  useSessionRenewal();
  useCardSync();
  usePunchSync();
  usePunchReminders();
  return null;
}
