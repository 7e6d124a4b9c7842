import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';

interface RequestId {
  /** Stays the same across retries, so that the server stores the record once. */
  requestId: string;
  /** Call after a success when the form stays open for another record. */
  renewRequestId: () => void;
}

export function useRequestId(): RequestId {
  const { random } = useServices();
  const [requestId, setRequestId] = useState(() => random.createUuid());
  const renewRequestId = useCallback(() => setRequestId(random.createUuid()), [random]);
  return { requestId, renewRequestId };
}
