import { useLiveEvents } from '../hooks/useLiveEvents';
import { useCardSync } from '../hooks/useMyCard';
import { usePunchReminders } from '../hooks/usePunchReminders';
import { usePunchSync } from '../hooks/usePunchSync';
import { useSessionRenewal } from '../hooks/useSessionRenewal';
import { useNotificationAlerts } from '../screens/notifications/useNotificationAlerts';

/** Runs the work that lasts for the whole session, whichever screen is open. */
export function SignedInEffects(): null {
  useSessionRenewal();
  useCardSync();
  usePunchSync();
  usePunchReminders();
  useLiveEvents();
  useNotificationAlerts();
  return null;
}
