import { useQuery } from '@tanstack/react-query';

import type { Card } from '../../../api/generated';
import { listCardsOptions } from '../../../api/generated/@tanstack/react-query.gen';

/** Returns a user's active card, once it has loaded. */
export function useActiveCard(userId: string): Card | undefined {
  const { data } = useQuery(listCardsOptions({ query: { userId, status: 'active' } }));
  return data?.items[0];
}
