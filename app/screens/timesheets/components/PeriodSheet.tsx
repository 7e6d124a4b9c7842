import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, DateField, Sheet } from '../../../components';
import { periodSchema, type Period } from '../period';

interface PeriodFormProps {
  period: Period;
  onChoose: (period: Period) => void;
}

function PeriodForm({ period, onChoose }: PeriodFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: period,
  });
  return (
    <>
      <DateField control={control} name="from" label="First day" />
      <DateField control={control} name="to" label="Last day" />
      <Button label="Show timesheets" onPress={() => void handleSubmit(onChoose)()} />
    </>
  );
}

interface PeriodSheetProps extends PeriodFormProps {
  visible: boolean;
  onClose: () => void;
}

export function PeriodSheet({ period, onChoose, ...sheetProps }: PeriodSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Choose dates" description="Any period of up to a year.">
      <PeriodForm
        period={period}
        onChoose={(newPeriod) => {
          onChoose(newPeriod);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
