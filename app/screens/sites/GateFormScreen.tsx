import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { createGate, updateGate, type Gate, type Site } from '../../api/generated';
import { getGateOptions, listSitesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Card,
  ChoiceField,
  FieldRow,
  FormLoader,
  FormScreen,
  NumberField,
  SwitchField,
  TextField,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../hooks/navigation';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { ReadTagButton } from './components/ReadTagButton';
import { formatTagId, gateFormSchema, getGateFormDefaults } from './gateForm';
import { useSiteInvalidation } from './useSiteInvalidation';

export function GateFormScreen({ route }: ScreenProps<'GateForm'>): ReactElement {
  const { gateId, siteId } = route.params ?? {};
  return gateId ? <StoredGateForm gateId={gateId} /> : <NewGateForm siteId={siteId} />;
}

function StoredGateForm({ gateId }: { gateId: string }): ReactElement {
  const query = useQuery(getGateOptions({ path: { id: gateId } }));
  return (
    <FormLoader title="Edit gate" query={query}>
      {(gate) => <GateForm gate={gate} />}
    </FormLoader>
  );
}

function NewGateForm({ siteId }: { siteId?: string }): ReactElement {
  const query = useQuery(listSitesOptions());
  return (
    <FormLoader title="Add a gate" query={query}>
      {({ items }) => <GateForm gate={{ siteId: siteId ?? items[0]?.id }} sites={items} />}
    </FormLoader>
  );
}

interface GateFormProps {
  /** Has no `id` for a new gate. */
  gate: Partial<Gate>;
  /** The sites to choose from. A stored gate cannot move. */
  sites?: Site[];
}

function GateForm({ gate, sites }: GateFormProps): ReactElement {
  const navigation = useAppNavigation();
  const requestId = useRequestId();
  const invalidateSites = useSiteInvalidation();
  const form = useScreenForm<
    z.input<typeof gateFormSchema>,
    unknown,
    z.output<typeof gateFormSchema>
  >({
    resolver: zodResolver(gateFormSchema),
    defaultValues: getGateFormDefaults(gate),
  });
  const { control } = form;
  const showsBeaconFields = useWatch({ control, name: 'hasBeacon' });

  async function saveGate({
    siteId,
    hasBeacon,
    ...values
  }: z.output<typeof gateFormSchema>): Promise<void> {
    if (gate.id) {
      const removedBeacon = { beaconUuid: null, beaconMajor: null, beaconMinor: null };
      const body = {
        ...values,
        nfcTagId: values.nfcTagId ?? null,
        ...(!hasBeacon && removedBeacon),
      };
      await updateGate({ path: { id: gate.id }, body });
    } else {
      await createGate({ body: { ...values, siteId, id: requestId } });
    }
    invalidateSites();
    showToast(gate.id ? 'Changes saved' : `${values.name} added`);
  }

  return (
    <FormScreen
      title={gate.id ? 'Edit gate' : 'Add a gate'}
      form={form}
      submitLabel={gate.id ? 'Save changes' : 'Add gate'}
      onSubmit={saveGate}
      onSuccess={gate.id ? undefined : () => navigation.replace('Gate', { gateId: requestId })}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Gate name"
          placeholder="Main gate"
          hint="Every gate gets a QR poster to print."
        />
        {sites && (
          <ChoiceField
            control={control}
            name="siteId"
            label="Site"
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Card>
      <Card>
        <TextField
          control={control}
          name="nfcTagId"
          label="NFC tag (optional)"
          placeholder="04:A2:24:5B:6C:80:01"
          hint="People tap the tag with their phone to punch."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ReadTagButton
          onRead={(tagId) =>
            form.setValue('nfcTagId', formatTagId(tagId), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="hasBeacon"
          label="Bluetooth beacon"
          hint="People punch when they are near it"
        />
        {showsBeaconFields && (
          <>
            <TextField
              control={control}
              name="beaconUuid"
              label="Beacon UUID"
              hint="Copy these from the beacon’s own set-up app."
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FieldRow>
              <NumberField fill control={control} name="beaconMajor" label="Major" />
              <NumberField fill control={control} name="beaconMinor" label="Minor" />
            </FieldRow>
          </>
        )}
      </Card>
    </FormScreen>
  );
}
