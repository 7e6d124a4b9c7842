import { useState, type ReactElement } from 'react';

import type { ApprovalItem, ApprovalKind } from '../../../api/generated';
import {
  DecisionButtons,
  ErrorBanner,
  RejectSheet,
  Row,
  Text,
  TextLink,
} from '../../../components';
import { formatCount } from '../../../utils/format';
import { useBulkDecision } from '../hooks/useDecisions';

interface SelectionBarProps {
  kind: ApprovalKind;
  selectedItems: ApprovalItem[];
  onSelectAll: () => void;
  /** Receives one line for each request that could not be decided. */
  onDecided: (failures: string[]) => void;
}

export function SelectionBar({
  kind,
  selectedItems: items,
  onSelectAll,
  onDecided,
}: SelectionBarProps): ReactElement {
  const approval = useBulkDecision();
  const rejection = useBulkDecision();
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <>
      <ErrorBanner error={approval.error} />
      <Row justify="space-between">
        <Text variant="bodyStrong" aria-live="polite">
          {items.length} selected
        </Text>
        <TextLink label="Select all" onPress={onSelectAll} />
      </Row>
      <DecisionButtons
        subjectName="selected"
        disabled={items.length === 0}
        isApproving={approval.isPending}
        onApprove={() =>
          approval.mutate({ items, kind, decision: 'approved' }, { onSuccess: onDecided })
        }
        onReject={() => setIsRejecting(true)}
      />
      <RejectSheet
        visible={isRejecting}
        title={`Reject ${formatCount(items.length, 'request')}?`}
        onReject={(comment) =>
          rejection.mutateAsync({ items, kind, decision: 'rejected', comment }).then(onDecided)
        }
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
