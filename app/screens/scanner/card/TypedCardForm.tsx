import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, TextField } from '../../../components';
import { CARD_NUMBER_LENGTH, encodeCardPayload, TOTP_CODE_LENGTH } from '../../../utils/cardCode';
import { extractDigits } from '../../../utils/digits';
import type { TypedFormProps } from '../scan';

function createDigitsSchema(digitCount: number, message: string): z.ZodType<string, string> {
  return z.string().transform(extractDigits).pipe(z.string().length(digitCount, message));
}

const schema = z.object({
  cardNumber: createDigitsSchema(CARD_NUMBER_LENGTH, 'Enter the 12 digits under their name'),
  totpCode: createDigitsSchema(TOTP_CODE_LENGTH, 'Enter the 8 digits under their QR code'),
});

export function TypedCardForm({ onSubmit }: TypedFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { cardNumber: '', totpCode: '' },
  });
  const submitForm = handleSubmit((credential) => onSubmit(encodeCardPayload(credential)));

  return (
    <>
      <TextField
        emphasized
        autoFocus
        control={control}
        name="cardNumber"
        label="Card number"
        placeholder="12 digits"
        keyboardType="number-pad"
        autoComplete="off"
      />
      <TextField
        emphasized
        control={control}
        name="totpCode"
        label="Current code"
        placeholder="8 digits"
        hint="It changes every 30 seconds, so type it last."
        keyboardType="number-pad"
        autoComplete="off"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Check card" onPress={() => void submitForm()} />
    </>
  );
}
