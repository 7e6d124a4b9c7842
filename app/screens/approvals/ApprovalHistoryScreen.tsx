import type { ReactElement } from 'react';

import type { ApprovalItem } from '../../api/generated';
import { listApprovalsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  ApprovalProgressNote,
  approvalStatusAppearances,
  Card,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SegmentedControl,
  StatusPill,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { approvalKinds, requestDescriptions } from './approvalKinds';
import { ApprovalDetails } from './components/ApprovalDetails';
import { ApprovalHeading } from './components/ApprovalHeading';
import { ApprovalSkeleton } from './components/ApprovalSkeleton';

export function ApprovalHistoryScreen({
  route,
  navigation,
}: ScreenProps<'ApprovalHistory'>): ReactElement {
  const { kind } = route.params;
  const { formatRelativeDate, getDate } = useFormatter();
  const query = usePagedQuery(listApprovalsInfiniteOptions({ query: { kind, view: 'decided' } }));

  return (
    <Screen
      title="Your decisions"
      scrollable={false}
      headerBottom={
        <SegmentedControl
          label="Kind of request"
          options={approvalKinds}
          value={kind}
          onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
        />
      }
    >
      <PagedList
        key={kind}
        layout="cards"
        query={query}
        getKey={({ id }) => id}
        getSectionTitle={({ approval, createdAt }) =>
          formatRelativeDate(getDate(approval.decidedAt ?? createdAt))
        }
        skeleton={<ApprovalSkeleton />}
        renderItem={(item) => <DecidedCard item={item} />}
        empty={
          <EmptyState
            icon="archive-outline"
            message={`${requestDescriptions[kind]} that you approve or reject will appear here.`}
          />
        }
      />
    </Screen>
  );
}

function DecidedCard({ item }: { item: ApprovalItem }): ReactElement {
  return (
    <Card>
      <Row>
        <ApprovalHeading item={item} />
        <StatusPill {...approvalStatusAppearances[item.status]} />
      </Row>
      <ApprovalDetails item={item} />
      {item.approval.comment ? <ApprovalProgressNote approval={item.approval} /> : null}
    </Card>
  );
}
