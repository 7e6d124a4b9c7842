import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApprovalCounts } from '../../../api/generated';
import { getApprovalCountsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

/** Counts the requests that wait for the user. Sends no request for a user who cannot approve. */
export function useApprovalCounts(): UseQueryResult<ApprovalCounts, unknown> {
  return useQuery({ ...getApprovalCountsOptions(), enabled: useCurrentUser().canApprove });
}
