import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  decideApproval,
  decideApprovals,
  type ApprovalDecision,
  type ApprovalItem,
  type ApprovalKind,
  type Decision,
} from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';
import { formatCount } from '../../../utils/format';
import { tagsByKind } from '../approvalKinds';
import { getSubjectName } from '../components/ApprovalHeading';

interface SingleDecision extends Omit<ApprovalDecision, 'kind'> {
  item: ApprovalItem;
}

interface BulkDecisionInput {
  items: ApprovalItem[];
  kind: ApprovalKind;
  decision: Decision;
  comment?: string;
}

/** Runs after a refusal too, which usually means that the request has left the list. */
function useRefetchAfterDecision(): (kind: ApprovalKind) => void {
  const invalidateTags = useInvalidateTags();
  return (kind) => invalidateTags('approvals', 'dashboard', 'notifications', tagsByKind[kind]);
}

export function useDecision(): UseMutationResult<unknown, unknown, SingleDecision> {
  const { haptics } = useServices();
  const refetchAfterDecision = useRefetchAfterDecision();

  return useMutation({
    mutationFn: ({ item: { id, kind }, ...body }: SingleDecision) =>
      decideApproval({ path: { id }, body: { kind, ...body } }),
    onSuccess: (_, { decision }) => {
      haptics.playFeedback('success');
      showToast(`Request ${decision}`);
    },
    onError: () => haptics.playFeedback('error'),
    onSettled: (_, __, { item }) => refetchAfterDecision(item.kind),
  });
}

/** The mutation's data holds one line for each request that could not be decided. */
export function useBulkDecision(): UseMutationResult<string[], unknown, BulkDecisionInput> {
  const { haptics } = useServices();
  const refetchAfterDecision = useRefetchAfterDecision();

  return useMutation({
    mutationFn: async ({ items, ...body }: BulkDecisionInput) => {
      const { data } = await decideApprovals({ body: { ids: items.map(({ id }) => id), ...body } });
      return items.flatMap((item, index) => {
        const problem = data.items[index]?.problem;
        return problem ? [`${getSubjectName(item)}: ${problem.userMessage}`] : [];
      });
    },
    onSuccess: (failures, { items, decision }) => {
      const decidedCount = items.length - failures.length;
      haptics.playFeedback(failures.length > 0 ? 'warning' : 'success');
      if (decidedCount > 0) showToast(`${formatCount(decidedCount, 'request')} ${decision}`);
    },
    onError: () => haptics.playFeedback('error'),
    onSettled: (_, __, { kind }) => refetchAfterDecision(kind),
  });
}
