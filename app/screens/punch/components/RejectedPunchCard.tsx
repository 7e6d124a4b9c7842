import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Banner, Button, Card, ConfirmSheet } from '../../../components';
import { useAccount } from '../../../context/AccountContext';
import { useAppNavigation } from '../../../hooks/navigation';
import type { QueuedPunch } from '../../../offline/punchQueue';
import { spacing } from '../../../theme';
import { useCorrectionPrefill } from '../hooks/useCorrectionPrefill';
import { QueuedPunchRow } from './QueuedPunchRow';

export function RejectedPunchCard({ punch }: { punch: QueuedPunch }): ReactElement {
  const navigation = useAppNavigation();
  const { punchQueue } = useAccount();
  const correction = useCorrectionPrefill(punch.input);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useMutation({ mutationFn: () => punchQueue.removePunch(punch.input.id) });

  return (
    <Card style={{ paddingTop: spacing.xs }}>
      <QueuedPunchRow punch={punch} />
      <Banner tone="danger" message={punch.rejectionMessage ?? ''} />
      <Button
        compact
        label="Request correction"
        onPress={() => navigation.navigate('CorrectionForm', correction)}
      />
      <Button
        compact
        label="Remove"
        variant="secondary"
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirmingRemoval}
        title="Remove this punch?"
        description="It doesn’t count toward your hours. If you worked then, request a correction first."
        confirmLabel="Remove punch"
        cancelLabel="Keep it"
        loading={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Card>
  );
}
