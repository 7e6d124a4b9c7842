import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { CardStatus } from '../../api/generated';
import { getCardCountsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { Button, Screen, SearchField, SegmentedControl } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { CardList } from './components/CardList';
import { MissingCardList } from './components/MissingCardList';

export function CardsScreen({ navigation }: ScreenProps<'Cards'>): ReactElement {
  const [view, setView] = useState<CardStatus | 'missing'>('active');
  const [search, setSearch] = useState('');
  const counts = useQuery(getCardCountsOptions()).data;

  return (
    <Screen
      title="Cards"
      scrollable={false}
      headerRight={
        <Button compact icon="add" label="Issue" onPress={() => navigation.navigate('IssueCard')} />
      }
      headerBottom={
        <>
          <SearchField placeholder="Search by name or card number" onSearch={setSearch} />
          <SegmentedControl
            label="Card status"
            options={[
              { value: 'active', label: 'Active', count: counts?.activeCount },
              { value: 'missing', label: 'No card', count: counts?.missingCount },
              { value: 'revoked', label: 'Revoked' },
              { value: 'expired', label: 'Expired' },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      {view === 'missing' ? (
        <MissingCardList search={search} missingCount={counts?.missingCount ?? 0} />
      ) : (
        <CardList key={view} status={view} search={search} />
      )}
    </Screen>
  );
}
