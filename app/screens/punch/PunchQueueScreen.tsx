import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  ListCard,
  Screen,
  SectionHeader,
  Text,
  useBottomInset,
} from '../../components';
import { useAccount } from '../../context/AccountContext';
import { usePunchQueue } from '../../hooks/usePunchQueue';
import { isWaiting, type QueuedPunch } from '../../offline/punchQueue';
import { spacing } from '../../theme';
import { QueuedPunchRow } from './components/QueuedPunchRow';
import { RejectedPunchCard } from './components/RejectedPunchCard';

export function PunchQueueScreen(): ReactElement {
  const { punchQueue } = useAccount();
  const { waitingPunches, rejectedPunches } = usePunchQueue();
  const bottomInset = useBottomInset();
  const sync = useMutation({ mutationFn: () => punchQueue.syncQueue() });

  const sections = [
    { title: 'Not accepted', hint: 'These don’t count toward your hours.', data: rejectedPunches },
    {
      title: 'Waiting to sync',
      hint: 'These are sent with their own times as soon as Lintel is open and has signal.',
      data: waitingPunches,
    },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      title="Saved punches"
      scrollable={false}
      footer={
        waitingPunches.length > 0 && (
          <>
            <ErrorBanner error={sync.error} />
            <Button
              label="Sync now"
              icon="cloud-upload-outline"
              loading={sync.isPending}
              onPress={sync.mutate}
            />
          </>
        )
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={({ input }) => input.id}
        renderItem={({ item }) => <QueuedPunchCard punch={item} />}
        renderSectionHeader={({ section }) => (
          <Column gap="none">
            <SectionHeader title={section.title} />
            <Text variant="caption" color="textSecondary">
              {section.hint}
            </Text>
          </Column>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{
          gap: spacing.sm,
          padding: spacing.lg,
          paddingBottom: spacing.lg + bottomInset,
        }}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is synced"
            message="Punches that you make without signal wait here until they can be sent."
          />
        }
      />
    </Screen>
  );
}

function QueuedPunchCard({ punch }: { punch: QueuedPunch }): ReactElement {
  if (!isWaiting(punch)) return <RejectedPunchCard punch={punch} />;
  return (
    <ListCard>
      <QueuedPunchRow punch={punch} />
    </ListCard>
  );
}
