import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VehicleLog } from '../../api/generated';
import { getVehicleLogOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  ApprovalProgressNote,
  Button,
  Card,
  CardSkeleton,
  IconCircle,
  KeyValueRow,
  ListCard,
  LiveIndicator,
  PlateBadge,
  QueryView,
  Screen,
  Text,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDecisionFeedback } from '../../hooks/useDecisionFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { vehicleTypeAppearances } from '../../utils/vehicleTypes';
import { ExitButton } from './components/ExitButton';
import { getLogAppearance } from './logAppearance';

export function VehicleLogScreen({ route, navigation }: ScreenProps<'VehicleLog'>): ReactElement {
  const { canGuard } = useCurrentUser();
  const query = useQuery(getVehicleLogOptions({ path: { id: route.params.logId } }));
  const log = query.data;
  const isPending = log?.status === 'pending';

  return (
    <Screen
      title="Vehicle"
      headerRight={isPending && <LiveIndicator />}
      onRefresh={query.refetch}
      footer={
        canGuard &&
        log && (
          <>
            {(log.inside || isPending) && <ExitButton key={log.id} entry={log} label="Log exit" />}
            <Button label="Log another vehicle" onPress={() => navigation.replace('VehicleForm')} />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {(data) => <LogDetails key={data.id} log={data} />}
      </QueryView>
    </Screen>
  );
}

function LogDetails({ log }: { log: VehicleLog }): ReactElement {
  const { formatDateTime } = useFormatter();
  const { icon, tone, heading, verb } = getLogAppearance(log);
  useDecisionFeedback(log.status, heading);

  return (
    <>
      <Card style={styles.verdict}>
        <IconCircle icon={icon} tone={tone} size={72} />
        <Text role="heading" variant="title" align="center">
          {heading}
        </Text>
        <PlateBadge large plate={log.plate} />
        <ApprovalProgressNote approval={log.approval} align="center" />
      </Card>
      <ListCard>
        <KeyValueRow label="Type" value={vehicleTypeAppearances[log.type].label} />
        {log.driver ? <KeyValueRow label="Driver" value={log.driver} /> : null}
        {log.linkedName ? (
          <KeyValueRow
            label={log.linkedVisitorId ? 'With visitor' : 'Here for'}
            value={log.linkedName}
          />
        ) : null}
        <KeyValueRow label={verb} value={formatDateTime(log.at)} />
        <KeyValueRow label="Gate" value={`${log.gateName}, ${log.siteName}`} />
        <KeyValueRow label="Logged by" value={log.loggedByName} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', paddingVertical: spacing.xl },
});
