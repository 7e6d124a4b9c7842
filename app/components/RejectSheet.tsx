import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmission } from '../hooks/useFormSubmission';
import { createTextSchema } from '../utils/formSchemas';
import { ConfirmSheet } from './ConfirmSheet';
import { TextField } from './form/TextField';

const schema = z.object({ comment: createTextSchema(500, 'Say why you are rejecting this') });

interface RejectSheetProps {
  visible: boolean;
  title: string;
  onReject: (comment: string) => Promise<unknown>;
  /** Also called after `onReject` succeeds. */
  onClose: () => void;
}

/** Asks for the comment that a rejection needs. Each opening starts with an empty comment. */
export function RejectSheet(props: RejectSheetProps): ReactElement | null {
  return props.visible ? <RejectForm {...props} /> : null;
}

function RejectForm({ onReject, ...sheetProps }: RejectSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { comment: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission({
    form,
    onSubmit: ({ comment }) => onReject(comment),
    onSuccess: sheetProps.onClose,
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      description="Whoever asked will see your comment."
      confirmLabel="Reject"
      loading={isSubmitting}
      error={error}
      onConfirm={submitForm}
    >
      <TextField autoFocus multiline control={form.control} name="comment" label="Comment" />
    </ConfirmSheet>
  );
}
