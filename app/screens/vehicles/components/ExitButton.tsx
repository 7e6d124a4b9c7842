import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errors';
import type { VehicleLog } from '../../../api/generated';
import { Button } from '../../../components';
import { useGuardGate } from '../../../hooks/useGuardGate';
import { showToast } from '../../../store/toastStore';
import { useLogVehicle } from '../hooks/useLogVehicle';

interface ExitButtonProps {
  entry: VehicleLog;
  label: string;
  compact?: boolean;
}

/** Logs the exit at the guard's own gate if it is at that site, and else at the entry's gate. */
export function ExitButton({ entry, label, compact }: ExitButtonProps): ReactElement {
  const { gate } = useGuardGate();
  const { mutateAsync: createLog, isPending, isSuccess } = useLogVehicle();

  function logExit(): void {
    const { plate, type, driver } = entry;
    const gateId = gate?.siteId === entry.siteId ? gate.id : entry.gateId;
    createLog({ plate, type, driver, gateId, direction: 'out' }).catch((error) =>
      showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Button
      variant="secondary"
      compact={compact}
      label={label}
      aria-label={`${label} ${entry.plate}`}
      loading={isPending || isSuccess}
      onPress={logExit}
    />
  );
}
