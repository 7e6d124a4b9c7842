import { useState, type ReactElement } from 'react';

import type { ApprovalItem, ApprovalKind } from '../../../api/generated';
import { Button, ErrorBanner, Row, Text, TextLink } from '../../../components';
import { RejectSheet } from '../../../components/RejectSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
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
  const isDisabled = !useIsOnline() || items.length === 0;

  return (
    <>
      <ErrorBanner error={approval.error} />
      <Row justify="space-between">
        <Text variant="bodyStrong" aria-live="polite">
          {items.length} selected
        </Text>
        <TextLink label="Select all" onPress={onSelectAll} />
      </Row>
      <Row>
        <Button
          fill
          variant="secondary"
          label="Reject"
          aria-label="Reject selected"
          disabled={isDisabled || approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          fill
          label="Approve"
          aria-label="Approve selected"
          disabled={isDisabled}
          loading={approval.isPending}
          onPress={() =>
            approval.mutate({ items, kind, decision: 'approved' }, { onSuccess: onDecided })
          }
        />
      </Row>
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
