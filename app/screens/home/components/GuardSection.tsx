import type { ReactElement } from 'react';

import {
  Avatar,
  IconCircle,
  ListCard,
  ListRow,
  SectionHeader,
  StatusPill,
  visitorStatusAppearances,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/format';
import type { SectionProps } from './SectionProps';
import { ActionTile, TilePair } from './Tiles';

export function GuardSection({ dashboard, siteId }: SectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  const { pendingVehicleCount, expectedVisitors = [] } = dashboard;

  return (
    <>
      <TilePair>
        <ActionTile
          icon="car-sport-outline"
          tone="warning"
          label="Log a vehicle"
          detail={
            pendingVehicleCount ? `${pendingVehicleCount} awaiting approval` : 'Entering or leaving'
          }
          onPress={() => navigation.navigate('VehicleForm')}
        />
        <ActionTile
          icon="walk-outline"
          tone="accent"
          label="Walk-in visitor"
          detail="Ask the host"
          onPress={() => navigation.navigate('VisitorForm', { walkIn: true })}
        />
      </TilePair>

      <SectionHeader
        title="Expected next"
        action={{
          label: 'All visitors',
          onPress: () => navigation.navigate('VisitorList', { view: 'today', siteId }),
        }}
      />
      <ListCard>
        {expectedVisitors.map(({ id, name, hostName, windowStart, status }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(formatTime(windowStart), `for ${hostName}`)}
            trailing={<StatusPill {...visitorStatusAppearances[status]} />}
            onPress={() => navigation.navigate('Visitor', { visitorId: id })}
          />
        ))}
        {expectedVisitors.length === 0 && (
          <ListRow
            leading={<IconCircle icon="people-outline" />}
            title="Nobody else today"
            subtitle="Booked visitors appear here."
          />
        )}
      </ListCard>
    </>
  );
}
