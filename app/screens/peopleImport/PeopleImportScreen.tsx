import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { importUsers, type UserImportReport } from '../../api/generated';
import { Card, FormScreen, TextField } from '../../components';
import { useScreenForm } from '../../hooks/useScreenForm';
import { ColumnGuide } from './components/ColumnGuide';
import { PreviewStep } from './components/PreviewStep';
import { ResultStep } from './components/ResultStep';

const EXAMPLE_LIST =
  'Name, Email, Roles\nJane Doe, jane@example.org, admin\nJohn Roe, john@example.org';

// The text is not trimmed, so that the server's line numbers match the spreadsheet's rows.
const schema = z.object({ text: z.string().regex(/\S/, 'Paste your list first') });

export function PeopleImportScreen(): ReactElement {
  const form = useScreenForm({ resolver: zodResolver(schema), defaultValues: { text: '' } });
  const [preview, setPreview] = useState<UserImportReport | null>(null);
  const [result, setResult] = useState<UserImportReport | null>(null);

  if (result) return <ResultStep report={result} />;
  if (preview) {
    return (
      <PreviewStep
        text={form.getValues('text')}
        report={preview}
        onEdit={() => setPreview(null)}
        onImport={setResult}
      />
    );
  }
  return (
    <FormScreen
      title="Invite from a list"
      form={form}
      submitLabel="Preview"
      onSubmit={({ text }) => importUsers({ body: text, query: { dryRun: true } })}
      onSuccess={({ data }) => setPreview(data)}
    >
      <Card>
        <TextField
          multiline
          control={form.control}
          name="text"
          label="People"
          hint="Copy the rows from your spreadsheet with their column names, and paste them here. Up to 10,000 people."
          placeholder={EXAMPLE_LIST}
          numberOfLines={8}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <ColumnGuide />
    </FormScreen>
  );
}
