import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { useFormSubmission, type FormSubmissionOptions } from '../../hooks/useFormSubmission';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ErrorBanner } from '../States';
import { Text } from '../Text';
import { DiscardGuard } from './DiscardGuard';
import { FormBody } from './FormBody';

interface FormScreenProps<Values extends FieldValues, Output, Result> extends FormSubmissionOptions<
  Values,
  Output,
  Result
> {
  title: string;
  submitLabel: string;
  headerRight?: ReactNode;
  children: ReactNode;
}

/**
 * A screen for one form: the submit button above the keyboard, the server's refusal beside its
 * field or above the button, and a confirmation before input is discarded. `onSuccess` defaults
 * to going back, and is skipped when the user has left during the request. Create `form` with
 * `useScreenForm`.
 */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSuccess,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Values, Output, Result>): ReactElement {
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const scrollViewRef = useRef<ScrollView>(null);
  const isSavedRef = useRef(false);
  const { submitForm, isSubmitting, error } = useFormSubmission({
    form,
    onSubmit,
    onSuccess: (result) => {
      isSavedRef.current = true;
      if (!navigation.isFocused()) return;
      if (onSuccess) onSuccess(result);
      else navigation.goBack();
    },
  });

  return (
    <Screen
      {...screenProps}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <ErrorBanner error={error} />
          {/* Invalid fields after the first can be out of view. */}
          {Object.keys(errors).length > 0 && (
            <Text variant="caption" color="danger" align="center">
              Check the marked fields
            </Text>
          )}
          <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormBody form={form} scrollViewRef={scrollViewRef}>
        {children}
      </FormBody>
      <DiscardGuard hasUnsavedInput={isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
