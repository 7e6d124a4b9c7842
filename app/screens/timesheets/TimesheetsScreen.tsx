import { useState, type ReactElement } from 'react';

import { Button, Screen, SearchField, SegmentedControl } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { DownloadSheet } from './components/DownloadSheet';
import { PeriodSheet } from './components/PeriodSheet';
import { TimesheetList } from './components/TimesheetList';
import { getPresetPeriod, type Period, type PeriodPreset } from './period';

const periodOptions = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'lastWeek', label: 'Last week' },
  { value: 'custom', label: 'Other' },
] as const;

export function TimesheetsScreen(): ReactElement {
  const today = useFormatter().getToday();
  const [selection, setSelection] = useState<PeriodPreset | Period>('thisMonth');
  const [search, setSearch] = useState('');
  const [openSheet, setOpenSheet] = useState<'period' | 'download' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openPeriodSheet = (): void => setOpenSheet('period');

  const isPreset = typeof selection === 'string';
  const period = isPreset ? getPresetPeriod(selection, today) : selection;

  return (
    <Screen
      title="Timesheets"
      scrollable={false}
      headerBottom={
        <>
          <SearchField placeholder="Search by name" onSearch={setSearch} />
          <SegmentedControl
            label="Period"
            options={periodOptions}
            value={isPreset ? selection : 'custom'}
            onChange={(value) => (value === 'custom' ? openPeriodSheet() : setSelection(value))}
          />
        </>
      }
      footer={
        <Button
          label="Download CSV"
          icon="download-outline"
          onPress={() => setOpenSheet('download')}
        />
      }
    >
      {/* The key prevents one period's rows from being another's placeholder data. */}
      <TimesheetList
        key={`${period.from}/${period.to}`}
        period={period}
        search={search}
        onChangePeriod={openPeriodSheet}
      />
      <PeriodSheet
        visible={openSheet === 'period'}
        period={period}
        onChoose={setSelection}
        onClose={closeSheet}
      />
      <DownloadSheet visible={openSheet === 'download'} period={period} onClose={closeSheet} />
    </Screen>
  );
}
