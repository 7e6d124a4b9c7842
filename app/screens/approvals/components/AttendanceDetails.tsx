import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttendanceRequest, RecordedDay } from '../../../api/generated';
import { Banner, Icon, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { reviewReasonLabels } from '../../../utils/attendanceLabels';
import { formatDuration, joinDetails, type Formatter } from '../../../utils/format';
import { DetailPanel, DetailValue } from './DetailPanel';

export function AttendanceDetails({ request }: { request: AttendanceRequest }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { userId, date, recorded, inTime, outTime, requestedMinutes, reason } = request;

  return (
    <>
      <Touchable
        accessibilityHint="Opens the day’s punches"
        onPress={() => navigation.navigate('AttendanceDay', { date, userId })}
      >
        <DetailPanel>
          <DetailValue
            label={formatLabel('Recorded', recorded?.workedMinutes)}
            value={formatRecordedTimes(recorded, formatter)}
            isSuperseded={request.kind === 'correction'}
          />
          <View style={styles.arrow}>
            <Icon name={inTime ? 'arrow-forward' : 'chevron-forward'} size={16} />
          </View>
          {inTime && outTime ? (
            <DetailValue
              label={formatLabel('Requested', requestedMinutes)}
              value={`${formatter.formatWallTime(inTime)} – ${formatter.formatWallTime(outTime)}`}
            />
          ) : null}
        </DetailPanel>
      </Touchable>
      {request.kind === 'punchReview' && <Banner tone="warning" message={formatReview(request)} />}
      {reason ? <Text>{reason}</Text> : null}
    </>
  );
}

function formatLabel(label: string, minutes = 0): string {
  return joinDetails(label, minutes > 0 && formatDuration(minutes));
}

function formatRecordedTimes(recorded: RecordedDay | undefined, { formatTime }: Formatter): string {
  if (!recorded?.firstIn) return 'No punches';
  const start = formatTime(recorded.firstIn);
  if (recorded.status === 'autoOut') return `${start} – auto`;
  return `${start} – ${recorded.lastOut ? formatTime(recorded.lastOut) : 'still in'}`;
}

function formatReview({ reviewReasons, status }: AttendanceRequest): string {
  const sentences = reviewReasons.map((reviewReason) => `${reviewReasonLabels[reviewReason]}.`);
  if (status === 'pending') sentences.push('These hours count unless you reject them.');
  return sentences.join(' ');
}

const styles = StyleSheet.create({ arrow: { alignSelf: 'center' } });
