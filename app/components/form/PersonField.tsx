import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { DirectoryEntry } from '../../api/generated';
import { PersonSheet, type PersonFilter } from '../PersonSheet';
import { FieldButton, type FieldProps } from './Field';

interface PersonFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, PersonFilter {
  placeholder?: string;
}

/** Holds `{ id, fullName }` or null. Validate it with `personSchema` or `createPersonSchema`. */
export function PersonField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  fill,
  placeholder,
  ...filter
}: PersonFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const person = field.value as DirectoryEntry | null;
  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        fill={fill}
        text={person?.fullName}
        placeholder={placeholder ?? filter.noneLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <PersonSheet
        {...filter}
        visible={isOpen}
        title={label}
        selectedUserId={person?.id}
        onChoose={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
