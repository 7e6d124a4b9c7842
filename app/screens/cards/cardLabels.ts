import type { Card, CardRevocationReason, CardScanMethod, CardStatus } from '../../api/generated';
import type { StatusAppearance } from '../../components';
import { formatDate, type Formatter } from '../../utils/format';

export const cardStatusAppearances: Record<CardStatus, StatusAppearance> = {
  active: { label: 'Active', tone: 'success' },
  revoked: { label: 'Revoked', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
};

export const revocationReasonLabels: Record<CardRevocationReason, string> = {
  lostPhone: 'Lost phone',
  leftOrganization: 'Left the organization',
  replaced: 'Replaced by a new card',
  other: 'Something else',
};

export const scanMethodLabels: Record<CardScanMethod, string> = {
  nfc: 'NFC',
  qr: 'QR',
  manual: 'Typed',
};

export type CardValidity = Pick<Card, 'status' | 'expiresAt' | 'revokedAt'>;

/** "Expires 4 Jan 2028", "Expired 4 Jan 2028" or "Revoked 12 Mar 2027". */
export function describeValidity(card: CardValidity, { getDate }: Formatter): string {
  const verb = card.status === 'active' ? 'Expires' : cardStatusAppearances[card.status].label;
  return `${verb} ${formatDate(getDate(card.revokedAt ?? card.expiresAt), 'withYear')}`;
}
