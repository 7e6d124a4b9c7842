import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { createGatePosterLink, rotateGateSecret, type Gate } from '../../../api/generated';
import {
  Button,
  Card,
  Column,
  ConfirmButton,
  ErrorBanner,
  QrCode,
  Text,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { showToast } from '../../../store/toastStore';
import { useSiteInvalidation } from '../useSiteInvalidation';

export function PosterCard({ gate }: { gate: Gate }): ReactElement {
  const { formatDateTime } = useFormatter();
  const invalidateSites = useSiteInvalidation();

  async function confirmRotation(): Promise<void> {
    await rotateGateSecret({ path: { id: gate.id } });
    invalidateSites();
    showToast('Code replaced. Print the new poster.');
  }

  return (
    <Card>
      <QrCode value={gate.qrPayload} size={200} label={`QR code of ${gate.name}`} />
      <Column gap="xxs">
        <Text variant="bodyStrong" align="center">
          People scan this to punch
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {gate.qrRotatedAt
            ? `Last replaced: ${formatDateTime(gate.qrRotatedAt)}`
            : 'Print the poster and put it up at the gate.'}
        </Text>
      </Column>
      <ConfirmButton
        destructive
        compact
        label="Replace code"
        icon="refresh"
        variant="secondary"
        title="Replace this gate’s code?"
        description="Printed posters and photos of them stop working right away. Print the new poster afterwards."
        confirmLabel="Replace"
        cancelLabel="Keep this code"
        onConfirm={confirmRotation}
      />
    </Card>
  );
}

export function PrintPosterButton({ gateId }: { gateId: string }): ReactElement {
  const { system } = useServices();
  const mutation = useMutation({
    mutationFn: async () => {
      const { data: link } = await createGatePosterLink({ path: { id: gateId } });
      await system.openUrl(link.url);
    },
  });
  return (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        icon="print-outline"
        label="Print poster"
        loading={mutation.isPending}
        onPress={mutation.mutate}
      />
    </>
  );
}
