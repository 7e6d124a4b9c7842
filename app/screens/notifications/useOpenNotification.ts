import { useMutation } from '@tanstack/react-query';

import type { Notification, NotificationSubject } from '../../api/generated';
import { markNotificationReadMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useAppNavigation, type AppNavigation } from '../../hooks/navigation';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (
  notification: Pick<Notification, 'id' | 'subject'>,
) => void {
  const navigation = useAppNavigation();
  const invalidateTags = useInvalidateTags();
  const { mutate: markRead } = useMutation({
    ...markNotificationReadMutation(),
    onSuccess: () => invalidateTags('notifications'),
  });

  return ({ id, subject }) => {
    markRead({ path: { id } });
    openSubject(navigation, subject);
  };
}

function openSubject(navigation: AppNavigation, subject: NotificationSubject): void {
  const { id = '', date = '', inTime, approvalKind: kind } = subject;
  switch (subject.type) {
    case 'approval':
      return navigation.navigate('Tabs', { screen: 'Approvals', params: { kind } }, { pop: true });
    case 'attendanceDay':
      return navigation.navigate('AttendanceDay', { date });
    case 'attendanceRequest':
      return navigation.navigate('AttendanceRequests');
    case 'correction':
      return navigation.navigate('CorrectionForm', { date, inTime });
    case 'card':
      return navigation.navigate('MyCard');
    case 'leave':
      // A balance adjustment has no request.
      if (id === '') return navigation.navigate('Leave');
      return navigation.navigate('LeaveRequest', { requestId: id });
    case 'visitor':
      return navigation.navigate('Visitor', { visitorId: id });
    case 'vehicle':
      return navigation.navigate('VehicleLog', { logId: id });
  }
}
