import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { listRegisteredVehiclesInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  EmptyState,
  NoMatchesState,
  PagedList,
  Screen,
  SearchField,
  StatusPill,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../utils/format';
import { vehicleTypeAppearances } from '../../utils/vehicleTypes';
import { VehicleRow } from './components/VehicleRow';

export function VehicleRegisterScreen({
  navigation,
}: ScreenProps<'VehicleRegister'>): ReactElement {
  const [search, setSearch] = useState('');
  const query = usePagedQuery({
    ...listRegisteredVehiclesInfiniteOptions({ query: { search: search || undefined } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Screen
      title="Known vehicles"
      scrollable={false}
      headerBottom={<SearchField placeholder="Search by plate or name" onSearch={setSearch} />}
      footer={
        <Button
          icon="add"
          label="Add a vehicle"
          onPress={() => navigation.navigate('RegisteredVehicleForm')}
        />
      }
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(vehicle) => (
          <VehicleRow
            plate={vehicle.plate}
            type={vehicle.type}
            tone="info"
            subtitle={joinDetails(
              vehicleTypeAppearances[vehicle.type].label,
              vehicle.linkedUser?.fullName ?? vehicle.driver,
            )}
            trailing={
              vehicle.linkedUser?.active === false && (
                <StatusPill label="Owner left" tone="warning" />
              )
            }
            onPress={() => navigation.navigate('RegisteredVehicleForm', { vehicle })}
          />
        )}
        empty={
          search ? (
            <NoMatchesState search={search} />
          ) : (
            <EmptyState
              icon="car-outline"
              message="Add staff cars and regular deliveries, and they can enter without waiting for approval."
            />
          )
        }
      />
    </Screen>
  );
}
