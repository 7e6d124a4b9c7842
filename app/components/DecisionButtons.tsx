import type { ReactElement } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { Row } from './Layout';

interface DecisionButtonsProps {
  /** Follows "Approve" and "Reject" in the accessible names. */
  subjectName?: string;
  compact?: boolean;
  disabled?: boolean;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

/** Reject and Approve. Both are disabled offline, since a decision is never queued. */
export function DecisionButtons({
  subjectName,
  compact,
  disabled = false,
  isApproving,
  onApprove,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const isDisabled = !useIsOnline() || disabled;

  return (
    <Row>
      <Button
        fill
        compact={compact}
        variant="secondary"
        label="Reject"
        aria-label={subjectName && `Reject ${subjectName}`}
        disabled={isDisabled || isApproving}
        onPress={onReject}
      />
      <Button
        fill
        compact={compact}
        label="Approve"
        aria-label={subjectName && `Approve ${subjectName}`}
        disabled={isDisabled}
        loading={isApproving}
        onPress={onApprove}
      />
    </Row>
  );
}
