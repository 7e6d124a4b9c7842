import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
}

/** A button that asks for confirmation in a sheet before it sends a request. */
export function ConfirmButton({
  title,
  description,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useMutation({ mutationFn: onConfirm, onSuccess: () => setIsOpen(false) });

  function openSheet(): void {
    mutation.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button {...buttonProps} onPress={openSheet} />
      <ConfirmSheet
        visible={isOpen}
        title={title}
        description={description}
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        destructive={destructive}
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={mutation.mutate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
