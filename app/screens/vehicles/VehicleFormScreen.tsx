import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Direction, PlateLookup, VehicleLog } from '../../api/generated';
import {
  Banner,
  Card,
  CardSkeleton,
  FieldRow,
  FormScreen,
  ListCard,
  NoGatesState,
  QueryView,
  Screen,
  SegmentedField,
  SelectField,
  TextField,
} from '../../components';
import { useAppNavigation } from '../../hooks/navigation';
import { useGuardGate } from '../../hooks/useGuardGate';
import { useScreenForm } from '../../hooks/useScreenForm';
import { joinDetails } from '../../utils/format';
import { LinkField } from './components/LinkField';
import { PlateField } from './components/PlateField';
import { VehicleLogRow } from './components/VehicleRow';
import { useLogVehicle } from './hooks/useLogVehicle';
import { getPrefilledValues, usePlateLookup } from './hooks/usePlateLookup';
import { logSchema, vehicleTypeOptions, type LogValues } from './vehicleSchemas';

const TITLE = 'Log a vehicle';

const directionOptions = [
  { value: 'in', label: 'Entering', icon: 'log-in-outline' },
  { value: 'out', label: 'Leaving', icon: 'log-out-outline' },
] as const;

export function VehicleFormScreen(): ReactElement {
  const { sitesQuery: query, gates } = useGuardGate();
  if (gates.length > 0) return <VehicleForm />;

  return (
    <Screen title={TITLE} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {() => <NoGatesState />}
      </QueryView>
    </Screen>
  );
}

function VehicleForm(): ReactElement {
  const navigation = useAppNavigation();
  const { gates, gate: currentGate, chooseGate } = useGuardGate();
  const { mutateAsync: createLog } = useLogVehicle();
  const form = useScreenForm<LogValues>({
    resolver: zodResolver(logSchema),
    defaultValues: {
      ...getPrefilledValues({}, 'in'),
      direction: 'in',
      plate: '',
      gateId: currentGate?.id ?? '',
    },
  });
  const { control } = form;
  const [direction, gateId] = useWatch({ control, name: ['direction', 'gateId'] });
  const lookup = usePlateLookup(form);

  const hasSeveralSites = new Set(gates.map((gate) => gate.siteId)).size > 1;
  const gateOptions = gates.map(({ id, name, siteName }) => ({
    value: id,
    label: joinDetails(name, hasSeveralSites && siteName),
  }));

  function submitLog({ link, ...values }: LogValues): Promise<VehicleLog> {
    return createLog({
      ...values,
      linkedUserId: link?.kind === 'employee' ? link.id : undefined,
      linkedVisitorId: link?.kind === 'visitor' ? link.id : undefined,
    });
  }

  function leaveForm(log: VehicleLog): void {
    chooseGate(log.gateId);
    if (log.approval) navigation.replace('VehicleLog', { logId: log.id });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={getSubmitLabel(direction, lookup)}
      onSubmit={submitLog}
      onSuccess={leaveForm}
    >
      <Card>
        <SegmentedField
          hidesLabel
          control={control}
          name="direction"
          label="Direction"
          options={directionOptions}
        />
        <PlateField autoFocus control={control} name="plate" />
        {direction === 'in' && <PlateStatusBanner lookup={lookup} />}
        <FieldRow>
          <SelectField
            fill
            control={control}
            name="type"
            label="Type"
            options={vehicleTypeOptions}
          />
          <SelectField fill control={control} name="gateId" label="Gate" options={gateOptions} />
        </FieldRow>
        <TextField
          control={control}
          name="driver"
          label="Driver"
          autoCapitalize="words"
          autoComplete="off"
        />
        <LinkField control={control} siteId={gates.find(({ id }) => id === gateId)?.siteId} />
      </Card>
      {lookup?.latestLog && (
        <ListCard>
          <VehicleLogRow log={lookup.latestLog} />
        </ListCard>
      )}
    </FormScreen>
  );
}

/** Always rendered, so that the layout does not shift while the guard types. */
function PlateStatusBanner({ lookup }: { lookup: PlateLookup | undefined }): ReactElement {
  if (!lookup) return <Banner tone="neutral" message="A known plate fills in the rest." />;
  if (!needsApproval(lookup)) {
    return <Banner tone="success" message="Known vehicle. No approval needed." />;
  }
  const cause = lookup.registeredVehicle ? 'Its owner has left' : 'Unknown vehicle';
  return <Banner tone="warning" message={`${cause}. Entry needs approval.`} />;
}

function needsApproval({ registeredVehicle }: PlateLookup): boolean {
  return !registeredVehicle || registeredVehicle.linkedUser?.active === false;
}

function getSubmitLabel(direction: Direction, lookup: PlateLookup | undefined): string {
  if (direction === 'out') return 'Log exit';
  return lookup && needsApproval(lookup) ? 'Ask for approval' : 'Log entry';
}
