import type { ReactElement } from 'react';

import { cancelVisitor, type Visitor } from '../../../api/generated';
import { ConfirmButton } from '../../../components';
import { useVisitorMutation } from '../hooks/useVisitorMutation';

export function CancelVisitButton({ visitor }: { visitor: Visitor }): ReactElement {
  const cancellation = useVisitorMutation(
    () => cancelVisitor({ path: { id: visitor.id } }),
    () => 'Visit cancelled',
  );

  return (
    <ConfirmButton
      destructive
      variant="outline"
      label="Cancel this visit"
      title={`Cancel ${visitor.name}’s visit?`}
      description="They won’t be let in. We don’t contact visitors, so let them know."
      confirmLabel="Cancel visit"
      cancelLabel="Keep visit"
      onConfirm={() => cancellation.mutateAsync()}
    />
  );
}
