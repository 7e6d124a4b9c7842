import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { createVisitorEvent, type Direction, type Visitor } from '../../../api/generated';
import { getVisitorQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../../context/ServicesContext';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';

/** Sends a change to a visit, shows its result at once, and refreshes every list and count. */
export function useVisitorMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Visitor }>,
  getToastMessage: (visitor: Visitor) => string,
): UseMutationResult<Visitor, unknown, Variables> {
  const queryClient = useQueryClient();
  const invalidateTags = useInvalidateTags();
  return useMutation({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    onSuccess: (visitor) => {
      queryClient.setQueryData(getVisitorQueryKey({ path: { id: visitor.id } }), visitor);
      showToast(getToastMessage(visitor));
    },
    // A refusal usually means that someone else has changed the visit.
    onSettled: () => invalidateTags('visitors', 'approvals', 'dashboard', 'activity'),
  });
}

/** Checks a visitor in or out. The same direction twice changes nothing, so a retry is safe. */
export function usePresenceMutation(
  direction: Direction,
): UseMutationResult<Visitor, unknown, Visitor> {
  const { random } = useServices();
  return useVisitorMutation(
    ({ id }: Visitor) =>
      createVisitorEvent({ path: { id }, body: { id: random.createUuid(), direction } }),
    ({ name }) => `${name} checked ${direction}`,
  );
}
