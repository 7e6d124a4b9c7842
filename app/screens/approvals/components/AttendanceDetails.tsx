import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttendanceRequest, RecordedDay } from '../../../api/generated';
import { Banner, Icon, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { reviewReasonLabels } from '../../../utils/attendanceLabels';
import { formatDuration, type Formatter } from '../../../utils/format';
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
            label="Recorded"
            note={formatTotal(recorded?.workedMinutes)}
            value={formatRecordedTimes(recorded, formatter)}
            isSuperseded={request.kind === 'correction'}
          />
          <View style={styles.arrow}>
            <Icon name={inTime ? 'arrow-forward' : 'chevron-forward'} size={16} />
          </View>
          {inTime && outTime ? (
            <DetailValue
              label="Requested"
              note={formatTotal(requestedMinutes)}
              value={joinTimes(formatter.formatWallTime(inTime), formatter.formatWallTime(outTime))}
            />
          ) : null}
        </DetailPanel>
      </Touchable>
      {request.kind === 'punchReview' && <Banner tone="warning" message={formatReview(request)} />}
      {reason ? <Text>{reason}</Text> : null}
    </>
  );
}

function formatTotal(minutes = 0): string | undefined {
  return minutes > 0 ? formatDuration(minutes) : undefined;
}

/** No-break spaces make a narrow column wrap after the dash, never inside "5:40 PM". */
function joinTimes(start: string, end: string): string {
  return [start, end].map((time) => time.replace(' ', '\u00A0')).join(' – ');
}

function formatRecordedTimes(recorded: RecordedDay | undefined, { formatTime }: Formatter): string {
  if (!recorded?.firstIn) return 'No punches';
  const start = formatTime(recorded.firstIn);
  if (recorded.status === 'autoOut') return joinTimes(start, 'auto');
  return joinTimes(start, recorded.lastOut ? formatTime(recorded.lastOut) : 'still in');
}

function formatReview({ reviewReasons, status }: AttendanceRequest): string {
  const sentences = reviewReasons.map((reviewReason) => `${reviewReasonLabels[reviewReason]}.`);
  if (status === 'pending') sentences.push('These hours count unless you reject them.');
  return sentences.join(' ');
}

const styles = StyleSheet.create({ arrow: { alignSelf: 'center' } });
