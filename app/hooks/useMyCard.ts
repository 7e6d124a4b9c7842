import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProblem } from '../api/errors';
import { getMyCard, type MyCard } from '../api/generated';
import { getMyCardQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '../api/queries';
import { useAppStores } from '../context/AppStoresContext';
import { useServices } from '../context/ServicesContext';
import { removeCardSecret, writeCardSecret } from '../offline/cardSecret';
import { useCurrentUser } from './useCurrentUser';

export type CachedCard = Omit<MyCard, 'totpSecret'>;

/** The user's card, or null when they never had one. Its secret goes to secure storage instead. */
export function useMyCard(): UseQueryResult<CachedCard | null> {
  const { secureStorage } = useServices();
  const userId = useCurrentUser().user.id;

  async function fetchCard({ signal }: { signal: AbortSignal }): Promise<CachedCard | null> {
    try {
      const { totpSecret, ...card } = (await getMyCard({ signal })).data;
      if (totpSecret) await writeCardSecret(secureStorage, userId, { cardId: card.id, totpSecret });
      else await removeCardSecret(secureStorage, userId);
      return card;
    } catch (error) {
      if (getProblem(error)?.errorCode === 'cardNotFound') return null;
      throw error;
    }
  }

  return useQuery({ queryKey: getMyCardQueryKey(), queryFn: fetchCard, ...persistedQueryOptions });
}

/**
 * Keeps the card on the phone for the whole session, so that it works at a gate without a
 * connection even if My Card was never opened. Removes its secret when the session ends.
 */
export function useCardSync(): void {
  const { secureStorage } = useServices();
  const { sessionStore } = useAppStores();
  const userId = useCurrentUser().user.id;
  useMyCard();

  useEffect(
    () => () => {
      if (sessionStore.getState().session?.userId === userId) return;
      removeCardSecret(secureStorage, userId).catch((error: unknown) =>
        console.warn('Removing the card secret failed', error),
      );
    },
    [secureStorage, sessionStore, userId],
  );
}
