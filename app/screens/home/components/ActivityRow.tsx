import type { ReactElement } from 'react';

import type { ActivityItem } from '../../../api/generated';
import { IconCircle, ListRow } from '../../../components';
import { useAppNavigation, type AppNavigation } from '../../../hooks/navigation';
import { useCurrentUser, type CurrentUser } from '../../../hooks/useCurrentUser';
import { describeActivity } from '../describeActivity';

interface ActivityRowProps {
  item: ActivityItem;
  timeText: string;
}

export function ActivityRow({ item, timeText }: ActivityRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const description = describeActivity(item);
  if (!description) return null;

  const { icon, tone, title, subtitle } = description;
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      value={timeText}
      showsChevron={false}
      onPress={createPressHandler(item, navigation, currentUser)}
    />
  );
}

/** Returns undefined when the item has no subject that `currentUser` may open. */
function createPressHandler(
  { id, punch, visitor, vehicle, denial }: ActivityItem,
  navigation: AppNavigation,
  { user, isAdmin }: CurrentUser,
): (() => void) | undefined {
  if (punch) {
    const userId = punch.userId === user.id ? undefined : punch.userId;
    return () => navigation.navigate('AttendanceDay', { date: punch.workDate, userId });
  }
  if (vehicle) return () => navigation.navigate('VehicleLog', { logId: id });
  if (visitor) return () => navigation.navigate('Visitor', { visitorId: visitor.visitorId });

  const { cardId, visitorId, reason } = denial ?? {};
  if (cardId && isAdmin) return () => navigation.navigate('Card', { cardId });
  // A guard cannot read a visit that belongs to another site.
  if (visitorId && (isAdmin || reason !== 'wrongSite'))
    return () => navigation.navigate('Visitor', { visitorId });
  return undefined;
}
