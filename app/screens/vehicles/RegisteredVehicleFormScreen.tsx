import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import type { z } from 'zod';

import {
  createRegisteredVehicle,
  deleteRegisteredVehicle,
  updateRegisteredVehicle,
} from '../../api/generated';
import {
  Banner,
  Card,
  ConfirmButton,
  FormScreen,
  PersonField,
  SelectField,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useInvalidateTags } from '../../hooks/useInvalidateTags';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { PlateField } from './components/PlateField';
import { registerSchema, vehicleTypeOptions } from './vehicleSchemas';

export function RegisteredVehicleFormScreen({
  route,
  navigation,
}: ScreenProps<'RegisteredVehicleForm'>): ReactElement {
  const vehicle = route.params?.vehicle;
  const requestId = useRequestId();
  const invalidateTags = useInvalidateTags();
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useScreenForm({
    resolver: zodResolver(registerSchema),
    defaultValues: {
      plate: vehicle?.plate ?? '',
      type: vehicle?.type ?? 'car',
      driver: vehicle?.driver ?? '',
      linkedUser: vehicle?.linkedUser ?? null,
    },
  });
  const { control } = form;

  // Leaving after the render that follows the reset avoids the question about unsaved input.
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  async function saveVehicle({
    linkedUser,
    ...details
  }: z.infer<typeof registerSchema>): Promise<void> {
    const body = { ...details, linkedUserId: linkedUser?.id };
    if (vehicle) await updateRegisteredVehicle({ path: { id: vehicle.id }, body });
    else await createRegisteredVehicle({ body: { ...body, id: requestId } });
    invalidateTags('vehicles');
    showToast(`${details.plate} saved`);
  }

  async function removeVehicle(id: string): Promise<void> {
    await deleteRegisteredVehicle({ path: { id } });
    invalidateTags('vehicles');
    showToast('Vehicle removed');
    form.reset();
    setIsRemoved(true);
  }

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'Add a vehicle'}
      form={form}
      submitLabel="Save vehicle"
      onSubmit={saveVehicle}
    >
      {vehicle?.linkedUser?.active === false && (
        <Banner
          tone="warning"
          title={`${vehicle.linkedUser.fullName} has left`}
          message="Each entry needs approval. Remove the vehicle, or change its employee to let it in again."
        />
      )}
      <Card>
        <PlateField autoFocus={!vehicle} control={control} name="plate" />
        <SelectField control={control} name="type" label="Type" options={vehicleTypeOptions} />
        <TextField
          control={control}
          name="driver"
          label="Usual driver (optional)"
          autoCapitalize="words"
          autoComplete="off"
        />
        <PersonField
          control={control}
          name="linkedUser"
          label="Employee (optional)"
          noneLabel="No one in particular"
          hint="The guard’s form fills in these details from the plate."
        />
      </Card>
      {vehicle && (
        <ConfirmButton
          destructive
          variant="dangerSecondary"
          icon="trash-outline"
          label="Remove vehicle"
          title={`Remove ${vehicle.plate}?`}
          description="Its next entry will need approval. Its history stays."
          confirmLabel="Remove"
          cancelLabel="Keep vehicle"
          onConfirm={() => removeVehicle(vehicle.id)}
        />
      )}
    </FormScreen>
  );
}
