import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getApiUrl } from '../api/client';
import { subscribeToLiveEvents } from '../api/liveEvents';
import { invalidateApiQueries, invalidateTags } from '../api/queries';
import { useSession } from '../context/AppStoresContext';
import { useServices } from '../context/ServicesContext';
import { setLiveStatus } from '../store/liveStatusStore';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Refetches the queries that the server reports as changed. Holds no connection in the background. */
export function useLiveEvents(): void {
  const { webSockets } = useServices();
  const queryClient = useQueryClient();
  const token = useSession().session?.token;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isForeground || !isOnline) return;
    setLiveStatus('connecting');
    const unsubscribe = subscribeToLiveEvents({
      webSockets,
      apiUrl: getApiUrl(),
      token,
      onReady: () => {
        setLiveStatus('live');
        void invalidateApiQueries(queryClient);
      },
      onTopics: (topics) => invalidateTags(queryClient, topics),
      onInterrupted: () => setLiveStatus('interrupted'),
      // The refetch gets the 401 that ends the session.
      onUnauthorized: () => void invalidateTags(queryClient, ['me']),
    });
    return () => {
      unsubscribe();
      setLiveStatus('interrupted');
    };
  }, [webSockets, queryClient, token, isForeground, isOnline]);
}
