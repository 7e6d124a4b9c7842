import type { ReactElement } from 'react';

import { Avatar, IconCircle, ListCard, ListRow, SectionHeader } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { formatCount } from '../../../utils/format';
import type { SectionProps } from './SectionProps';

export function NotInYetSection({ dashboard, siteId }: SectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { notInYet, notInCount = 0, headcount } = dashboard;
  if (!notInYet || !headcount) return null;

  const listAction = {
    label: formatCount(notInCount, 'person', 'people'),
    onPress: () => navigation.navigate('Team', { status: 'notIn', siteId }),
  };

  return (
    <>
      <SectionHeader title="Not in yet" action={notInCount > 0 ? listAction : undefined} />
      <ListCard>
        {notInYet.map(({ userId, userName }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={userName} />}
            title={userName}
            onPress={() => navigation.navigate('Attendance', { userId })}
          />
        ))}
        {notInYet.length === 0 && (
          <ListRow
            leading={<IconCircle icon="checkmark" tone="success" />}
            title="Nobody is missing"
            subtitle="Everyone is in, on leave or off today."
          />
        )}
      </ListCard>
    </>
  );
}
