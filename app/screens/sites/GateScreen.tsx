import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { archiveGate, type Gate } from '../../api/generated';
import { getGateOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  CardSkeleton,
  ConfirmButton,
  KeyValueRow,
  ListCard,
  QueryView,
  Screen,
  SectionHeader,
  TextLink,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { showToast } from '../../store/toastStore';
import { getEddystoneInstance, getEddystoneNamespace } from '../../utils/eddystone';
import { PosterCard, PrintPosterButton } from './components/Poster';
import { formatTagId } from './gateForm';
import { useSiteInvalidation } from './useSiteInvalidation';

export function GateScreen({ route, navigation }: ScreenProps<'Gate'>): ReactElement {
  const { gateId } = route.params;
  const invalidateSites = useSiteInvalidation();
  const query = useQuery(getGateOptions({ path: { id: gateId } }));

  async function confirmArchive(gate: Gate): Promise<void> {
    await archiveGate({ path: { id: gateId } });
    navigation.goBack();
    invalidateSites();
    showToast(`${gate.name} archived`);
  }

  return (
    <Screen
      title={query.data?.name ?? 'Gate'}
      onRefresh={query.refetch}
      headerRight={
        query.data && (
          <TextLink label="Edit" onPress={() => navigation.navigate('GateForm', { gateId })} />
        )
      }
      footer={query.data && <PrintPosterButton gateId={gateId} />}
    >
      <QueryView query={query} skeleton={<CardSkeleton height={220} />}>
        {(gate) => (
          <>
            <PosterCard gate={gate} />
            <ListCard>
              <KeyValueRow label="Site" value={gate.siteName} />
              <KeyValueRow
                label="NFC tag"
                value={gate.nfcTagId ? formatTagId(gate.nfcTagId) : 'Not paired'}
              />
              {!gate.beaconUuid && <KeyValueRow label="Beacon" value="None" />}
            </ListCard>
            <BeaconDetails gate={gate} />
            <ConfirmButton
              destructive
              label="Archive gate"
              variant="dangerSecondary"
              title={`Archive ${gate.name}?`}
              description="Its poster, tag and beacon stop working. Its history is kept. This can’t be undone."
              confirmLabel="Archive"
              onConfirm={() => confirmArchive(gate)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function BeaconDetails({ gate }: { gate: Gate }): ReactElement | null {
  const { beaconUuid, beaconMajor = 0, beaconMinor = 0 } = gate;
  if (!beaconUuid) return null;
  return (
    <>
      <SectionHeader title="iBeacon, for Android" />
      <ListCard>
        <KeyValueRow label="UUID" value={beaconUuid} />
        <KeyValueRow label="Major" value={beaconMajor} />
        <KeyValueRow label="Minor" value={beaconMinor} />
      </ListCard>
      <SectionHeader title="Eddystone-UID, for all phones" />
      <ListCard>
        <KeyValueRow label="Namespace" value={getEddystoneNamespace(beaconUuid)} />
        <KeyValueRow label="Instance" value={getEddystoneInstance(beaconMajor, beaconMinor)} />
      </ListCard>
    </>
  );
}
