import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { archiveSite, type Gate, type Site } from '../../api/generated';
import { getSiteOptions, listGatesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  CardSkeleton,
  Column,
  ConfirmButton,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  ListSkeleton,
  MapCard,
  QueryFallback,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  TextLink,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../hooks/navigation';
import { showToast } from '../../store/toastStore';
import { joinDetails } from '../../utils/format';
import { formatDistance } from '../../utils/geo';
import { formatCoordinates } from './siteForm';
import { useSiteInvalidation } from './useSiteInvalidation';

export function SiteScreen({ route, navigation }: ScreenProps<'Site'>): ReactElement {
  const { siteId } = route.params;
  const invalidateSites = useSiteInvalidation();
  const siteQuery = useQuery(getSiteOptions({ path: { id: siteId } }));
  const gatesQuery = useQuery(listGatesOptions({ query: { siteId } }));

  async function confirmArchive(site: Site): Promise<void> {
    await archiveSite({ path: { id: siteId } });
    navigation.goBack();
    invalidateSites();
    showToast(`${site.name} archived`);
  }

  return (
    <Screen
      title={siteQuery.data?.name ?? 'Site'}
      onRefresh={() => Promise.all([siteQuery.refetch(), gatesQuery.refetch()])}
      headerRight={
        siteQuery.data && (
          <TextLink label="Edit" onPress={() => navigation.navigate('SiteForm', { siteId })} />
        )
      }
      footer={
        siteQuery.data && (
          <Button
            icon="add"
            label="Add a gate"
            onPress={() => navigation.navigate('GateForm', { siteId })}
          />
        )
      }
    >
      <QueryView query={siteQuery} skeleton={<CardSkeleton height={220} />}>
        {(site) => (
          <>
            <MapCard sites={[site]} label={`Map of ${site.name}`}>
              <Column gap="xxs">
                <Text variant="bodyStrong">Site area: {formatDistance(site.radiusM)} radius</Text>
                <Text selectable variant="caption" color="textSecondary">
                  {formatCoordinates(site)}
                </Text>
              </Column>
            </MapCard>
            <SectionHeader title="Gates" />
            {gatesQuery.data ? (
              <GateList gates={gatesQuery.data.items} />
            ) : (
              <QueryFallback query={gatesQuery} skeleton={<ListSkeleton rowCount={2} />} />
            )}
            <ConfirmButton
              destructive
              label="Archive site"
              variant="dangerSecondary"
              title={`Archive ${site.name}?`}
              description="Its gates stop accepting punches and scans. Its history is kept. This can’t be undone."
              confirmLabel="Archive"
              onConfirm={() => confirmArchive(site)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function GateList({ gates }: { gates: Gate[] }): ReactElement {
  const navigation = useAppNavigation();
  if (gates.length === 0) {
    return (
      <EmptyState
        icon="enter-outline"
        message="People punch at a gate. Add one to get its QR poster."
      />
    );
  }
  return (
    <ListCard>
      {gates.map((gate) => (
        <ListRow
          key={gate.id}
          leading={<IconCircle icon="enter-outline" tone="success" />}
          title={gate.name}
          subtitle={joinDetails(
            'QR poster',
            gate.nfcTagId && 'NFC tag',
            gate.beaconUuid && 'Beacon',
          )}
          onPress={() => navigation.navigate('Gate', { gateId: gate.id })}
        />
      ))}
    </ListCard>
  );
}
