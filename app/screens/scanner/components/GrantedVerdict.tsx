import { useState, type ReactElement } from 'react';

import { useNow } from '../../../hooks/useNow';
import { VerdictLayout, type VerdictLayoutProps } from './VerdictLayout';

const GRANT_LIFETIME_MS = 30_000;

/** A grant that turns neutral after 30 s, so that the guard cannot take it for the next person's. */
export function GrantedVerdict(props: Omit<VerdictLayoutProps, 'outcome'>): ReactElement {
  const [grantedAtMs] = useState(Date.now);
  const ageMs = useNow(1000) - grantedAtMs;

  if (ageMs < GRANT_LIFETIME_MS) return <VerdictLayout {...props} outcome="granted" />;
  return <VerdictLayout {...props} outcome="staleGrant" title="Previous scan" />;
}
