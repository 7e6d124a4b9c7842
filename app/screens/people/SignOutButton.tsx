import type { ReactElement } from 'react';

import { signOutUser, type User } from '../../api/generated';
import { ConfirmButton } from '../../components';
import { showToast } from '../../store/toastStore';
import { getFirstName } from '../../utils/names';

export function SignOutButton({ person }: { person: User }): ReactElement {
  const firstName = getFirstName(person.fullName);

  async function signOutPerson(): Promise<void> {
    await signOutUser({ path: { id: person.id } });
    showToast(`${person.fullName} is signed out everywhere`);
  }

  return (
    <ConfirmButton
      destructive
      label="Sign out everywhere"
      variant="secondary"
      title={`Sign ${person.fullName} out everywhere?`}
      description={`For a lost or stolen phone: it can no longer punch or show a working card. ${firstName} can sign in again by email, and keeps the same card.`}
      confirmLabel={`Sign ${firstName} out`}
      onConfirm={signOutPerson}
    />
  );
}
