import { useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns a UUID that stays the same across retries, so that the server stores the record once. */
export function useRequestId(): string {
  const { random } = useServices();
  const [requestId] = useState(() => random.createUuid());
  return requestId;
}
