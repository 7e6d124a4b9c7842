import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NetworkService } from '../services';
import { useIsForeground } from './useIsForeground';

/** Tells TanStack Query when the phone reconnects and when the app returns to the foreground. */
export function useQueryTriggers(network: NetworkService): void {
  const isForeground = useIsForeground();

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => network.onChange(setOnline), [network]);

  // Android can block the network for a background app, and no change event follows the unblocking.
  useEffect(() => {
    if (isForeground) void network.isOnline().then(setOnline);
  }, [network, isForeground]);
}

function setOnline(isOnline: boolean): void {
  onlineManager.setOnline(isOnline);
}
