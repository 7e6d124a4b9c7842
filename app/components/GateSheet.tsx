import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/navigation';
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
      {sitesQuery.data && gates.length === 0 && <NoGatesState onNavigate={sheetProps.onClose} />}
    </ChoiceSheet>
  );
}

export function NoGatesState({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { isAdmin } = useCurrentUser();

  function openSites(): void {
    onNavigate?.();
    navigation.navigate('Sites');
  }

  return (
    <EmptyState
      icon="business-outline"
      title="No gates yet"
      message={
        isAdmin
          ? 'Scans and vehicles are recorded at a gate. Add a site and its first gate.'
          : 'Ask your admin to assign you to a site that has a gate.'
      }
      action={isAdmin ? { label: 'Set up a gate', onPress: openSites } : undefined}
    />
  );
}
