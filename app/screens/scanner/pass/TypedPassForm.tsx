import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, TextField } from '../../../components';
import type { TypedFormProps } from '../scan';
import { isPassCode } from './passCode';

const schema = z.object({
  passCode: z.string().refine(isPassCode, 'Enter the 8 characters under their QR code'),
});

export function TypedPassForm({ onSubmit }: TypedFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { passCode: '' },
  });
  const submitForm = handleSubmit(({ passCode }) => onSubmit(passCode));

  return (
    <>
      <TextField
        emphasized
        autoFocus
        control={control}
        name="passCode"
        label="Pass code"
        placeholder="8 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Check pass" onPress={() => void submitForm()} />
    </>
  );
}
