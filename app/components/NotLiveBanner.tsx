import type { ReactElement } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { useLiveStatus } from '../store/liveStatusStore';
import { Banner } from './Banner';

/** For a screen on which someone waits for a change. Offline, the screen's own banner applies. */
export function NotLiveBanner(): ReactElement | null {
  const status = useLiveStatus();
  const isOnline = useIsOnline();
  if (!isOnline || status !== 'interrupted') return null;
  return (
    <Banner
      tone="warning"
      icon="sync-outline"
      message="Not live right now. Pull down to refresh while we reconnect."
    />
  );
}
