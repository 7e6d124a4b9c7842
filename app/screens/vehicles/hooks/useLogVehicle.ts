import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { logVehicle, type VehicleLog, type VehicleLogCreate } from '../../../api/generated';
import { getVehicleLogQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../../context/ServicesContext';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { useRequestId } from '../../../hooks/useRequestId';
import { showToast } from '../../../store/toastStore';

type LogInput = Omit<VehicleLogCreate, 'id'>;

/** Creates one log. Calling it again after a failure is a retry of that log. */
export function useLogVehicle(): UseMutationResult<VehicleLog, unknown, LogInput> {
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const invalidateTags = useInvalidateTags();
  const { requestId } = useRequestId();

  return useMutation({
    mutationFn: async (input: LogInput) =>
      (await logVehicle({ body: { ...input, id: requestId } })).data,
    onSuccess: (log) => {
      queryClient.setQueryData(getVehicleLogQueryKey({ path: { id: log.id } }), log);
      invalidateTags('vehicles', 'dashboard', 'activity');
      if (log.status === 'pending') return;
      haptics.playFeedback('success');
      showToast(`${log.direction === 'in' ? 'Entry' : 'Exit'} logged for ${log.plate}`);
    },
  });
}
