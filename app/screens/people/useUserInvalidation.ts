import { useInvalidateTags } from '../../hooks/useInvalidateTags';

/** Returns a function that refetches everything a new or changed person can affect. */
export function useUserInvalidation(): () => void {
  const invalidateTags = useInvalidateTags();
  return () =>
    invalidateTags(
      'users',
      'me',
      'organization',
      'attendance',
      'approvals',
      'cards',
      'dashboard',
      'audit',
    );
}
