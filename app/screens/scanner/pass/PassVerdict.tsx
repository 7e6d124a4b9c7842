import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { getProblem } from '../../../api/errors';
import { scanVisitorPass, type Visitor, type VisitorScanProblem } from '../../../api/generated';
import { useFormatter } from '../../../hooks/useFormatter';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import type { Formatter } from '../../../utils/format';
import { GrantedVerdict } from '../components/GrantedVerdict';
import { UnverifiedScan } from '../components/UnverifiedScan';
import { VerdictLayout } from '../components/VerdictLayout';
import type { Scan, VerdictProps } from '../scan';
import { PassDetails } from './PassDetails';

const DENIAL_STATUS = 422;

export function PassVerdict({ scan, onScanNext }: VerdictProps): ReactElement {
  const formatter = useFormatter();
  const invalidateTags = useInvalidateTags();
  const {
    mutate,
    data: visitor,
    error,
  } = useMutation({
    mutationFn: sendScan,
    onSuccess: () => invalidateTags('visitors', 'dashboard', 'activity'),
  });
  useEffect(() => mutate(scan), [mutate, scan]);

  if (visitor) {
    return (
      <GrantedVerdict {...describeGrant(visitor, formatter)} onScanNext={onScanNext}>
        <PassDetails visitor={visitor} />
      </GrantedVerdict>
    );
  }
  const problem: VisitorScanProblem | undefined = getProblem(error);
  if (problem?.status === DENIAL_STATUS) {
    return (
      <VerdictLayout
        outcome="denied"
        title="Access denied"
        message={problem.userMessage}
        onScanNext={onScanNext}
      >
        {problem.visitor && <PassDetails visitor={problem.visitor} />}
      </VerdictLayout>
    );
  }
  return <UnverifiedScan error={error} onRetry={() => mutate(scan)} onScanNext={onScanNext} />;
}

async function sendScan({ id, payload, gate, direction, verifyOnly }: Scan): Promise<Visitor> {
  const { data } = await scanVisitorPass({
    body: { id, passCode: payload, gateId: gate.id, direction, verifyOnly },
  });
  // A misconfigured proxy also answers 200, which must not count as a grant.
  if (!data.scanOutcome) throw new Error(`The response to scan id=${id} has no scanOutcome`);
  return data;
}

function describeGrant(
  visitor: Visitor,
  { formatTime }: Formatter,
): { title: string; message: string } {
  const { scanOutcome, inAt, outAt, hostName } = visitor;
  if (scanOutcome === 'verified' || !inAt) {
    return {
      title: 'Pass is valid',
      message: inAt && !outAt ? `Inside since ${formatTime(inAt)}` : 'No check-in recorded',
    };
  }
  const isRepeat = scanOutcome === 'unchanged';
  if (outAt) {
    return {
      title: isRepeat ? 'Already checked out' : 'Checked out',
      message: `Left at ${formatTime(outAt)}`,
    };
  }
  return isRepeat
    ? { title: 'Already checked in', message: `Inside since ${formatTime(inAt)}` }
    : { title: 'Checked in', message: `${hostName} has been notified` };
}
