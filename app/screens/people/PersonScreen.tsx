import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { User } from '../../api/generated';
import {
  getUserOptions,
  listSitesOptions,
  resendInviteMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Button,
  Card,
  CardSkeleton,
  Column,
  ErrorBanner,
  IconCircle,
  KeyValueRow,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  StatusPill,
  Text,
  TextLink,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { showToast } from '../../store/toastStore';
import { getFirstName } from '../../utils/names';
import { formatRoles } from '../../utils/roles';
import { formatWorkWeek } from '../../utils/workWeek';
import { ActivationButton } from './ActivationButton';
import { SignOutButton } from './SignOutButton';
import { userStatusAppearances } from './userStatus';

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { userId } = route.params;
  const query = useQuery(getUserOptions({ path: { id: userId } }));
  return (
    <Screen
      title="Person"
      onRefresh={query.refetch}
      headerRight={
        query.data?.active && (
          <TextLink label="Edit" onPress={() => navigation.navigate('PersonForm', { userId })} />
        )
      }
    >
      <QueryView query={query} skeleton={<CardSkeleton cardCount={2} />}>
        {(person) => (
          <>
            <IdentityCard person={person} />
            {person.status === 'invited' && <InviteCard person={person} />}
            <DetailsCard person={person} />
            <RecordLinks person={person} />
            {person.status === 'active' && <SignOutButton person={person} />}
            <ActivationButton person={person} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function IdentityCard({ person }: { person: User }): ReactElement {
  return (
    <Card>
      <Column align="center" gap="sm">
        <Avatar name={person.fullName} size={72} tone={person.active ? undefined : 'neutral'} />
      </Column>
      <Column gap="xxs">
        <Text variant="title" align="center">
          {person.fullName}
        </Text>
        <Text selectable color="textSecondary" align="center">
          {person.email}
        </Text>
      </Column>
      <Column align="center">
        <StatusPill {...userStatusAppearances[person.status]} />
      </Column>
    </Card>
  );
}

function InviteCard({ person }: { person: User }): ReactElement {
  const { formatDateTime } = useFormatter();
  const invalidateTags = useInvalidateTags();
  const mutation = useMutation({
    ...resendInviteMutation(),
    onSuccess: () => {
      invalidateTags('users');
      showToast('Invite sent again');
    },
  });
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="bodyStrong">{getFirstName(person.fullName)} hasn’t signed in yet</Text>
        {person.invitedAt && (
          <Text variant="caption" color="textSecondary">
            Last invite: {formatDateTime(person.invitedAt)}
          </Text>
        )}
      </Column>
      <ErrorBanner error={mutation.error} />
      <Button
        compact
        variant="secondary"
        icon="mail-outline"
        label="Resend invite"
        loading={mutation.isPending}
        onPress={() => mutation.mutate({ path: { id: person.id } })}
      />
    </Card>
  );
}

function DetailsCard({ person }: { person: User }): ReactElement {
  const { organization } = useCurrentUser();
  const isGuard = person.roles.includes('guard');
  const sites = useQuery({ ...listSitesOptions(), enabled: isGuard }).data?.items;
  const siteNames = sites?.filter(({ id }) => person.siteIds.includes(id)).map(({ name }) => name);
  return (
    <ListCard>
      <KeyValueRow label="Roles" value={formatRoles(person.roles)} />
      <KeyValueRow label="Reports to" value={person.reportingHeadName ?? 'The admins'} />
      {isGuard && siteNames && (
        <KeyValueRow label="Guard at" value={siteNames.join(', ') || 'No sites'} />
      )}
      <KeyValueRow
        label="Work week"
        value={formatWorkWeek(person.workWeek ?? organization.workWeek)}
      />
    </ListCard>
  );
}

function RecordLinks({ person }: { person: User }): ReactElement {
  const navigation = useAppNavigation();
  const params = { userId: person.id };
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon="calendar-outline" tone="success" size={32} />}
        title="Attendance"
        onPress={() => navigation.navigate('Attendance', params)}
      />
      <ListRow
        leading={<IconCircle icon="sunny-outline" tone="accent" size={32} />}
        title="Leave"
        onPress={() => navigation.navigate('Leave', params)}
      />
      {person.active && (
        <ListRow
          leading={<IconCircle icon="id-card-outline" tone="info" size={32} />}
          title="Issue a card"
          onPress={() => navigation.navigate('IssueCard', params)}
        />
      )}
    </ListCard>
  );
}
