import { useCallback, useEffect, useState } from 'react';

import type { PermissionService, PermissionStatus } from '../services';
import { useIsForeground } from './useIsForeground';

interface PermissionState {
  /** Null until the first read finishes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

interface PermissionOptions {
  /** Prompts at once, for a view that is mounted only when the user asks for the capability. */
  requestOnMount?: boolean;
}

/** Tracks a permission, and reads it again when the user returns from the system settings. */
export function usePermission(
  service: PermissionService,
  { requestOnMount = false }: PermissionOptions = {},
): PermissionState {
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isForeground = useIsForeground();

  const requestPermission = useCallback(async () => {
    const nextStatus = await service.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [service]);

  useEffect(() => {
    if (!isForeground) return;
    void service.getPermission().then((nextStatus) => {
      // Android reports a first refusal as undetermined, because it allows a second prompt.
      setStatus((previous) =>
        previous === 'denied' && nextStatus === 'undetermined' ? previous : nextStatus,
      );
    });
  }, [service, isForeground]);

  useEffect(() => {
    if (requestOnMount) {
      void service.requestPermission().then(setStatus);
    }
  }, [service, requestOnMount]);

  return { status, requestPermission };
}
