import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { ErrorBanner } from './States';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** The failure of the confirmed request, shown above the buttons. */
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  /** Fields between the description and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      onClose={() => {
        // Closing during the request would hide its failure.
        if (!loading) onClose();
      }}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={loading} onPress={onClose} />
        </>
      }
    />
  );
}
