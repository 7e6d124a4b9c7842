import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { createTimesheetExportLink, type TimesheetLayout } from '../../../api/generated';
import { ConfirmSheet, RadioList, SwitchRow, type Option } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { formatPeriod, type Period } from '../period';

const layoutOptions: Option<TimesheetLayout>[] = [
  {
    value: 'person',
    label: 'By person',
    description: 'Total hours, leave and absences, for payroll',
  },
  { value: 'day', label: 'By day', description: 'Each day with its in and out times' },
];

interface DownloadSheetProps {
  visible: boolean;
  period: Period;
  onClose: () => void;
}

export function DownloadSheet({ visible, period, onClose }: DownloadSheetProps): ReactElement {
  const { system } = useServices();
  const [layout, setLayout] = useState<TimesheetLayout>('person');
  const [decimalComma, setDecimalComma] = useState(false);
  const download = useMutation({
    mutationFn: async () => {
      const body = { ...period, layout, decimalComma };
      const { data: link } = await createTimesheetExportLink({ body });
      await system.openUrl(link.url);
    },
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      visible={visible}
      title="Download timesheets"
      description={`${formatPeriod(period)}. Your browser saves a CSV file that opens in Excel.`}
      confirmLabel="Download"
      loading={download.isPending}
      error={download.error}
      onConfirm={() => download.mutate()}
      onClose={() => {
        download.reset();
        onClose();
      }}
    >
      <RadioList
        options={layoutOptions}
        value={layout}
        onChoose={({ value }) => setLayout(value)}
      />
      <SwitchRow
        label="Decimal comma"
        description="If your Excel writes 7,5 for 7.5"
        value={decimalComma}
        onChange={setDecimalComma}
      />
    </ConfirmSheet>
  );
}
