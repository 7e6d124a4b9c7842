import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { UserImportReport, UserImportStatus } from '../../../api/generated';
import { Column, Divider, EmptyState, FilterChips, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { ImportRow } from './ImportRow';

const emptyMessages: Record<UserImportStatus, string> = {
  new: 'This list adds nobody.',
  unchanged: 'Nobody in this list was added before.',
  faulty: 'Every row looks good.',
};

interface ImportReportProps {
  title: string;
  report: UserImportReport;
  /** Shown above the rows. */
  children: ReactNode;
  footer: ReactNode;
}

/** Lists up to 10,000 rows by status, starting with the faulty ones, if any. */
export function ImportReport({ title, report, children, footer }: ImportReportProps): ReactElement {
  const [status, setStatus] = useState(getInitialStatus(report));
  const rows = useMemo(() => report.rows.filter((row) => row.status === status), [report, status]);
  const options = [
    { value: 'new', label: 'New', count: report.newCount },
    { value: 'faulty', label: 'To fix', count: report.faultyCount },
    { value: 'unchanged', label: 'Unchanged', count: report.unchangedCount },
  ] as const;

  return (
    <Screen
      title={title}
      background="surface"
      scrollable={false}
      headerBottom={
        <FilterChips label="Rows" options={options} value={status} onChange={setStatus} />
      }
      footer={footer}
    >
      <FlatList
        key={status}
        data={rows}
        keyExtractor={(row) => String(row.line)}
        renderItem={({ item }) => <ImportRow row={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<Column gap="sm">{children}</Column>}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title="No rows here"
            message={emptyMessages[status]}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function getInitialStatus({ faultyCount, newCount }: UserImportReport): UserImportStatus {
  if (faultyCount > 0) return 'faulty';
  return newCount > 0 ? 'new' : 'unchanged';
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
