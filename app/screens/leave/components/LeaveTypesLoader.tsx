import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listLeaveTypesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { FormLoader, Screen, type Option } from '../../../components';
import { NoLeaveTypesState } from './NoLeaveTypesState';

interface LeaveTypesLoaderProps {
  title: string;
  children: (typeOptions: Option[]) => ReactElement;
}

/** Delays a form until the leave types have loaded, and replaces it when there is none. */
export function LeaveTypesLoader({ title, children }: LeaveTypesLoaderProps): ReactElement {
  const query = useQuery({
    ...listLeaveTypesOptions(),
    select: ({ items }) => items.map(({ id, name }) => ({ value: id, label: name })),
  });
  if (query.data?.length === 0) {
    return (
      <Screen title={title}>
        <NoLeaveTypesState />
      </Screen>
    );
  }
  return (
    <FormLoader title={title} query={query}>
      {children}
    </FormLoader>
  );
}
