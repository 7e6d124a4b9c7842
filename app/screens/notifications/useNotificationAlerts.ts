import { useEffect, useEffectEvent, useRef } from 'react';

import type { Notification, NotificationSubject } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/navigation';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useLatestNotifications } from '../../hooks/useLatestNotifications';
import { openReminder } from '../../hooks/usePunchReminders';
import type { LocalNotificationService, NotificationData } from '../../services';
import { useOpenNotification } from './useOpenNotification';
import { usePushService } from './usePushService';

// Many arrive together after a time in the background. The bell counts the rest.
const MAX_ALERTS_AT_ONCE = 3;

/** Raises a system notification for each new inbox entry, and opens its subject on a tap. */
export function useNotificationAlerts(): void {
  const { localNotifications } = useServices();
  const navigation = useAppNavigation();
  const push = usePushService();
  const invalidateTags = useInvalidateTags();
  const openNotification = useOpenNotification();
  const notifications = useLatestNotifications()?.items;
  // Null until the first load, whose entries are not new.
  const knownIdsRef = useRef<Set<string> | null>(null);

  useEffect(() => {
    if (!notifications) return;
    const knownIds = knownIdsRef.current ?? new Set(notifications.map(({ id }) => id));
    knownIdsRef.current = knownIds;
    const arrivals = notifications.filter(({ id, readAt }) => !readAt && !knownIds.has(id));
    arrivals.forEach(({ id }) => knownIds.add(id));
    if (arrivals.length > 0) void showAlerts(localNotifications, arrivals);
  }, [notifications, localNotifications]);

  useEffect(
    () =>
      push.onMessage(({ data }) => {
        // The system has already shown this push.
        if (data.notificationId) knownIdsRef.current?.add(data.notificationId);
        invalidateTags('notifications', 'approvals');
      }),
    [push, invalidateTags],
  );

  // The tap that launched the app reaches one subscriber only, so this one also opens reminders.
  const handleTap = useEffectEvent((data: NotificationData) => {
    const { notificationId, subject } = data;
    if (!notificationId || !subject) return openReminder(navigation, data);
    openNotification({ id: notificationId, subject: JSON.parse(subject) as NotificationSubject });
  });
  useEffect(() => localNotifications.onTap((data) => handleTap(data)), [localNotifications]);
}

async function showAlerts(
  localNotifications: LocalNotificationService,
  newestFirst: Notification[],
): Promise<void> {
  if ((await localNotifications.requestPermission()) !== 'granted') return;
  for (const { id, title, body, subject } of newestFirst.slice(0, MAX_ALERTS_AT_ONCE).reverse()) {
    const data = { notificationId: id, subject: JSON.stringify(subject) };
    await localNotifications.showNotification({ title, body, data });
  }
}
