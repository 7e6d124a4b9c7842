import { useState, type ReactElement } from 'react';

import { cancelVisitor, type Visitor } from '../../../api/generated';
import { Button, ConfirmSheet } from '../../../components';
import { useVisitorMutation } from '../hooks/useVisitorMutation';

export function CancelVisitButton({ visitor }: { visitor: Visitor }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useVisitorMutation(
    () => cancelVisitor({ path: { id: visitor.id } }),
    () => 'Visit cancelled',
  );

  function closeSheet(): void {
    setIsConfirming(false);
    cancellation.reset();
  }

  return (
    <>
      <Button variant="outline" label="Cancel this visit" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={`Cancel ${visitor.name}’s visit?`}
        description="They won’t be let in. We don’t contact visitors, so let them know."
        confirmLabel="Cancel visit"
        cancelLabel="Keep visit"
        loading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
