import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listHolidaysOptions } from '../../api/generated/@tanstack/react-query.gen';
import { Button, Card, EmptyState, ListCard, QueryView, Screen } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { HolidayRow } from './components/HolidayRow';
import { YearHeading } from './components/YearHeading';
import { useLeaveYears } from './hooks/useLeaveYears';

export function HolidaysScreen({ route, navigation }: ScreenProps<'Holidays'>): ReactElement {
  const { isAdmin } = useCurrentUser();
  const { currentYear } = useLeaveYears();
  const year = route.params?.year ?? currentYear;
  const query = useQuery(listHolidaysOptions({ query: { year } }));

  return (
    <Screen
      title="Holidays"
      onRefresh={query.refetch}
      footer={
        isAdmin && (
          <Button
            icon="add"
            label="Add a holiday"
            onPress={() => navigation.navigate('HolidayForm')}
          />
        )
      }
    >
      <Card>
        <YearHeading
          title={String(year)}
          year={year}
          onChangeYear={(nextYear) => navigation.setParams({ year: nextYear })}
        />
      </Card>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              message="Holidays that an admin adds appear here. They use no leave, and nobody is absent on them."
            />
          ) : (
            <ListCard>
              {items.map((holiday) => (
                <HolidayRow key={holiday.id} holiday={holiday} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
