import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { getMeOptions } from '../api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '../api/queries';
import { AccountProvider } from '../context/AccountContext';
import { useSession } from '../context/AppStoresContext';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { AccountLoadingScreen } from '../screens/signIn/AccountLoadingScreen';
import { getPermissions } from '../utils/roles';

interface SessionGateProps {
  /** Rendered while nobody is signed in. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Renders `children` once a user is signed in and known, from the server or the offline cache. */
export function SessionGate({ fallback, children }: SessionGateProps): ReactNode {
  const { session } = useSession();
  if (!session) return fallback;

  return (
    <AccountProvider key={session.userId} userId={session.userId}>
      <CurrentUserGate>{children}</CurrentUserGate>
    </AccountProvider>
  );
}

function CurrentUserGate({ children }: { children: ReactNode }): ReactElement {
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...getMeOptions(),
    ...persistedQueryOptions,
  });

  const currentUser = useMemo(
    () =>
      data && {
        user: data.user,
        organization: data.organization,
        serverClockOffsetMs: Date.parse(data.serverTime) - dataUpdatedAt,
        ...getPermissions(data.user.roles),
      },
    [data, dataUpdatedAt],
  );

  if (!currentUser) return <AccountLoadingScreen error={error} onRetry={() => void refetch()} />;
  return <CurrentUserContext value={currentUser}>{children}</CurrentUserContext>;
}
