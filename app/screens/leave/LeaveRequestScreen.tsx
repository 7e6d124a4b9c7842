import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { LeaveRequest } from '../../api/generated';
import { getLeaveRequestOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  ApprovalProgressNote,
  approvalStatusAppearances,
  Card,
  CardSkeleton,
  Column,
  IconCircle,
  KeyValueRow,
  ListCard,
  QueryView,
  Row,
  Screen,
  StatusPill,
  Text,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDate } from '../../utils/format';
import { dayHalfLabels, formatLeaveTitle } from '../../utils/leaveLabels';
import { CancelLeaveButton } from './components/CancelLeaveButton';
import { CancelRequestButton } from './components/CancelRequestButton';
import { getLeaveTypeAppearance } from './leaveTypeAppearance';

export function LeaveRequestScreen({ route }: ScreenProps<'LeaveRequest'>): ReactElement {
  const { user, isAdmin } = useCurrentUser();
  const query = useQuery(getLeaveRequestOptions({ path: { id: route.params.requestId } }));

  function renderAction(request: LeaveRequest): ReactElement | null {
    if (request.status === 'pending' && request.userId === user.id) {
      return <CancelRequestButton request={request} />;
    }
    const isActive = request.status === 'pending' || request.status === 'approved';
    return isAdmin && isActive ? <CancelLeaveButton request={request} /> : null;
  }

  return (
    <Screen
      title="Leave request"
      footer={query.data && renderAction(query.data)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardSkeleton cardCount={2} />}>
        {(request) => <RequestDetails request={request} />}
      </QueryView>
    </Screen>
  );
}

function RequestDetails({ request }: { request: LeaveRequest }): ReactElement {
  const { formatDateTime } = useFormatter();
  const { startDate, endDate, half, reason, cancelledByName, cancellationReason } = request;
  const isOneDate = startDate === endDate;
  return (
    <>
      <Card>
        <Row gap="lg">
          <IconCircle size={56} {...getLeaveTypeAppearance(request.typeName)} />
          <Column fill gap="xs" align="flex-start">
            <Text variant="subtitle">{formatLeaveTitle(request)}</Text>
            <StatusPill {...approvalStatusAppearances[request.status]} />
          </Column>
        </Row>
        <ApprovalProgressNote approval={request.approval} />
        {cancelledByName && (
          <Text variant="caption" color="textSecondary">
            Cancelled by {cancelledByName}
            {cancellationReason && `: “${cancellationReason}”`}
          </Text>
        )}
      </Card>
      <ListCard>
        <KeyValueRow label="Person" value={request.userName} />
        <KeyValueRow label={isOneDate ? 'Date' : 'From'} value={formatDate(startDate, 'full')} />
        {!isOneDate && <KeyValueRow label="To" value={formatDate(endDate, 'full')} />}
        {half && <KeyValueRow label="Part of the day" value={dayHalfLabels[half]} />}
        <KeyValueRow label="Requested" value={formatDateTime(request.createdAt)} />
      </ListCard>
      {reason && (
        <Card>
          <Column gap="xs">
            <Text color="textSecondary">Reason</Text>
            <Text selectable>{reason}</Text>
          </Column>
        </Card>
      )}
    </>
  );
}
