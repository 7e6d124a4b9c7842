import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errors';
import type { ApprovalItem } from '../../../api/generated';
import { Card, DecisionButtons, OptionRow, Row, Text } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { showToast } from '../../../store/toastStore';
import { formatAge } from '../../../utils/format';
import { useDecision } from '../hooks/useDecisions';
import { ApprovalDetails } from './ApprovalDetails';
import { ApprovalHeading, getSubjectName } from './ApprovalHeading';

const AGE_UPDATE_INTERVAL_MS = 30_000;

interface PendingCardProps {
  item: ApprovalItem;
  onReject: () => void;
}

export function PendingCard({ item, onReject }: PendingCardProps): ReactElement {
  const now = useNow(AGE_UPDATE_INTERVAL_MS);
  const decision = useDecision();
  const [addToRegister, setAddToRegister] = useState(false);
  // An approved card stays until the list has been refetched.
  const isBusy = decision.isPending || decision.isSuccess;
  const name = getSubjectName(item);

  function approveRequest(): void {
    // A promise reports the failure even when a live event has removed this card meanwhile.
    decision
      .mutateAsync({ item, decision: 'approved', addToRegister })
      .catch((error) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <Card>
      <Row>
        <ApprovalHeading item={item} />
        <Text variant="caption" color="textSecondary">
          {formatAge(item.createdAt, now)}
        </Text>
      </Row>
      <ApprovalDetails item={item} />
      {item.kind === 'vehicle' && (
        <OptionRow
          role="checkbox"
          label="Add to known vehicles"
          description="It won’t need approval next time"
          checked={addToRegister}
          onPress={() => setAddToRegister(!addToRegister)}
        />
      )}
      <DecisionButtons
        compact
        subjectName={name}
        isApproving={isBusy}
        onApprove={approveRequest}
        onReject={onReject}
      />
    </Card>
  );
}
