import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { Card, CardRevocationReason } from '../../../api/generated';
import {
  getCardQueryKey,
  revokeCardMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { ConfirmSheet, RadioList } from '../../../components';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';
import { getFirstName } from '../../../utils/names';
import { revocationReasonLabels } from '../cardLabels';

interface RevokeCardSheetProps {
  card: Card;
  visible: boolean;
  onClose: () => void;
}

export function RevokeCardSheet({ card, visible, onClose }: RevokeCardSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const invalidateTags = useInvalidateTags();
  const [reason, setReason] = useState<CardRevocationReason>('lostPhone');
  const path = { id: card.id };
  const revocation = useMutation({
    ...revokeCardMutation(),
    onSuccess: (revokedCard) => {
      queryClient.setQueryData(getCardQueryKey({ path }), revokedCard);
      showToast('Card revoked');
      onClose();
    },
    // A refusal can mean that another admin has changed the card.
    onSettled: () => invalidateTags('cards', 'dashboard', 'organization', 'users'),
  });

  const effects: [CardRevocationReason, string][] = [
    ['lostPhone', `Also signs ${getFirstName(card.userName)} out everywhere`],
    ['leftOrganization', 'Also deactivates the account'],
    ['other', 'You can issue a new card later'],
  ];

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={`Revoke ${card.userName}’s card?`}
      description="It stops working at every gate right away."
      confirmLabel="Revoke card"
      cancelLabel="Keep card"
      loading={revocation.isPending}
      error={revocation.error}
      onConfirm={() => revocation.mutate({ path, body: { reason } })}
      onClose={() => {
        revocation.reset();
        onClose();
      }}
    >
      <RadioList
        options={effects.map(([value, description]) => ({
          value,
          label: revocationReasonLabels[value],
          description,
        }))}
        value={reason}
        disabled={revocation.isPending}
        onChoose={({ value }) => setReason(value)}
      />
    </ConfirmSheet>
  );
}
