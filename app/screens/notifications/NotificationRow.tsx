import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  ApprovalKind,
  Notification,
  NotificationKind,
  NotificationSubjectType,
} from '../../api/generated';
import { IconCircle, ListRow, Text, type IconName } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, spacing, type Tone } from '../../theme';

const UNREAD_DOT_SIZE = 10;

const tonesByKind: Record<NotificationKind, Tone> = {
  approvalRequested: 'info',
  requestApproved: 'success',
  requestRejected: 'danger',
  alert: 'warning',
  info: 'accent',
};

const iconsBySubject: Record<NotificationSubjectType | ApprovalKind, IconName> = {
  approval: 'checkmark-done-outline',
  attendance: 'time-outline',
  attendanceDay: 'calendar-outline',
  attendanceRequest: 'time-outline',
  correction: 'timer-outline',
  card: 'id-card-outline',
  leave: 'sunny-outline',
  visitor: 'people-outline',
  vehicle: 'car-outline',
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { kind, title, body, subject, createdAt, readAt } = notification;
  const time = useFormatter().formatTime(createdAt);

  return (
    <ListRow
      aria-label={`${readAt ? '' : 'Unread. '}${title}. ${body}. ${time}`}
      title={title}
      titleColor={readAt ? 'textSecondary' : 'text'}
      subtitle={body}
      leading={
        <IconCircle
          icon={iconsBySubject[subject.approvalKind ?? subject.type]}
          tone={tonesByKind[kind]}
        />
      }
      trailing={!readAt && <View style={styles.unreadDot} />}
      showsChevron={false}
      onPress={onPress}
    >
      <Text variant="label" color={readAt ? 'textSecondary' : 'info'} style={styles.time}>
        {time}
      </Text>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: UNREAD_DOT_SIZE / 2,
    backgroundColor: colors.info,
  },
}));
