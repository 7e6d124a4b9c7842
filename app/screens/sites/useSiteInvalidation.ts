import { useInvalidateTags } from '../../hooks/useInvalidateTags';

/** Returns a function that refetches everything a new or changed site or gate can affect. */
export function useSiteInvalidation(): () => void {
  const invalidateTags = useInvalidateTags();
  return () => invalidateTags('sites', 'gates', 'organization', 'attendance', 'users', 'audit');
}
