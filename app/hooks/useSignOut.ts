import { signOut } from '../api/generated';
import { useSession } from '../context/AppStoresContext';

/** Returns a function that signs out at once, with or without a connection. */
export function useSignOut(): () => Promise<void> {
  const { session, endSession } = useSession();

  return () => {
    // Offline, the server keeps the session until it expires, but no copy of its token remains.
    signOut({ auth: session?.token }).catch(() => undefined);
    return endSession();
  };
}
