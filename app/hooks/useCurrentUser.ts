import { createContext } from 'react';

import type { Organization, User } from '../api/generated';
import { useRequiredContext } from '../context/useRequiredContext';
import type { Permissions } from '../utils/roles';

export interface CurrentUser extends Permissions {
  user: User;
  organization: Organization;
  /** Server time minus device time, as last measured. Available offline. */
  serverClockOffsetMs: number;
}

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
