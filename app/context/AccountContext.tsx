import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useLoadedValue } from '../hooks/useLoadedValue';
import { persistQueries, removePersistedQueries } from '../offline/queryCache';
import { loadAccount, type Account } from '../store/account';
import type { UserPreferences } from '../store/preferencesStore';
import { useAppStores } from './AppStoresContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  /** Also pass it as `key`: the provider loads one account in its lifetime. */
  userId: string;
  children: ReactNode;
}

export function AccountProvider({ userId, children }: AccountProviderProps): ReactElement | null {
  const services = useServices();
  const { sessionStore } = useAppStores();
  const account = useLoadedValue(() => loadAccount(services, sessionStore, userId));

  useEffect(() => {
    if (!account) return;
    const stopPersisting = persistQueries(account.queryClient, account.storage);

    return () => {
      stopPersisting();
      if (sessionStore.getState().session?.userId === userId) return;
      account.queryClient.clear();
      void removePersistedQueries(account.storage);
    };
  }, [account, sessionStore, userId]);

  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Like `useState`, for a preference that is stored per user. */
export function usePreference<Name extends keyof UserPreferences>(
  name: Name,
): [UserPreferences[Name], (value: UserPreferences[Name]) => void] {
  const { preferences } = useAccount();
  const value = useStore(preferences, (state) => state[name]);
  const setValue = useCallback(
    (newValue: UserPreferences[Name]) => preferences.setState({ [name]: newValue }),
    [preferences, name],
  );
  return [value, setValue];
}
