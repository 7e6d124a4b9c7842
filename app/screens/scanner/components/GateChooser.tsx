import { useState, type ReactElement } from 'react';

import { EmptyState, GateSheet, NoGatesState, QueryFallback } from '../../../components';
import { useGuardGate } from '../../../hooks/useGuardGate';

/** The scanner's body until the guard has a gate. */
export function GateChooser(): ReactElement {
  const { gates, sitesQuery } = useGuardGate();
  const [isSheetOpen, setIsSheetOpen] = useState(true);

  if (!sitesQuery.data) return <QueryFallback query={sitesQuery} />;
  if (gates.length === 0) return <NoGatesState />;
  return (
    <>
      <EmptyState
        icon="location-outline"
        tone="info"
        title="Choose your gate"
        message="Your scans are recorded at this gate. You only need to choose it once."
        action={{ label: 'Choose gate', onPress: () => setIsSheetOpen(true) }}
      />
      <GateSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
