import type { ReactElement } from 'react';

import {
  Avatar,
  Card,
  Column,
  KeyValueRow,
  ListCard,
  Row,
  Screen,
  SectionHeader,
  StatusPill,
  Text,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatCount } from '../../utils/format';
import { roleLabels } from '../../utils/roles';
import { formatTimeZone } from '../../utils/timeZone';

export function ProfileScreen(): ReactElement {
  const { user, organization, isAdmin } = useCurrentUser();

  return (
    <Screen title="Profile">
      <Card>
        <Column align="center">
          <Avatar name={user.fullName} tone="info" size={80} />
        </Column>
        <Column gap="xxs">
          <Text variant="subtitle" align="center">
            {user.fullName}
          </Text>
          <Text selectable color="textSecondary" align="center">
            {user.email}
          </Text>
        </Column>
        <Row wrap gap="sm" justify="center">
          {user.roles.map((role) => (
            <StatusPill key={role} label={roleLabels[role]} tone="info" />
          ))}
        </Row>
      </Card>

      <SectionHeader small title="Your workplace" />
      <ListCard>
        <KeyValueRow label="Organization" value={organization.name} />
        <KeyValueRow label="Requests go to" value={user.reportingHeadName ?? 'The admins'} />
        <KeyValueRow label="Time zone" value={formatTimeZone(organization.timezone)} />
        <KeyValueRow
          label="Auto punch-out"
          value={`After ${formatCount(organization.autoPunchOutHours, 'hour')}`}
        />
        <KeyValueRow
          label="Location check"
          value={organization.geofenceRequired ? 'Required' : 'Not required'}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {isAdmin
          ? 'Change these under People and Policy.'
          : 'Something wrong here? Ask your admin to change it.'}
      </Text>
    </Screen>
  );
}
