import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type FieldProps } from '../../../components';
import { MAX_PLATE_LENGTH } from '../vehicleSchemas';

export function PlateField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'> & { autoFocus: boolean },
): ReactElement {
  return (
    <TextField
      {...props}
      emphasized
      label="Number plate"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_PLATE_LENGTH}
    />
  );
}
