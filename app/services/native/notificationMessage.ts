import type { Notification } from 'expo-notifications';

import type { NotificationMessage } from '../notifications';

/** Keeps only the string values of `data`; a remote payload also holds the vendor's own objects. */
export function getNotificationMessage(notification: Notification): NotificationMessage {
  const { title, body, data } = notification.request.content;
  const stringEntries = Object.entries(data ?? {}).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  return { title: title ?? '', body: body ?? '', data: Object.fromEntries(stringEntries) };
}
