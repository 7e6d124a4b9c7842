import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { Site } from '../../api/generated';
import { listSitesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  NoMatchesState,
  QueryView,
  Screen,
  SearchField,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { formatCount, joinDetails } from '../../utils/format';
import { formatDistance } from '../../utils/geo';

const MIN_SEARCHABLE_SITE_COUNT = 10;

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactElement {
  const query = useQuery(listSitesOptions());
  const [search, setSearch] = useState('');
  const isSearchable =
    search !== '' || (query.data?.items.length ?? 0) >= MIN_SEARCHABLE_SITE_COUNT;
  const openSiteForm = (): void => navigation.navigate('SiteForm');

  function renderSites(sites: Site[]): ReactElement {
    if (sites.length === 0) {
      return (
        <EmptyState
          icon="business-outline"
          message="A site is a place where people work. Add one, then give it a gate."
          action={{ label: 'Add a site', onPress: openSiteForm }}
        />
      );
    }
    const matches = sites.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));
    if (matches.length === 0) return <NoMatchesState search={search} />;
    return (
      <ListCard>
        {matches.map((site) => (
          <ListRow
            key={site.id}
            leading={<IconCircle icon="business-outline" tone="info" />}
            title={site.name}
            subtitle={joinDetails(
              formatCount(site.gates.length, 'gate'),
              `${formatDistance(site.radiusM)} radius`,
            )}
            onPress={() => navigation.navigate('Site', { siteId: site.id })}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen
      title="Sites and gates"
      onRefresh={query.refetch}
      headerRight={<Button compact icon="add" label="Add" onPress={openSiteForm} />}
      headerBottom={
        isSearchable && <SearchField placeholder="Search by name" onSearch={setSearch} />
      }
    >
      <QueryView query={query}>{({ items }) => renderSites(items)}</QueryView>
    </Screen>
  );
}
