import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { getProblem } from '../../../api/errors';
import {
  scanCard,
  type CardDenial,
  type CardScanRequest,
  type CardVerdict as Verdict,
} from '../../../api/generated';
import { Button } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { parseCardPayload } from '../../../utils/cardCode';
import type { Formatter } from '../../../utils/format';
import { GrantedVerdict } from '../components/GrantedVerdict';
import { UnverifiedScan } from '../components/UnverifiedScan';
import { VerdictLayout } from '../components/VerdictLayout';
import type { VerdictProps } from '../scan';
import { HolderDetails } from './HolderDetails';

async function requestGrant(body: CardScanRequest): Promise<Verdict> {
  const { data } = await scanCard({ body });
  // A misconfigured proxy also answers 200, so only a verdict on this scan counts as a grant.
  if (data.id !== body.id) throw new Error(`The response is not the verdict of scan id=${body.id}`);
  return data;
}

function describeGrant({ event, punchStatus }: Verdict, { formatTime }: Formatter): string {
  if (!event) return 'Card is valid, no punch recorded';
  const action = punchStatus === 'duplicate' ? 'Already punched' : 'Punched';
  return `${action} ${event.direction} at ${formatTime(event.at)}`;
}

export function CardVerdict({ scan, onScanNext }: VerdictProps): ReactElement {
  const formatter = useFormatter();
  const [direction, setDirection] = useState(scan.direction);
  const { mutate, data: grant, error } = useMutation({ mutationFn: requestGrant });

  const sendScan = useCallback(() => {
    const { id, payload, method, gate, verifyOnly } = scan;
    const credential = parseCardPayload(payload);
    if (!credential) return;
    mutate({ id, ...credential, method, gateId: gate.id, direction, verifyOnly });
  }, [mutate, scan, direction]);
  useEffect(sendScan, [sendScan]);

  // A retry repeats the stored grant, even when the card has been revoked since.
  if (grant?.holder?.cardRevokedAt) {
    return (
      <VerdictLayout
        outcome="denied"
        title="Access denied"
        message="This card was revoked after you scanned it"
        onScanNext={onScanNext}
      >
        <HolderDetails holder={grant.holder} verdict={grant} />
      </VerdictLayout>
    );
  }
  if (grant) {
    return (
      <GrantedVerdict
        title="Access granted"
        message={describeGrant(grant, formatter)}
        onScanNext={onScanNext}
      >
        {grant.holder && <HolderDetails holder={grant.holder} verdict={grant} />}
      </GrantedVerdict>
    );
  }

  const problem = getProblem(error);
  if (problem && 'verdict' in problem) {
    const { verdict, userMessage } = problem as CardDenial;
    return (
      <VerdictLayout
        outcome="denied"
        title="Access denied"
        message={userMessage}
        onScanNext={onScanNext}
      >
        {verdict.holder && <HolderDetails holder={verdict.holder} verdict={verdict} />}
      </VerdictLayout>
    );
  }

  if (problem?.errorCode === 'directionRequired') {
    return (
      <VerdictLayout
        outcome="undecided"
        title="Leaving now, or starting a shift?"
        message="This person was punched out automatically. Ask them which it is."
        actions={
          <>
            <Button
              label="Leaving now"
              icon="log-out-outline"
              onPress={() => setDirection('out')}
            />
            <Button
              label="Starting a shift"
              icon="log-in-outline"
              onPress={() => setDirection('in')}
            />
          </>
        }
        onScanNext={onScanNext}
      />
    );
  }

  return <UnverifiedScan error={error} onRetry={sendScan} onScanNext={onScanNext} />;
}
