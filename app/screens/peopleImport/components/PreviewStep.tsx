import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { UserImportReport } from '../../../api/generated';
import { importUsersMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { Banner, Button, ErrorBanner } from '../../../components';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { formatCount } from '../../../utils/format';
import { ImportReport } from './ImportReport';

interface PreviewStepProps {
  text: string;
  report: UserImportReport;
  onEdit: () => void;
  onImport: (report: UserImportReport) => void;
}

export function PreviewStep({ text, report, onEdit, onImport }: PreviewStepProps): ReactElement {
  const invalidateTags = useInvalidateTags();
  const { mutate, isPending, error } = useMutation({
    ...importUsersMutation(),
    onSuccess: (result) => onImport(result),
    onSettled: () => invalidateTags('users', 'organization', 'dashboard', 'cards'),
  });
  // Going back returns to the pasted text instead of discarding it.
  usePreventRemove(true, () => {
    if (!isPending) onEdit();
  });
  const { newCount, faultyCount, ignoredColumns } = report;

  return (
    <ImportReport
      title="Preview"
      report={report}
      footer={
        <>
          <ErrorBanner error={error} />
          {newCount > 0 ? (
            <Button
              label={`Invite ${formatCount(newCount, 'person', 'people')}`}
              loading={isPending}
              onPress={() => mutate({ body: text })}
            />
          ) : (
            <Button label="Edit list" onPress={onEdit} />
          )}
        </>
      }
    >
      {faultyCount > 0 ? (
        <Banner
          tone="warning"
          title={`${formatCount(faultyCount, 'row')} will be skipped`}
          message="Nothing is saved yet. Fix the list now, or invite the rest and paste it again later."
          action={{ label: 'Edit', onPress: onEdit }}
        />
      ) : (
        <Banner
          message={newCount > 0 ? 'Nothing is saved yet.' : 'Everyone here is already added.'}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner tone="neutral" message={`Ignored columns: ${ignoredColumns.join(', ')}`} />
      )}
    </ImportReport>
  );
}
