import { minutesToMilliseconds } from 'date-fns';
import { useEffect } from 'react';

import { usePreference } from '../context/AccountContext';
import { useAppStores } from '../context/AppStoresContext';
import { useServices } from '../context/ServicesContext';
import type { NotificationData } from '../services';
import { formatCount } from '../utils/format';
import type { AppNavigation } from './navigation';
import { useCurrentUser } from './useCurrentUser';
import { useFormatter } from './useFormatter';
import { useIsForeground } from './useIsForeground';
import { usePermission } from './usePermission';
import { usePunchQueue } from './usePunchQueue';
import { usePunchStatus, type OwnPunchStatus } from './usePunchStatus';

export const AUTO_PUNCH_OUT_REMINDER_ID = 'autoPunchOut';
const AUTO_PUNCH_OUT_LEAD_TIME_MS = minutesToMilliseconds(30);
const WAITING_PUNCH_REMINDER_DELAY_MS = minutesToMilliseconds(30);

/** Synchronizes the local reminders with the punch state. They fire while the app is closed. */
export function usePunchReminders(): void {
  const { localNotifications, siteExit } = useServices();
  const { sessionStore } = useAppStores();
  const punchStatus = usePunchStatus();

  useAutoPunchOutReminder(punchStatus);
  useSiteExitReminder(punchStatus);
  useWaitingPunchReminder();

  // Not an unmount cleanup: Android also unmounts the app when the user merely leaves it.
  useEffect(
    () =>
      sessionStore.subscribe(({ session }) => {
        if (session) return;
        localNotifications.cancelReminder(AUTO_PUNCH_OUT_REMINDER_ID).catch(logReminderError);
        siteExit.stopMonitoring().catch(logReminderError);
      }),
    [sessionStore, localNotifications, siteExit],
  );
}

/** Opens the screen of a tapped reminder. Does nothing for the `data` of another notification. */
export function openReminder(navigation: AppNavigation, data: NotificationData): void {
  if (data.screen === 'Punch') navigation.navigate('Tabs', { screen: 'Punch' }, { pop: true });
  if (data.screen === 'PunchQueue') navigation.navigate('PunchQueue');
}

function useAutoPunchOutReminder({ autoPunchOutAtMs }: OwnPunchStatus): void {
  const { localNotifications } = useServices();
  const { formatTime } = useFormatter();
  const [isOn] = usePreference('isAutoPunchOutReminderOn');
  // Scheduled again when the app is left, in case the permission was granted since the punch.
  const isForeground = useIsForeground();

  useEffect(() => {
    const remindAtMs = (autoPunchOutAtMs ?? 0) - AUTO_PUNCH_OUT_LEAD_TIME_MS;
    if (!isOn || autoPunchOutAtMs === undefined || remindAtMs <= Date.now()) {
      localNotifications.cancelReminder(AUTO_PUNCH_OUT_REMINDER_ID).catch(logReminderError);
      return;
    }
    localNotifications
      .scheduleReminder({
        id: AUTO_PUNCH_OUT_REMINDER_ID,
        at: new Date(remindAtMs),
        title: 'Still at work?',
        body: `You’ll be punched out automatically at ${formatTime(autoPunchOutAtMs)}.`,
        data: { screen: 'Punch' },
      })
      .catch(logReminderError);
  }, [localNotifications, formatTime, isOn, autoPunchOutAtMs, isForeground]);
}

/** A closed app cannot sync, so this asks the user to open it. A sign-out does not cancel it. */
function useWaitingPunchReminder(): void {
  const { localNotifications } = useServices();
  const id = `waitingPunches.${useCurrentUser().user.id}`;
  const waitingCount = usePunchQueue().waitingPunches.length;
  // The delay restarts whenever the app is opened or left with punches still waiting.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (waitingCount === 0) {
      localNotifications.cancelReminder(id).catch(logReminderError);
      return;
    }
    localNotifications
      .scheduleReminder({
        id,
        at: new Date(Date.now() + WAITING_PUNCH_REMINDER_DELAY_MS),
        title: `${formatCount(waitingCount, 'punch', 'punches')} waiting to sync`,
        body: 'Open Lintel when you have signal, so that your hours are recorded.',
        data: { screen: 'PunchQueue' },
      })
      .catch(logReminderError);
  }, [localNotifications, id, waitingCount, isForeground]);
}

function useSiteExitReminder({ isPunchedIn, lastPunch, sites }: OwnPunchStatus): void {
  const { siteExit } = useServices();
  const [isOn] = usePreference('isSiteExitReminderOn');
  const permission = usePermission(siteExit).status;
  const site = isOn && isPunchedIn ? sites.find(({ id }) => id === lastPunch?.siteId) : undefined;

  useEffect(() => {
    if (permission === null) return;
    if (site && permission === 'granted') siteExit.startMonitoring(site).catch(logReminderError);
    else siteExit.stopMonitoring().catch(logReminderError);
  }, [siteExit, site, permission]);
}

function logReminderError(error: unknown): void {
  console.warn('Updating a reminder failed', error);
}
