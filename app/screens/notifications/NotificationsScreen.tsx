import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errors';
import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { Banner, EmptyState, IconButton, PagedList, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePermission } from '../../hooks/usePermission';
import { showToast } from '../../store/toastStore';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const { formatRelativeDate, getDate } = useFormatter();
  const invalidateTags = useInvalidateTags();
  const openNotification = useOpenNotification();
  const query = usePagedQuery(listNotificationsInfiniteOptions());
  const markAllRead = useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess: () => {
      showToast('All marked as read');
      invalidateTags('notifications');
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;

  return (
    <Screen
      title="Notifications"
      scrollable={false}
      headerRight={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={markAllRead.isPending}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatRelativeDate(getDate(createdAt))}
        header={<AlertPermissionBanner />}
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            message="Requests, decisions and visitor arrivals will appear here."
          />
        }
      />
    </Screen>
  );
}

function AlertPermissionBanner(): ReactElement | null {
  const { localNotifications } = useServices();
  const settingsAction = useOpenSettingsAction();
  const { status, requestPermission } = usePermission(localNotifications);
  if (status === null || status === 'granted') return null;

  const action =
    status === 'denied'
      ? settingsAction
      : { label: 'Turn on', onPress: () => void requestPermission() };
  return (
    <Banner
      icon="notifications-off-outline"
      message="Alerts are off, so new notifications only appear here."
      action={action}
    />
  );
}
