import type { ReactElement } from 'react';

import type { VerdictProps } from '../scan';
import { VerdictLayout } from './VerdictLayout';

export function UnrecognizedVerdict({ onScanNext }: VerdictProps): ReactElement {
  return (
    <VerdictLayout
      outcome="denied"
      title="Access denied"
      message="This code isn’t a card or a visitor pass"
      onScanNext={onScanNext}
    />
  );
}
