import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { RouteGroup } from './RouteGroup';

export type NotificationParamList = {
  Notifications: undefined;
};

export const notificationRoutes: RouteGroup<NotificationParamList> = {
  Notifications: NotificationsScreen,
};
