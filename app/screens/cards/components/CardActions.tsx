import { useState, type ReactElement } from 'react';

import type { Card } from '../../../api/generated';
import { Button, Row } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useActiveCard } from '../hooks/useActiveCard';
import { RevokeCardSheet } from './RevokeCardSheet';

/** For a card that no longer works: opens the holder's current card, or issues one. */
function SuccessorButton({ userId }: { userId: string }): ReactElement {
  const navigation = useAppNavigation();
  const activeCard = useActiveCard(userId);
  if (activeCard) {
    return (
      <Button
        label="View current card"
        onPress={() => navigation.replace('Card', { cardId: activeCard.id })}
      />
    );
  }
  return (
    <Button label="Issue a new card" onPress={() => navigation.navigate('IssueCard', { userId })} />
  );
}

export function CardActions({ card }: { card: Card }): ReactElement {
  const navigation = useAppNavigation();
  const [isRevoking, setIsRevoking] = useState(false);
  const { userId } = card;

  return (
    <>
      {card.status === 'active' ? (
        <Row>
          <Button
            fill
            variant="secondary"
            label="Replace"
            onPress={() => navigation.navigate('IssueCard', { userId })}
          />
          <Button
            fill
            variant="dangerSecondary"
            label="Revoke"
            onPress={() => setIsRevoking(true)}
          />
        </Row>
      ) : (
        <SuccessorButton userId={userId} />
      )}
      <RevokeCardSheet card={card} visible={isRevoking} onClose={() => setIsRevoking(false)} />
    </>
  );
}
