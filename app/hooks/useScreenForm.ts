import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';

/**
 * `useForm` for a `FormScreen`, which moves to the first invalid field itself. react-hook-form
 * would focus the first invalid text input, even one below an invalid field of another kind.
 */
export function useScreenForm<Values extends FieldValues, Context = unknown, Output = Values>(
  options: UseFormProps<Values, Context, Output>,
): UseFormReturn<Values, Context, Output> {
  return useForm({ ...options, shouldFocusError: false });
}
