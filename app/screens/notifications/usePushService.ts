import { useEffect, useMemo } from 'react';

import { registerPushToken } from '../../api/generated';
import { useSession } from '../../context/AppStoresContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PushService, PushToken } from '../../services';

/** Returns the push service, and registers this phone's token for each session. */
export function usePushService(): PushService {
  const { createPushService } = useServices();
  const push = useMemo(() => createPushService(saveToken), [createPushService]);
  const sessionToken = useSession().session?.token;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!sessionToken || !isOnline) return;
    // The inbox and live events work without a token, so a failure is not shown to the user.
    registerPhone(push).catch((error) => console.warn('Push token registration failed', error));
  }, [push, sessionToken, isOnline]);

  return push;
}

async function saveToken(token: PushToken): Promise<void> {
  await registerPushToken({ body: token });
}

async function registerPhone(push: PushService): Promise<void> {
  const token = await push.getToken();
  if (token) await push.register(token);
}
