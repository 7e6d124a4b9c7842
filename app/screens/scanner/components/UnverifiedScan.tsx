import type { ReactElement } from 'react';

import { getErrorMessage, isNetworkError } from '../../../api/errors';
import { Button } from '../../../components';
import { VerdictLayout } from './VerdictLayout';

interface UnverifiedScanProps {
  /** Null while the request is in flight. */
  error: unknown;
  onRetry: () => void;
  onScanNext: () => void;
}

/** A scan that the server has neither granted nor denied. */
export function UnverifiedScan({ error, onRetry, onScanNext }: UnverifiedScanProps): ReactElement {
  if (!error) {
    return (
      <VerdictLayout
        outcome="pending"
        title="Checking…"
        message="Wait for the result"
        onScanNext={onScanNext}
      />
    );
  }
  const isOffline = isNetworkError(error);
  return (
    <VerdictLayout
      outcome="undecided"
      icon={isOffline ? 'cloud-offline-outline' : 'alert'}
      title={isOffline ? "Can't verify offline" : 'Couldn’t verify'}
      message={getErrorMessage(error)}
      actions={<Button label="Retry" icon="refresh" onPress={onRetry} />}
      onScanNext={onScanNext}
    />
  );
}
