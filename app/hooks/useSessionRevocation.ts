import { useStore } from 'zustand';

import { useAppStores } from '../context/AppStoresContext';
import { useRetryWhileOnline } from './useRetryWhileOnline';

/** Ends signed-out sessions on the server, whoever is signed in now. */
export function useSessionRevocation(): void {
  const { tokens, revokeTokens } = useStore(useAppStores().revocationStore);
  useRetryWhileOnline(revokeTokens, tokens);
}
