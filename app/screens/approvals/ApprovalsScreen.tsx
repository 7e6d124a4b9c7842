import { useEffect, useState, type ReactElement } from 'react';

import type { ApprovalItem } from '../../api/generated';
import { listApprovalsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Banner,
  EmptyState,
  NotLiveBanner,
  PagedList,
  RejectSheet,
  Row,
  Screen,
  SegmentedControl,
  TextLink,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getLoadedItems, usePagedQuery } from '../../hooks/usePagedQuery';
import { approvalKinds, requestDescriptions } from './approvalKinds';
import { getSubjectName } from './components/ApprovalHeading';
import { ApprovalSkeleton } from './components/ApprovalSkeleton';
import { PendingCard } from './components/PendingCard';
import { SelectableCard } from './components/SelectableCard';
import { SelectionBar } from './components/SelectionBar';
import { useApprovalCounts } from './hooks/useApprovalCounts';
import { useDecision } from './hooks/useDecisions';
import { useSelection } from './hooks/useSelection';

export function ApprovalsScreen({ route, navigation }: ScreenProps<'Approvals'>): ReactElement {
  const countsQuery = useApprovalCounts();
  const segments = approvalKinds.map((option) => ({
    ...option,
    count: countsQuery.data?.[option.value],
  }));
  const chosenKind = route.params?.kind;
  const firstWaitingKind = segments.find(({ count }) => count)?.value;
  const kind = chosenKind ?? firstWaitingKind ?? 'attendance';

  // Storing the kind in the route keeps the list on it after its last request is decided.
  useEffect(() => {
    if (!chosenKind && firstWaitingKind) navigation.setParams({ kind: firstWaitingKind });
  }, [chosenKind, firstWaitingKind, navigation]);

  const query = usePagedQuery(listApprovalsInfiniteOptions({ query: { kind } }));
  const items = getLoadedItems(query.data);
  const selection = useSelection(items);
  const isOnline = useIsOnline();
  const rejection = useDecision();
  const [itemToReject, setItemToReject] = useState<ApprovalItem | null>(null);
  const [failures, setFailures] = useState<string[]>([]);

  return (
    <Screen
      large
      title="Approvals"
      scrollable={false}
      headerRight={
        selection.isActive ? (
          <TextLink label="Cancel" onPress={selection.endSelection} />
        ) : (
          <Row gap="xl">
            {items.length > 1 && <TextLink label="Select" onPress={selection.startSelection} />}
            <TextLink
              label="History"
              onPress={() => navigation.navigate('ApprovalHistory', { kind })}
            />
          </Row>
        )
      }
      headerBottom={
        <SegmentedControl
          label="Kind of request"
          options={segments}
          value={kind}
          onChange={(nextKind) => {
            selection.endSelection();
            setFailures([]);
            navigation.setParams({ kind: nextKind });
          }}
        />
      }
      footer={
        selection.isActive && (
          <SelectionBar
            kind={kind}
            selectedItems={selection.selectedItems}
            onSelectAll={selection.selectAll}
            onDecided={(nextFailures) => {
              setFailures(nextFailures);
              selection.endSelection();
            }}
          />
        )
      }
    >
      <PagedList
        key={kind}
        layout="cards"
        query={query}
        getKey={({ id }) => id}
        onRefresh={countsQuery.refetch}
        skeleton={<ApprovalSkeleton />}
        header={
          <>
            {!isOnline && <Banner message="Approvals need a connection." />}
            <NotLiveBanner />
            {failures.length > 0 && (
              <Banner
                tone="danger"
                title={`${failures.length} couldn’t be decided`}
                message={failures.join('\n')}
                action={{ label: 'Dismiss', onPress: () => setFailures([]) }}
              />
            )}
          </>
        }
        renderItem={(item) =>
          selection.isActive ? (
            <SelectableCard
              item={item}
              isSelected={selection.selectedItems.includes(item)}
              onToggle={() => selection.toggleSelection(item)}
            />
          ) : (
            <PendingCard item={item} onReject={() => setItemToReject(item)} />
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            message={`${requestDescriptions[kind]} that need your decision will appear here.`}
          />
        }
      />
      {itemToReject && (
        <RejectSheet
          visible
          title={`Reject the request for ${getSubjectName(itemToReject)}?`}
          onReject={(comment) =>
            rejection.mutateAsync({ item: itemToReject, decision: 'rejected', comment })
          }
          onClose={() => setItemToReject(null)}
        />
      )}
    </Screen>
  );
}
