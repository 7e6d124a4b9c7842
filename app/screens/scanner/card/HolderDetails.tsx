import type { ReactElement } from 'react';

import type { CardHolder, CardVerdict } from '../../../api/generated';
import { Avatar, Card, Column, KeyValueRow, ListCard, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { maskCardNumber } from '../../../utils/cardCode';
import { formatRoles } from '../../../utils/roles';

interface HolderDetailsProps {
  holder: CardHolder;
  verdict: CardVerdict;
}

export function HolderDetails({ holder, verdict }: HolderDetailsProps): ReactElement {
  const { formatDateTime, formatRelativeDate, getDate } = useFormatter();
  const { cardRevokedAt, cardExpiresAt, reportingHeadName } = holder;
  const isExpired = !cardRevokedAt && Date.parse(cardExpiresAt) < Date.parse(verdict.at);

  return (
    <>
      <Card>
        <Column align="center" gap="sm">
          <Avatar name={holder.fullName} size={88} />
          <Column align="center" gap="xxs">
            <Text variant="title" align="center">
              {holder.fullName}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {formatRoles(holder.roles)}
            </Text>
          </Column>
        </Column>
      </Card>
      <ListCard>
        <KeyValueRow label="Card" value={maskCardNumber(holder.cardNumber)} />
        {cardRevokedAt && <KeyValueRow label="Revoked" value={formatDateTime(cardRevokedAt)} />}
        {isExpired && (
          <KeyValueRow label="Expired" value={formatRelativeDate(getDate(cardExpiresAt))} />
        )}
        <KeyValueRow label="Gate" value={verdict.gateName} />
        {reportingHeadName && <KeyValueRow label="Reports to" value={reportingHeadName} />}
      </ListCard>
    </>
  );
}
