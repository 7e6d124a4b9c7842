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

/** Logs the exit at the entry's site: at the guard's own gate, else the entry's, else any open one. */
export function ExitButton({ entry, label, compact }: ExitButtonProps): ReactElement {
  const { gate: ownGate, gates } = useGuardGate();
  const { mutateAsync: createLog, isPending, isSuccess } = useLogVehicle();

  function logExit(): void {
    const { plate, type, driver } = entry;
    const entryGate = gates.find(({ id }) => id === entry.gateId);
    const exitGate = [ownGate, entryGate, ...gates].find((gate) => gate?.siteId === entry.siteId);
    const gateId = exitGate?.id ?? entry.gateId;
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
