import { useLiveEvents } from '../hooks/useLiveEvents';
import { useMidnightRefetch } from '../hooks/useMidnightRefetch';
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
  useMidnightRefetch();
  useNotificationAlerts();
  return null;
}
