import type { ReactElement } from 'react';

import { Banner, ConfirmSheet } from '../../components';
import { usePunchQueue } from '../../hooks/usePunchQueue';
import { useSignOut } from '../../hooks/useSignOut';
import { formatCount } from '../../utils/format';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const signOut = useSignOut();
  const waitingCount = usePunchQueue().waitingPunches.length;

  return (
    <ConfirmSheet
      {...props}
      destructive
      title="Sign out of Lintel?"
      description="You’ll need a new code from your email to sign in again."
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
    >
      {waitingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={`${formatCount(waitingCount, 'punch', 'punches')} not sent yet`}
          message="Waiting punches stay on this phone, and are sent when you next sign in on it."
        />
      )}
    </ConfirmSheet>
  );
}
