import { useState, type ReactElement } from 'react';

import { decideVisitor, type Visitor, type VisitorDecisionInput } from '../../../api/generated';
import { Banner, DecisionButtons, ErrorBanner, RejectSheet } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useVisitorMutation } from '../hooks/useVisitorMutation';

export function DecisionActions({ visitor }: { visitor: Visitor }): ReactElement {
  const isOnline = useIsOnline();
  const [isRejecting, setIsRejecting] = useState(false);
  const decision = useVisitorMutation(
    (body: VisitorDecisionInput) => decideVisitor({ path: { id: visitor.id }, body }),
    ({ status }) => (status === 'rejected' ? 'Visit rejected' : 'Visit approved'),
  );
  const isApproval = decision.variables?.decision === 'approved';

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="Approvals need a connection."
        />
      )}
      {isApproval && <ErrorBanner error={decision.error} />}
      <DecisionButtons
        isApproving={decision.isPending && isApproval}
        onApprove={() => decision.mutate({ decision: 'approved' })}
        onReject={() => setIsRejecting(true)}
      />
      <RejectSheet
        visible={isRejecting}
        title={`Reject ${visitor.name}’s visit?`}
        onReject={(comment) => decision.mutateAsync({ decision: 'rejected', comment })}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
