import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getUserOptions } from '../../api/generated/@tanstack/react-query.gen';
import { FormLoader } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { IssueCardForm } from './components/IssueCardForm';

function PrefilledIssueCardForm({ userId }: { userId: string }): ReactElement {
  const query = useQuery(getUserOptions({ path: { id: userId } }));

  return (
    <FormLoader title="Issue a card" query={query}>
      {({ id, fullName }) => <IssueCardForm person={{ id, fullName }} />}
    </FormLoader>
  );
}

export function IssueCardScreen({ route }: ScreenProps<'IssueCard'>): ReactElement {
  const { userId, recipients } = route.params ?? {};
  if (userId) return <PrefilledIssueCardForm userId={userId} />;
  return <IssueCardForm recipients={recipients} />;
}
