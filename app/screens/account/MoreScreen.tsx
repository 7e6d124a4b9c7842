import { useQuery } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement } from 'react';

import { getOrganizationSummaryOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Card,
  Column,
  Icon,
  IconCircle,
  ListCard,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useAppNavigation } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { joinDetails } from '../../utils/format';
import { formatRoles } from '../../utils/roles';
import { getMoreSections } from './moreRows';
import { SignOutSheet } from './SignOutSheet';

const ROW_ICON_SIZE = 32;

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const { user, organization } = currentUser;
  const { data: summary } = useQuery({
    ...getOrganizationSummaryOptions(),
    enabled: currentUser.isAdmin,
  });
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen large title="More">
      <Card aria-label={`Profile, ${user.fullName}`} onPress={() => navigation.navigate('Profile')}>
        <Row>
          <Avatar name={user.fullName} tone="info" size={52} />
          <Column fill gap="xxs">
            <Text variant="heading">{user.fullName}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(formatRoles(user.roles), organization.name)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Card>

      {getMoreSections(currentUser).map(({ title, rows }) => (
        <Fragment key={title ?? 'personal'}>
          {title && <SectionHeader small title={title} />}
          <ListCard>
            {rows.map((row) => (
              <ListRow
                key={row.title}
                aria-label={row.title}
                title={row.title}
                value={summary && row.formatValue?.(summary)}
                leading={<IconCircle icon={row.icon} tone={row.tone} size={ROW_ICON_SIZE} />}
                onPress={() => row.onPress(navigation)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}

      <ListCard>
        <ListRow
          aria-label="Sign out"
          title="Sign out"
          titleColor="danger"
          leading={<IconCircle icon="log-out-outline" tone="danger" size={ROW_ICON_SIZE} />}
          showsChevron={false}
          onPress={() => setIsSignOutVisible(true)}
        />
      </ListCard>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
