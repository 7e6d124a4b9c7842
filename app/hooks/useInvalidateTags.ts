import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { invalidateTags } from '../api/queries';

/** Returns a function that refetches the queries of the given OpenAPI tags in the background. */
export function useInvalidateTags(): (...tags: string[]) => void {
  const queryClient = useQueryClient();
  return useCallback((...tags) => void invalidateTags(queryClient, tags), [queryClient]);
}
