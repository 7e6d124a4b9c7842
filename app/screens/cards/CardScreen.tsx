import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { CardScan } from '../../api/generated';
import {
  getCardOptions,
  listCardScansInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {
  EmptyState,
  ListSkeleton,
  PagedList,
  QueryFallback,
  Screen,
  SectionHeader,
  SkeletonBlock,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { radii } from '../../theme';
import { CardActions } from './components/CardActions';
import { CARD_FACE_HEIGHT, CardFace } from './components/CardFace';
import { CardFacts } from './components/CardFacts';
import { CardScanRow } from './components/CardScanRow';

const skeleton = (
  <>
    <SkeletonBlock height={CARD_FACE_HEIGHT} radius={radii.card} />
    <ListSkeleton />
  </>
);

export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
  const path = { id: route.params.cardId };
  const cardQuery = useQuery(getCardOptions({ path }));
  const scansQuery = usePagedQuery({
    ...listCardScansInfiniteOptions({ path }),
    staleTime: 0,
  });
  const card = cardQuery.data;

  if (!card) {
    const refetch = (): Promise<unknown> =>
      Promise.all([cardQuery.refetch(), scansQuery.refetch()]);
    return (
      <Screen title="Card">
        <QueryFallback query={{ ...cardQuery, refetch }} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <Screen title="Card" scrollable={false} footer={card.userActive && <CardActions card={card} />}>
      <PagedList
        query={scansQuery}
        onRefresh={cardQuery.refetch}
        getKey={(scan: CardScan) => scan.id}
        renderItem={(scan) => <CardScanRow scan={scan} />}
        header={
          <>
            <CardFace card={card} holderName={card.userName} />
            <CardFacts card={card} />
            <SectionHeader title="History" />
          </>
        }
        skeleton={<ListSkeleton rowCount={3} />}
        empty={
          <EmptyState
            icon="scan-outline"
            message="Each time a guard scans this card, it will appear here."
          />
        }
      />
    </Screen>
  );
}
