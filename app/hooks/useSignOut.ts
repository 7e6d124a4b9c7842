import { useAppStores, useSession } from '../context/AppStoresContext';

/** Returns a function that signs out on the phone, and queues the session's end on the server. */
export function useSignOut(): () => Promise<void> {
  const { revocationStore } = useAppStores();
  const { session, endSession } = useSession();

  return async () => {
    // The token is queued before it is erased, so that a killed app cannot lose it.
    if (session) await revocationStore.getState().addToken(session.token);
    await endSession();
  };
}
