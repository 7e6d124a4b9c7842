import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { Button, ErrorBanner, Row } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { showToast } from '../../../store/toastStore';
import { usePresenceMutation } from '../hooks/useVisitorMutation';
import { buildPassMessage } from '../visitorText';

export function PassActions({ visitor }: { visitor: Visitor }): ReactElement {
  const { system } = useServices();
  const { user, organization } = useCurrentUser();
  const formatter = useFormatter();
  const direction = visitor.canCheckOut ? 'out' : 'in';
  const presence = usePresenceMutation(direction);
  const canRecord = visitor.canCheckIn || visitor.canCheckOut;
  const isSharingPrimary = !canRecord || (visitor.hostId === user.id && direction === 'in');

  function sharePass(): void {
    const message = buildPassMessage(visitor, organization.name, formatter);
    system
      .openShareSheet({ title: 'Visitor pass', message })
      .catch(() => showToast('Couldn’t share the pass', 'error'));
  }

  return (
    <>
      <ErrorBanner error={presence.error} />
      <Row>
        {visitor.passUrl !== undefined && (
          <Button
            fill
            variant={isSharingPrimary ? 'primary' : 'secondary'}
            icon={canRecord ? undefined : 'share-outline'}
            label="Share pass"
            onPress={sharePass}
          />
        )}
        {canRecord && (
          <Button
            fill
            variant={isSharingPrimary ? 'secondary' : 'primary'}
            label={`Check ${direction}`}
            loading={presence.isPending}
            onPress={() => presence.mutate(visitor)}
          />
        )}
      </Row>
    </>
  );
}
