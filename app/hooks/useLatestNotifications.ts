import { useQuery } from '@tanstack/react-query';

import type { NotificationPage } from '../api/generated';
import { listNotificationsOptions } from '../api/generated/@tanstack/react-query.gen';

const LATEST_NOTIFICATION_LIMIT = 10;

/** Returns the newest notifications and the unread count, or undefined until they load. */
export function useLatestNotifications(): NotificationPage | undefined {
  return useQuery(listNotificationsOptions({ query: { limit: LATEST_NOTIFICATION_LIMIT } })).data;
}
