import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { UserWithoutCard } from '../../../api/generated';
import { listUsersWithoutCardInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  Banner,
  EmptyState,
  ListRow,
  NoMatchesState,
  PagedList,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { formatCount } from '../../../utils/format';

interface MissingCardListProps {
  search: string;
  missingCount: number;
}

/** The active people who have no active card. */
export function MissingCardList({ search, missingCount }: MissingCardListProps): ReactElement {
  const navigation = useAppNavigation();
  const query = usePagedQuery({
    ...listUsersWithoutCardInfiniteOptions({ query: { search } }),
    placeholderData: keepPreviousData,
  });

  return (
    <PagedList
      query={query}
      getKey={(user: UserWithoutCard) => user.id}
      header={
        missingCount > 1 && (
          <Banner
            tone="info"
            icon="card-outline"
            message={`${formatCount(missingCount, 'person', 'people')} have no card.`}
            action={{
              label: 'Issue to all',
              onPress: () => navigation.navigate('IssueCard', { recipients: 'everyone' }),
            }}
          />
        )
      }
      renderItem={(user) => (
        <ListRow
          aria-label={`Issue a card to ${user.fullName}`}
          leading={<Avatar name={user.fullName} />}
          title={user.fullName}
          subtitle={user.email}
          onPress={() => navigation.navigate('IssueCard', { userId: user.id })}
        />
      )}
      empty={
        search ? (
          <NoMatchesState search={search} />
        ) : (
          <EmptyState
            icon="checkmark"
            tone="success"
            title="Everyone has a card"
            message="People you invite will appear here until they get theirs."
          />
        )
      }
    />
  );
}
