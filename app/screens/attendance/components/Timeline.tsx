import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AccessEvent, PunchSite } from '../../../api/generated';
import {
  Column,
  Icon,
  IconCircle,
  ListCard,
  ListRow,
  MapCard,
  Row,
  SectionHeader,
  StatusPill,
  Text,
  type StatusAppearance,
} from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Position } from '../../../services';
import { spacing } from '../../../theme';
import {
  accessMethodLabels,
  locationStatusAppearances,
  reviewReasonLabels,
} from '../../../utils/attendanceLabels';
import { joinDetails } from '../../../utils/format';
import { formatDistance, getDistanceM } from '../../../utils/geo';

const eventAppearances = {
  in: { title: 'Punched in', icon: 'log-in-outline', tone: 'success' },
  out: { title: 'Punched out', icon: 'log-out-outline', tone: 'info' },
  auto: { title: 'Punched out automatically', icon: 'time-outline', tone: 'warning' },
} as const;

function getPosition({ lat, lng, accuracyM = 0 }: AccessEvent): Position | null {
  return lat === null || lng === null ? null : { lat, lng, accuracyM };
}

/** Lists what is unusual about an event. */
function listEventLabels(event: AccessEvent): StatusAppearance[] {
  const labels: StatusAppearance[] = [];
  if (event.voided) labels.push({ label: 'Not counted', tone: 'danger' });
  if (event.missingIn) labels.push({ label: 'No punch in', tone: 'warning' });
  if (event.offlineQueued) labels.push({ label: 'Made offline', tone: 'neutral' });
  if (event.locationStatus && event.locationStatus !== 'inside')
    labels.push(locationStatusAppearances[event.locationStatus]);
  for (const reason of event.reviewReasons) {
    if (reason !== 'locationUnverified')
      labels.push({ label: reviewReasonLabels[reason], tone: 'warning' });
  }
  return labels;
}

/** The day's events, and a map of the one that the user picks. */
export function Timeline({
  events,
  sites,
}: {
  events: AccessEvent[];
  sites: PunchSite[];
}): ReactElement {
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const locatedEvents = events.filter(getPosition);
  const mappedEvent = locatedEvents.find(({ id }) => id === selectedEventId) ?? locatedEvents[0];
  return (
    <>
      <SectionHeader title="Punches" />
      <ListCard>
        {events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            isMapped={event === mappedEvent}
            onPress={locatedEvents.includes(event) ? () => setSelectedEventId(event.id) : undefined}
          />
        ))}
      </ListCard>
      {mappedEvent && (
        <EventMap event={mappedEvent} site={sites.find(({ id }) => id === mappedEvent.siteId)} />
      )}
    </>
  );
}

interface EventRowProps {
  event: AccessEvent;
  isMapped: boolean;
  onPress?: () => void;
}

function EventRow({ event, isMapped, onPress }: EventRowProps): ReactElement {
  const { formatTime, getDate } = useFormatter();
  const isAutomatic = event.source === 'auto';
  const { title, icon, tone } = eventAppearances[isAutomatic ? 'auto' : event.direction];
  const method = event.cardScan ? 'Card scanned by a guard' : accessMethodLabels[event.method];
  const time = `${formatTime(event.at)}${getDate(event.at) > event.workDate ? ', next day' : ''}`;
  const labels = listEventLabels(event);
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={event.voided ? 'neutral' : tone} />}
      title={title}
      subtitle={isAutomatic ? time : joinDetails(time, event.gateName, method)}
      trailing={
        onPress && (
          <Icon
            name={isMapped ? 'location' : 'location-outline'}
            color={isMapped ? 'info' : 'textSecondary'}
          />
        )
      }
      onPress={onPress}
    >
      {labels.length > 0 && (
        <Row wrap gap="xs" style={styles.labels}>
          {labels.map((appearance) => (
            <StatusPill key={appearance.label} {...appearance} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

function EventMap({ event, site }: { event: AccessEvent; site?: PunchSite }): ReactElement | null {
  const { formatTime } = useFormatter();
  const position = getPosition(event);
  if (!position || !site) return null;
  const title = `Position at ${formatTime(event.at)}`;
  return (
    <MapCard sites={[site]} position={position} label={`Map: ${title}`}>
      <Column gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            `${formatDistance(getDistanceM(site, position))} from the center of ${site.name}`,
            position.accuracyM > 0 && `±${formatDistance(position.accuracyM)}`,
          )}
        </Text>
      </Column>
    </MapCard>
  );
}

const styles = StyleSheet.create({ labels: { marginTop: spacing.xs } });
