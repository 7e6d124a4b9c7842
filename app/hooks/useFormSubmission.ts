import { useState } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { getProblem } from '../api/errors';

export interface FormSubmissionOptions<Values extends FieldValues, Output, Result> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Sends the validated values, usually with `mutateAsync`. */
  onSubmit: (values: Output) => Promise<Result>;
  onSuccess?: (result: Result) => void;
}

interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The last failure that belongs to no field, or null. */
  error: unknown;
}

/** Validates and sends a form. A problem whose `field` names a form value becomes that field's error. */
export function useFormSubmission<Values extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSuccess,
}: FormSubmissionOptions<Values, Output, Result>): FormSubmission {
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<unknown>(null);

  function showFailure(failure: unknown): void {
    const problem = getProblem(failure);
    if (problem?.field && problem.field in form.getValues()) {
      form.setError(
        problem.field as FieldPath<Values>,
        { message: problem.userMessage },
        { shouldFocus: true },
      );
    } else {
      setError(failure);
    }
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setError(null);
    void form.handleSubmit((values) => onSubmit(values).then(onSuccess, showFailure))();
  }

  return { submitForm, isSubmitting, error };
}
