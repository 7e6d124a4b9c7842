import type { ReactElement } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useGuardGate } from '../hooks/useGuardGate';
import { ChoiceSheet } from './ChoiceSheet';
import { QueryFallback } from './QueryView';
import { EmptyState } from './States';

interface GateSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Changes the gate of `useGuardGate`. Choosing also closes the sheet. */
export function GateSheet(sheetProps: GateSheetProps): ReactElement {
  const { gate, gates, chooseGate, sitesQuery } = useGuardGate();
  return (
    <ChoiceSheet
      {...sheetProps}
      title="Which gate are you at?"
      options={gates.map(({ id, name, siteName }) => ({
        value: id,
        label: name,
        description: siteName,
      }))}
      value={gate?.id}
      onChoose={({ value }) => chooseGate(value)}
    >
      {!sitesQuery.data && <QueryFallback query={sitesQuery} />}
      {sitesQuery.data && gates.length === 0 && <NoGatesState />}
    </ChoiceSheet>
  );
}

export function NoGatesState(): ReactElement {
  const { isAdmin } = useCurrentUser();
  return (
    <EmptyState
      icon="business-outline"
      title="No gates yet"
      message={
        isAdmin
          ? 'Add a gate under More, in Sites and gates.'
          : 'Ask your admin to assign you to a site that has a gate.'
      }
    />
  );
}
