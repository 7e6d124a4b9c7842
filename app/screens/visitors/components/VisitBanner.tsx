import type { ReactElement } from 'react';

import type { Visitor } from '../../../api/generated';
import { Banner } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';

/** Explains a pending, rejected or overstayed visit, or an approved walk-in. */
export function VisitBanner({ visitor }: { visitor: Visitor }): ReactElement | null {
  const { formatTime } = useFormatter();
  const { status, approval, walkIn } = visitor;

  if (visitor.canDecide) {
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title={walkIn ? 'Waiting at the gate' : 'Needs your approval'}
        message={walkIn ? 'The guard sees your answer right away.' : 'Approving creates the pass.'}
      />
    );
  }
  if (status === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title={`Waiting for ${visitor.hostName}`}
        message="Their answer will appear here."
      />
    );
  }
  if (status === 'rejected') {
    return (
      <Banner
        tone="danger"
        title={`Rejected by ${approval?.approverName}`}
        message={approval?.comment ?? ''}
      />
    );
  }
  if (status === 'approved' && walkIn && visitor.canCheckIn) {
    return (
      <Banner
        tone="success"
        title={`Approved by ${approval?.approverName}`}
        message="You can check the visitor in."
      />
    );
  }
  if (status === 'checkedIn' && visitor.overstay) {
    return (
      <Banner
        tone="danger"
        title="Still inside"
        message={`The visit ended at ${formatTime(visitor.windowEnd)}.`}
      />
    );
  }
  return null;
}
