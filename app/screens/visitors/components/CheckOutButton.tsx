import { useState, type ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { ConfirmSheet, IconButton } from '../../../components';
import { usePresenceMutation } from '../hooks/useVisitorMutation';

/** Asks first, because a list is easy to mis-tap and a late check-out cannot be undone. */
export function CheckOutButton({ visitor }: { visitor: Visitor }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const checkOut = usePresenceMutation('out');

  function closeSheet(): void {
    setIsConfirming(false);
    checkOut.reset();
  }

  return (
    <>
      <IconButton
        icon="log-out-outline"
        label={`Check out ${visitor.name}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={`Check out ${visitor.name}?`}
        description={`This records that they have left ${visitor.siteName}.`}
        confirmLabel="Check out"
        loading={checkOut.isPending}
        error={checkOut.error}
        onConfirm={() => checkOut.mutate(visitor, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
