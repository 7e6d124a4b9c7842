import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Visitor } from '../../api/generated';
import { getVisitorOptions } from '../../api/generated/@tanstack/react-query.gen';
import { CardSkeleton, NotLiveBanner, QueryView, Screen, StatusPill } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useDecisionFeedback } from '../../hooks/useDecisionFeedback';
import { CancelVisitButton } from './components/CancelVisitButton';
import { DecisionActions } from './components/DecisionActions';
import { PassActions } from './components/PassActions';
import { PassCard } from './components/PassCard';
import { VisitBanner } from './components/VisitBanner';
import { VisitFacts } from './components/VisitFacts';
import { getStatusAppearance } from './visitorText';

export function VisitorScreen({ route }: ScreenProps<'Visitor'>): ReactElement {
  const query = useQuery(getVisitorOptions({ path: { id: route.params.visitorId } }));
  const status = query.data?.status;
  useDecisionFeedback(status, `Visit ${status}`);

  return (
    <Screen
      title={query.data?.passUrl ? 'Visitor pass' : 'Visit'}
      headerRight={query.data && <StatusPill {...getStatusAppearance(query.data)} />}
      footer={query.data && renderActions(query.data)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardSkeleton height={160} cardCount={2} />}>
        {(visitor) => (
          <>
            {visitor.status === 'pending' && <NotLiveBanner />}
            <VisitBanner visitor={visitor} />
            <PassCard visitor={visitor} />
            <VisitFacts visitor={visitor} />
            {visitor.canCancel && <CancelVisitButton visitor={visitor} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function renderActions(visitor: Visitor): ReactElement | null {
  if (visitor.canDecide) return <DecisionActions visitor={visitor} />;
  return visitor.passUrl || visitor.canCheckOut ? <PassActions visitor={visitor} /> : null;
}
