import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withdrawAttendanceRequest, type AttendanceRequest } from '../../../api/generated';
import {
  ApprovalProgressNote,
  approvalStatusAppearances,
  Card,
  Column,
  ConfirmButton,
  DateTile,
  ListRow,
  StatusPill,
  Text,
  type StatusAppearance,
} from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { showToast } from '../../../store/toastStore';
import { spacing } from '../../../theme';
import { requestKindLabels, reviewReasonLabels } from '../../../utils/attendanceLabels';
import { formatDate, formatDuration, joinDetails } from '../../../utils/format';
import { useAttendanceInvalidation } from '../useAttendanceInvalidation';

function getStatusAppearance({ kind, status, approval }: AttendanceRequest): StatusAppearance {
  // Only the server cancels a punch review.
  if (status === 'cancelled' && kind !== 'punchReview') {
    return { label: 'Withdrawn', tone: 'neutral' };
  }
  return approval ? approvalStatusAppearances[status] : { label: 'Applied', tone: 'success' };
}

export function RequestCard({
  request,
  onPress,
}: {
  request: AttendanceRequest;
  onPress?: () => void;
}): ReactElement {
  const { formatWallTime } = useFormatter();
  const { kind, inTime, outTime, requestedMinutes, reason, approval } = request;
  const subtitle = joinDetails(
    inTime && outTime && `${formatWallTime(inTime)} – ${formatWallTime(outTime)}`,
    !inTime && requestedMinutes !== undefined && formatDuration(requestedMinutes),
    ...request.reviewReasons.map((reviewReason) => reviewReasonLabels[reviewReason]),
  );
  return (
    <Card>
      <View style={styles.heading}>
        <ListRow
          leading={<DateTile date={request.date} showsMonth />}
          title={requestKindLabels[kind]}
          subtitle={subtitle}
          trailing={<StatusPill {...getStatusAppearance(request)} />}
          onPress={onPress}
        />
      </View>
      <Column gap="xs">
        {reason ? <Text>{reason}</Text> : null}
        {approval ? (
          <ApprovalProgressNote approval={approval} />
        ) : (
          <Text variant="caption" color="textSecondary">
            By {request.authorName}
          </Text>
        )}
      </Column>
      {request.canWithdraw && <WithdrawButton request={request} />}
    </Card>
  );
}

function WithdrawButton({ request }: { request: AttendanceRequest }): ReactElement {
  const invalidateAttendance = useAttendanceInvalidation();
  const noun = request.kind === 'supervisorMark' ? 'mark' : 'correction';
  const date = formatDate(request.date);

  async function confirmWithdrawal(): Promise<void> {
    await withdrawAttendanceRequest({ path: { id: request.id } });
    invalidateAttendance();
    showToast(`The ${noun} was withdrawn`);
  }

  return (
    <ConfirmButton
      compact
      destructive
      variant="secondary"
      label="Withdraw"
      title={`Withdraw this ${noun}?`}
      description={
        request.status === 'pending'
          ? `${date} stays as it was recorded.`
          : `${date} goes back to what was recorded.`
      }
      confirmLabel={`Withdraw ${noun}`}
      cancelLabel="Keep it"
      onConfirm={confirmWithdrawal}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: -spacing.md } });
