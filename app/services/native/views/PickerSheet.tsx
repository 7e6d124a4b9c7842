import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, Sheet, Touchable } from '../../../components';

interface PickerSheetProps {
  label: string;
  /** The current value as a screen reader speaks it. */
  valueText: string;
  /** The value that the control shows when the sheet opens. */
  initialValue: string;
  onConfirm: (value: string) => void;
  renderControl: (value: string, setValue: (value: string) => void) => ReactElement;
  disabled?: boolean;
  children: ReactNode;
}

/** iOS pickers are inline views, so this shows one in a sheet and commits its value on Done. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  const { label, valueText, initialValue, onConfirm, renderControl, disabled, children } = props;
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(initialValue);

  function openSheet(): void {
    Keyboard.dismiss();
    setDraftValue(initialValue);
    setIsOpen(true);
  }

  function confirmValue(): void {
    setIsOpen(false);
    onConfirm(draftValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        disabled={disabled}
        onPress={openSheet}
      >
        {children}
      </Touchable>
      <Sheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={confirmValue} />}
      >
        {renderControl(draftValue, setDraftValue)}
      </Sheet>
    </>
  );
}
