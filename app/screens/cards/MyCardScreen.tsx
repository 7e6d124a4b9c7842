import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner, EmptyState, QueryFallback, Screen, StaleDataBanner } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMyCard } from '../../hooks/useMyCard';
import { useServerNow } from '../../hooks/useServerNow';
import { CardFace } from './components/CardFace';
import { InactiveCardState } from './components/InactiveCardState';
import { CodeSkeleton, MyCardSkeleton } from './components/MyCardSkeleton';
import { PresentByNfc } from './components/PresentByNfc';
import { RotatingCode } from './components/RotatingCode';
import { useCanEmulateCard } from './hooks/useCanEmulateCard';
import { useTotpSecret } from './hooks/useTotpSecret';

const EXPIRY_WARNING_MS = 14 * millisecondsInDay;
const MIN_HEIGHT_FOR_FACE_ABOVE_CODE = 720;

export function MyCardScreen(): ReactElement {
  const { user } = useCurrentUser();
  // The whole code must be in view without scrolling, so nothing optional comes before it.
  const fitsFaceAboveCode = useWindowDimensions().height >= MIN_HEIGHT_FOR_FACE_ABOVE_CODE;
  const nowMs = useServerNow(millisecondsInMinute);
  const canEmulateCard = useCanEmulateCard();
  const cardQuery = useMyCard();
  const card = cardQuery.data;

  // A cached card can pass its expiry while the phone is offline.
  const remainingMs = card ? Date.parse(card.expiresAt) - nowMs : 0;
  const status = card?.status === 'active' && remainingMs < 0 ? 'expired' : card?.status;
  const secretQuery = useTotpSecret(status === 'active' ? card?.id : undefined);

  async function refetchCard(): Promise<void> {
    const { data } = await cardQuery.refetch();
    if (data && secretQuery.isError) await secretQuery.refetch();
  }

  if (!card || !status) {
    return (
      <Screen title="My card" onRefresh={refetchCard}>
        <StaleDataBanner query={cardQuery} />
        {card === null ? (
          <EmptyState
            icon="card-outline"
            title="No card yet"
            message="Ask your admin to issue you a card. It will appear here right away."
          />
        ) : (
          <QueryFallback
            query={cardQuery}
            skeleton={<MyCardSkeleton isFaceFirst={fitsFaceAboveCode} />}
          />
        )}
      </Screen>
    );
  }

  const face = <CardFace card={{ ...card, status }} holderName={user.fullName} />;
  if (status !== 'active') {
    return (
      <Screen title="My card" onRefresh={refetchCard}>
        <StaleDataBanner query={cardQuery} />
        {face}
        <InactiveCardState status={status} />
      </Screen>
    );
  }

  const cardKey = secretQuery.data
    ? { cardNumber: card.cardNumber, totpSecret: secretQuery.data }
    : null;
  const code = cardKey ? (
    <RotatingCode cardKey={cardKey} />
  ) : (
    <QueryFallback query={{ ...secretQuery, refetch: refetchCard }} skeleton={<CodeSkeleton />} />
  );
  return (
    <Screen
      title="My card"
      onRefresh={refetchCard}
      footer={cardKey && canEmulateCard && <PresentByNfc cardKey={cardKey} />}
    >
      {fitsFaceAboveCode && face}
      {code}
      {!fitsFaceAboveCode && face}
      {remainingMs < EXPIRY_WARNING_MS && (
        <Banner tone="warning" message="This card expires soon. Ask your admin for a new one." />
      )}
      {cardKey && <StaleDataBanner query={cardQuery} />}
    </Screen>
  );
}
