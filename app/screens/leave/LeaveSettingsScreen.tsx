import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { listLeaveTypesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  IconCircle,
  ListCard,
  ListRow,
  PersonSheet,
  QueryView,
  Screen,
  SectionHeader,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatWorkWeek } from '../../utils/workWeek';
import { LeaveTypeList } from './components/LeaveTypeList';

export function LeaveSettingsScreen({ navigation }: ScreenProps<'LeaveSettings'>): ReactElement {
  const { organization } = useCurrentUser();
  const query = useQuery(listLeaveTypesOptions());
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);

  return (
    <Screen title="Leave settings" onRefresh={query.refetch}>
      <SectionHeader
        title="Leave types"
        action={{ label: 'Add type', onPress: () => navigation.navigate('LeaveTypeForm') }}
      />
      <QueryView query={query}>{({ items }) => <LeaveTypeList leaveTypes={items} />}</QueryView>

      <SectionHeader title="Days off" />
      <ListCard>
        <ListRow
          leading={<IconCircle icon="flag-outline" tone="neutral" />}
          title="Holidays"
          subtitle="Days off for everyone"
          onPress={() => navigation.navigate('Holidays')}
        />
        <ListRow
          leading={<IconCircle icon="calendar-outline" tone="neutral" />}
          title="Work week"
          subtitle={`${formatWorkWeek(organization.workWeek)}, unless set for a person`}
          onPress={() => navigation.navigate('Policy')}
        />
      </ListCard>

      <SectionHeader title="Balances" />
      <ListCard>
        <ListRow
          leading={<IconCircle icon="person-outline" tone="neutral" />}
          title="Look up a person"
          subtitle="See their balance, or cancel leave"
          onPress={() => setIsChoosingPerson(true)}
        />
        <ListRow
          leading={<IconCircle icon="swap-vertical-outline" tone="neutral" />}
          title="Adjust a balance"
          subtitle="Add or remove days, with a reason"
          onPress={() => navigation.navigate('LeaveAdjustmentForm')}
        />
      </ListCard>
      <PersonSheet
        visible={isChoosingPerson}
        title="Whose leave?"
        onChoose={(person) => navigation.navigate('Leave', { userId: person?.id })}
        onClose={() => setIsChoosingPerson(false)}
      />
    </Screen>
  );
}
