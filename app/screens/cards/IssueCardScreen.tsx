import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getUserOptions } from '../../api/generated/@tanstack/react-query.gen';
import { CardSkeleton, QueryFallback, Screen } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { IssueCardForm } from './components/IssueCardForm';

function PrefilledIssueCardForm({ userId }: { userId: string }): ReactElement {
  const query = useQuery(getUserOptions({ path: { id: userId } }));
  if (query.data) return <IssueCardForm person={{ id: userId, fullName: query.data.fullName }} />;
  return (
    <Screen title="Issue a card">
      <QueryFallback query={query} skeleton={<CardSkeleton />} />
    </Screen>
  );
}

export function IssueCardScreen({ route }: ScreenProps<'IssueCard'>): ReactElement {
  const { userId, recipients } = route.params ?? {};
  if (userId) return <PrefilledIssueCardForm userId={userId} />;
  return <IssueCardForm recipients={recipients} />;
}
