import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { logVehicle, type VehicleLog, type VehicleLogCreate } from '../../../api/generated';
import { getVehicleLogQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../../context/ServicesContext';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';

type LogInput = Omit<VehicleLogCreate, 'id'>;

/**
 * Creates one log. Calling it again with the same plate and direction is a retry. Any other call
 * gets a new ID, or the server would answer it with the previous vehicle's verdict.
 */
export function useLogVehicle(): UseMutationResult<VehicleLog, unknown, LogInput> {
  const { haptics, random } = useServices();
  const queryClient = useQueryClient();
  const invalidateTags = useInvalidateTags();
  const previousBodyRef = useRef<VehicleLogCreate>(null);

  async function sendLog(input: LogInput): Promise<VehicleLog> {
    const previous = previousBodyRef.current;
    const isRetry = previous?.plate === input.plate && previous.direction === input.direction;
    const body = { ...input, id: isRetry ? previous.id : random.createUuid() };
    previousBodyRef.current = body;
    return (await logVehicle({ body })).data;
  }

  return useMutation({
    mutationFn: sendLog,
    onSuccess: (log) => {
      queryClient.setQueryData(getVehicleLogQueryKey({ path: { id: log.id } }), log);
      invalidateTags('vehicles', 'dashboard', 'activity');
      if (log.status === 'pending') return;
      haptics.playFeedback('success');
      showToast(`${log.direction === 'in' ? 'Entry' : 'Exit'} logged for ${log.plate}`);
    },
  });
}
