import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LeaveBalance } from '../../../api/generated';
import { Column, ProgressBar, Row, Text } from '../../../components';
import { tones } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { getLeaveTypeAppearance } from '../leaveTypeAppearance';

export function BalanceRow({ balance }: { balance: LeaveBalance }): ReactElement {
  const { typeName, availableDays } = balance;
  const totalDays = balance.annualDays + balance.adjustmentDays;
  return (
    <Column gap="sm">
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Text variant="bodyStrong" style={styles.text}>
          {typeName}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          <Text variant="bodyStrong" color={availableDays < 0 ? 'danger' : 'text'}>
            {availableDays}
          </Text>
          {` of ${formatCount(totalDays, 'day')} left`}
        </Text>
      </Row>
      <ProgressBar
        label={`${typeName} days left`}
        progress={totalDays > 0 ? availableDays / totalDays : 0}
        color={tones[getLeaveTypeAppearance(typeName).tone].foreground}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
