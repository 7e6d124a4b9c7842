import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';

import { ConfirmSheet } from '../ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Set `current` to true to leave right after a save, before `hasUnsavedInput` has re-rendered. */
  isSavedRef?: RefObject<boolean>;
}

/** Asks before any way of leaving the screen discards typed input. */
export function DiscardGuard({ hasUnsavedInput, isSavedRef }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef?.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== null}
      title="Discard your changes?"
      description="What you entered here won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
