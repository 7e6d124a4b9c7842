import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Visitor } from '../../../api/generated';
import { Avatar, Column, Row, StatusPill, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing, tones } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatVisitTime, getStatusAppearance } from '../visitorText';
import { CheckOutButton } from './CheckOutButton';

/** Unlike in a `ListRow`, the pill shares only the name's line, so the details do not wrap. */
export function VisitorRow({ visitor }: { visitor: Visitor }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const isHost = useCurrentUser().user.id === visitor.hostId;
  const isInside = visitor.status === 'checkedIn';
  const status = getStatusAppearance(visitor);
  const details = isHost
    ? joinDetails(visitor.company, visitor.purpose)
    : joinDetails(`For ${visitor.hostName}`, visitor.company);

  return (
    <Row gap="sm">
      <Touchable
        style={styles.button}
        onPress={() => navigation.navigate('Visitor', { visitorId: visitor.id })}
      >
        <Avatar name={visitor.name} />
        <Column fill gap="none">
          <Row gap="sm" justify="space-between">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {visitor.name}
            </Text>
            {!isInside && <StatusPill {...status} />}
          </Row>
          {details !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {details}
            </Text>
          )}
          <Text
            variant={isInside ? 'captionStrong' : 'caption'}
            color={isInside ? tones[status.tone].foreground : 'textSecondary'}
          >
            {formatVisitTime(visitor, formatter)}
          </Text>
        </Column>
      </Touchable>
      {visitor.canCheckOut && <CheckOutButton visitor={visitor} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
