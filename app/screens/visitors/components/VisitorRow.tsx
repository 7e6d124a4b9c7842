import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { Avatar, Column, ListRow, Row, StatusPill, Text } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatVisitTime, getStatusAppearance } from '../visitorText';
import { CheckOutButton } from './CheckOutButton';

export function VisitorRow({ visitor }: { visitor: Visitor }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const isHost = useCurrentUser().user.id === visitor.hostId;
  const status = getStatusAppearance(visitor);
  const time = formatVisitTime(visitor, formatter);

  // The check-out button takes the pill's space, so the status then precedes the time.
  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          title={visitor.name}
          subtitle={joinDetails(
            visitor.company,
            isHost ? visitor.purpose : `Host ${visitor.hostName}`,
          )}
          leading={<Avatar name={visitor.name} />}
          trailing={!visitor.canCheckOut && <StatusPill {...status} />}
          showsChevron={false}
          onPress={() => navigation.navigate('Visitor', { visitorId: visitor.id })}
        >
          {visitor.canCheckOut ? (
            <Text variant="captionStrong" color={tones[status.tone].foreground}>
              {joinDetails(status.label, time)}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          )}
        </ListRow>
      </Column>
      {visitor.canCheckOut && <CheckOutButton visitor={visitor} />}
    </Row>
  );
}
