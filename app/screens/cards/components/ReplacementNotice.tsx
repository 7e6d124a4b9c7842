import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { maskCardNumber } from '../../../utils/cardCode';
import { useActiveCard } from '../hooks/useActiveCard';

/** Warns that issuing revokes the user's active card, when they have one. */
export function ReplacementNotice({ userId }: { userId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const card = useActiveCard(userId);
  if (!card) return null;
  return (
    <Banner
      tone="warning"
      title={`This replaces card ${maskCardNumber(card.cardNumber)}`}
      message="It stops working right away. For a lost phone, revoke it first."
      action={{
        label: 'View',
        onPress: () => navigation.navigate('Card', { cardId: card.id }, { pop: true }),
      }}
    />
  );
}
