import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeamFilter } from '../../../api/generated';
import { Card, Icon, ProgressBar, Row, StatusPill, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { sizes, spacing } from '../../../theme';
import { ArrivalsChart } from './ArrivalsChart';
import type { SectionProps } from './SectionProps';

export function PresenceCard({ dashboard, siteId }: SectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { isAdmin } = useCurrentUser();
  const { presentCount = 0, headcount = 0, onSiteCount = 0, arrivalsByHour } = dashboard;

  function openTeam(status: TeamFilter): void {
    navigation.navigate('Team', { status, siteId });
  }

  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        <Touchable
          aria-label={`Present today: ${presentCount} of ${headcount}`}
          onPress={() => openTeam('present')}
          style={styles.present}
        >
          <Text variant="caption" color="textSecondary">
            {isAdmin ? 'Present today' : 'Team present'}
          </Text>
          <Row gap="xs" align="baseline">
            <Text variant="display">{presentCount.toLocaleString('en-US')}</Text>
            <Text color="textSecondary">of {headcount.toLocaleString('en-US')}</Text>
          </Row>
        </Touchable>
        <Touchable
          aria-label={`On site now: ${onSiteCount}`}
          onPress={() => openTeam('onSite')}
          style={styles.onSite}
        >
          <StatusPill
            label={`${onSiteCount.toLocaleString('en-US')} on site now`}
            tone={onSiteCount > 0 ? 'success' : 'neutral'}
          />
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      </Row>
      {arrivalsByHour ? (
        <ArrivalsChart arrivalsByHour={arrivalsByHour} />
      ) : (
        <ProgressBar
          label="Share of your team that is present"
          progress={presentCount / headcount}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  present: { flexGrow: 1 },
  onSite: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
