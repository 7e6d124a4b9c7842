import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { readCardSecret } from '../../../offline/cardSecret';

/** Reads the secret of an active card, and keeps it in memory only while the caller is mounted. */
export function useTotpSecret(cardId: string | undefined): UseQueryResult<string> {
  const { secureStorage } = useServices();
  const userId = useCurrentUser().user.id;
  return useQuery({
    queryKey: ['cardSecret', cardId],
    queryFn: cardId ? () => readCardSecret(secureStorage, userId, cardId) : skipToken,
    gcTime: 0,
  });
}
