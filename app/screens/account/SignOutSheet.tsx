import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components';
import { useSignOut } from '../../hooks/useSignOut';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      {...props}
      destructive
      title="Sign out of Lintel?"
      description="You’ll need a new code from your email to sign in again."
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
    />
  );
}
