import type { ReactElement } from 'react';

import { EmptyState } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

export function NoLeaveTypesState(): ReactElement {
  const navigation = useAppNavigation();
  const { isAdmin } = useCurrentUser();
  const setUpAction = {
    label: 'Set up leave',
    onPress: () => navigation.navigate('LeaveSettings', undefined, { pop: true }),
  };
  return (
    <EmptyState
      icon="sunny-outline"
      title="Leave isn’t set up yet"
      message={
        isAdmin
          ? 'Add the leave types that people can apply for.'
          : 'Ask your admin to add leave types. Then you can apply here.'
      }
      action={isAdmin ? setUpAction : undefined}
    />
  );
}
