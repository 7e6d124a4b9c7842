import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaveRequest } from '../../../api/generated';
import {
  ApprovalProgressNote,
  approvalStatusAppearances,
  IconCircle,
  ListRow,
  StatusPill,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatLeaveDates, formatLeaveTitle } from '../../../utils/leaveLabels';
import { getLeaveTypeAppearance } from '../leaveTypeAppearance';
import { CancelRequestButton } from './CancelRequestButton';

export function RequestRow({ request }: { request: LeaveRequest }): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useCurrentUser();
  const { waitingOn } = request.approval;
  const hasOneApprover = waitingOn.length === 1;
  return (
    <>
      <ListRow
        leading={<IconCircle {...getLeaveTypeAppearance(request.typeName)} />}
        title={formatLeaveTitle(request)}
        subtitle={joinDetails(formatLeaveDates(request), hasOneApprover && `with ${waitingOn[0]}`)}
        trailing={<StatusPill {...approvalStatusAppearances[request.status]} />}
        onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}
      />
      {request.status === 'pending' && request.userId === user.id && (
        <View style={styles.actions}>
          {!hasOneApprover && <ApprovalProgressNote approval={request.approval} />}
          <CancelRequestButton request={request} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, paddingBottom: spacing.lg } });
