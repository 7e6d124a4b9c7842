import type { ReactElement } from 'react';

import { updateUser, type User } from '../../api/generated';
import { ConfirmButton } from '../../components';
import { showToast } from '../../store/toastStore';
import { getFirstName } from '../../utils/names';
import { useUserInvalidation } from './useUserInvalidation';

export function ActivationButton({ person }: { person: User }): ReactElement {
  const invalidateUsers = useUserInvalidation();
  const firstName = getFirstName(person.fullName);
  const verb = person.active ? 'Deactivate' : 'Reactivate';
  const description = person.active
    ? `${firstName} is signed out everywhere and their card stops working. Pending requests and future visits are cancelled. Their history is kept.`
    : `${firstName} can sign in and punch again. They will need a new card.`;

  async function toggleActivation(): Promise<void> {
    await updateUser({ path: { id: person.id }, body: { active: !person.active } });
    invalidateUsers();
    showToast(`${person.fullName} is ${person.active ? 'deactivated' : 'active again'}`);
  }

  return (
    <ConfirmButton
      // A live update must close an open sheet, or its button would do the opposite.
      key={verb}
      label={verb}
      variant={person.active ? 'dangerSecondary' : 'primary'}
      title={`${verb} ${person.fullName}?`}
      description={description}
      confirmLabel={`${verb} ${firstName}`}
      destructive={person.active}
      onConfirm={toggleActivation}
    />
  );
}
