import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/navigation';
import { useLatestNotifications } from '../hooks/useLatestNotifications';
import { IconButton } from './IconButton';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useLatestNotifications()?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
