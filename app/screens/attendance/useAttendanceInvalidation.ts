import { useInvalidateTags } from '../../hooks/useInvalidateTags';

/** Returns a function that refetches everything a correction or a mark can affect. */
export function useAttendanceInvalidation(): () => void {
  const invalidateTags = useInvalidateTags();
  return () => invalidateTags('attendance', 'approvals', 'dashboard');
}
