import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { createCorrection } from '../../api/generated';
import { getAttendanceTimelineOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Banner,
  Card,
  DateField,
  FieldFrame,
  FieldRow,
  FormScreen,
  TextField,
  TimeField,
} from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberId } from '../../hooks/useMemberId';
import { useRequestId } from '../../hooks/useRequestId';
import { useScreenForm } from '../../hooks/useScreenForm';
import { showToast } from '../../store/toastStore';
import { joinDetails } from '../../utils/format';
import { addDaysToDate } from '../../utils/plainDate';
import { formatDayTitle } from './daySummary';
import { correctionFormSchema, describeShift } from './requestForms';
import { useAttendanceInvalidation } from './useAttendanceInvalidation';

export function CorrectionFormScreen({
  route: { params },
}: ScreenProps<'CorrectionForm'>): ReactElement {
  const userId = useMemberId(params?.userId);
  const { user } = useCurrentUser();
  const formatter = useFormatter();
  const requestId = useRequestId();
  const invalidateAttendance = useAttendanceInvalidation();
  const today = formatter.getToday();
  const form = useScreenForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: {
      date: params?.date ?? addDaysToDate(today, -1),
      inTime: params?.inTime ?? '',
      outTime: params?.outTime ?? '',
      reason: '',
    },
  });
  const { control } = form;
  const [date, inTime, outTime] = useWatch({ control, name: ['date', 'inTime', 'outTime'] });
  const { data: timeline } = useQuery({
    ...getAttendanceTimelineOptions({ path: { date }, query: { userId } }),
    enabled: date !== '',
  });
  const day = timeline?.day;
  const recordedText = day
    ? joinDetails(
        formatDayTitle(day, formatter),
        day.status === 'autoOut' && 'punched out automatically',
      )
    : 'No punches';

  async function sendCorrection(values: z.output<typeof correctionFormSchema>): Promise<void> {
    await createCorrection({ body: { ...values, userId, id: requestId } });
    invalidateAttendance();
    showToast(userId ? 'Day corrected' : 'Correction sent for approval');
  }

  return (
    <FormScreen
      title={userId ? 'Correct a day' : 'Request correction'}
      form={form}
      submitLabel={userId ? 'Save correction' : 'Send request'}
      onSubmit={sendCorrection}
    >
      <Card>
        <DateField
          control={control}
          name="date"
          label="Date"
          maximumDate={today}
          hint={timeline && `Recorded: ${recordedText}`}
        />
        <FieldFrame hint={describeShift({ date, inTime, outTime }, formatter)}>
          <FieldRow>
            <TimeField fill control={control} name="inTime" label="In time" />
            <TimeField fill control={control} name="outTime" label="Out time" />
          </FieldRow>
        </FieldFrame>
        <TextField
          multiline
          control={control}
          name="reason"
          label="Reason"
          placeholder="What happened?"
        />
      </Card>
      <Banner
        message={
          userId
            ? `This changes the hours of ${timeline?.userName ?? 'this person'} right away, under your name.`
            : `This goes to ${user.reportingHeadName ?? 'the admins'}. Your hours change once it’s approved.`
        }
      />
    </FormScreen>
  );
}
