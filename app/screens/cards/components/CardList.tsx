import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Card, CardStatus } from '../../../api/generated';
import { listCardsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { Avatar, EmptyState, ListRow, NoMatchesState, PagedList } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { maskCardNumber } from '../../../utils/cardCode';
import { joinDetails } from '../../../utils/format';
import { describeValidity } from '../cardLabels';

const emptyMessages: Record<CardStatus, string> = {
  active: 'Issue cards so that guards can verify people at the gate.',
  revoked: 'Cards that you revoke or replace will appear here.',
  expired: 'Cards that pass their expiry date will appear here.',
};

interface CardListProps {
  status: CardStatus;
  search: string;
}

export function CardList({ status, search }: CardListProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const query = usePagedQuery({
    ...listCardsInfiniteOptions({ query: { status, search } }),
    placeholderData: keepPreviousData,
  });
  const issueAction = {
    label: 'Issue cards',
    onPress: () => navigation.navigate('IssueCard', { recipients: 'everyone' }),
  };

  return (
    <PagedList
      query={query}
      getKey={(card: Card) => card.id}
      renderItem={(card) => (
        <ListRow
          leading={<Avatar name={card.userName} />}
          title={card.userName}
          subtitle={joinDetails(maskCardNumber(card.cardNumber), describeValidity(card, formatter))}
          onPress={() => navigation.navigate('Card', { cardId: card.id })}
        />
      )}
      empty={
        search ? (
          <NoMatchesState search={search} />
        ) : (
          <EmptyState
            icon="card-outline"
            message={emptyMessages[status]}
            action={status === 'active' ? issueAction : undefined}
          />
        )
      }
    />
  );
}
