import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VehicleLog, VehicleType } from '../../../api/generated';
import {
  Column,
  Icon,
  IconCircle,
  PlateBadge,
  Row,
  StatusPill,
  Text,
  Touchable,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { vehicleTypeAppearances } from '../../../utils/vehicleTypes';
import { getLogAppearance } from '../logAppearance';

interface VehicleRowProps {
  plate: string;
  type: VehicleType;
  tone: Tone;
  subtitle: string;
  /** Lies outside the pressable area, so it may be a button. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function VehicleRow({
  plate,
  type,
  tone,
  subtitle,
  trailing,
  onPress,
}: VehicleRowProps): ReactElement {
  return (
    <Row gap="sm">
      <Touchable aria-label={`${plate}, ${subtitle}`} onPress={onPress} style={styles.content}>
        <IconCircle icon={vehicleTypeAppearances[type].icon} tone={tone} />
        <Column fill gap="xs">
          <PlateBadge plate={plate} />
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {!trailing && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {trailing}
    </Row>
  );
}

interface VehicleLogRowProps {
  log: VehicleLog;
  /** For a list whose section headings give the date. */
  hidesDate?: boolean;
  /** Replaces the status pill. */
  action?: ReactNode;
}

export function VehicleLogRow({ log, hidesDate, action }: VehicleLogRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatTime, formatDateTime, getDate, getToday } = useFormatter();
  const { label, tone } = getLogAppearance(log);
  const time =
    hidesDate || getDate(log.at) === getToday() ? formatTime(log.at) : formatDateTime(log.at);

  return (
    <VehicleRow
      plate={log.plate}
      type={log.type}
      tone={tone}
      subtitle={joinDetails(time, log.driver || log.linkedName || log.gateName)}
      trailing={action || <StatusPill label={label} tone={tone} />}
      onPress={() => navigation.navigate('VehicleLog', { logId: log.id })}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
