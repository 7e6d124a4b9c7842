import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { createMarks, type TeamMember } from '../../../api/generated';
import {
  Banner,
  ConfirmSheet,
  FieldFrame,
  FieldRow,
  SegmentedField,
  TextField,
  TimeField,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatter } from '../../../hooks/useFormatter';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { showToast } from '../../../store/toastStore';
import { formatDate, formatDuration } from '../../../utils/format';
import { describeShift, markFormSchema } from '../requestForms';
import { useAttendanceInvalidation } from '../useAttendanceInvalidation';

type Member = Pick<TeamMember, 'userId' | 'userName'>;
type MarkValues = z.output<typeof markFormSchema>;

/** A mark that the server has not stored yet. Its `id` stays the same across retries. */
interface UnsavedMark extends Member {
  id: string;
  refusal?: string;
}

function formatMembers(members: Member[]): string {
  const [firstMember] = members;
  return firstMember && members.length === 1 ? firstMember.userName : `${members.length} people`;
}

interface MarkSheetProps {
  members: Member[];
  date: string;
  onClose: () => void;
  /** Receives the people whose marks were stored, also when others were refused. */
  onMarked?: (userIds: string[]) => void;
  /** Called once everyone is marked. */
  onFinish: () => void;
}

/** Marks `members` present. Mount it only while it is open. */
export function MarkSheet({
  members,
  date,
  onClose,
  onMarked,
  onFinish,
}: MarkSheetProps): ReactElement {
  const { random } = useServices();
  const { standardDayMinutes } = useCurrentUser().organization;
  const formatter = useFormatter();
  const invalidateAttendance = useAttendanceInvalidation();
  const [unsavedMarks, setUnsavedMarks] = useState<UnsavedMark[]>(() =>
    members.map(({ userId, userName }) => ({ id: random.createUuid(), userId, userName })),
  );
  const form = useForm<z.input<typeof markFormSchema>, unknown, MarkValues>({
    resolver: zodResolver(markFormSchema),
    defaultValues: { hours: 'standard', inTime: '', outTime: '', reason: '' },
  });
  const { control } = form;
  const [hours, inTime, outTime] = useWatch({ control, name: ['hours', 'inTime', 'outTime'] });
  const { submitForm, isSubmitting, error } = useFormSubmission({ form, onSubmit: saveMarks });

  async function saveMarks({ inTime, outTime, reason }: MarkValues): Promise<void> {
    const marks = unsavedMarks.map(({ id, userId }) => ({
      id,
      userId,
      date,
      inTime,
      outTime,
      reason,
    }));
    const { data } = await createMarks({ body: { marks } });
    invalidateAttendance();

    const results = unsavedMarks.map((mark, index) => ({
      ...mark,
      refusal: data.items[index]?.problem?.userMessage,
    }));
    const savedMarks = results.filter(({ refusal }) => !refusal);
    const refusedMarks = results.filter(({ refusal }) => refusal);
    if (savedMarks.length > 0) showToast(`${formatMembers(savedMarks)} marked present`);
    onMarked?.(savedMarks.map(({ userId }) => userId));
    if (refusedMarks.length === 0) onFinish();
    else setUnsavedMarks(refusedMarks);
  }

  const savedCount = members.length - unsavedMarks.length;
  return (
    <ConfirmSheet
      visible
      title={`Mark ${formatMembers(unsavedMarks)} present`}
      description={`${formatDate(date, 'long')}. It applies right away, under your name.`}
      confirmLabel="Save"
      loading={isSubmitting}
      error={error}
      onConfirm={submitForm}
      onClose={onClose}
    >
      {savedCount > 0 && (
        <Banner tone="success" message={`${savedCount} of ${members.length} marked present`} />
      )}
      {unsavedMarks.map(
        ({ id, userName, refusal }) =>
          refusal && <Banner key={id} tone="danger" title={userName} message={refusal} />,
      )}
      <SegmentedField
        hidesLabel
        control={control}
        name="hours"
        label="Hours"
        options={[
          { value: 'standard', label: `Standard day, ${formatDuration(standardDayMinutes)}` },
          { value: 'exact', label: 'Exact times' },
        ]}
      />
      {hours === 'exact' && (
        <FieldFrame hint={describeShift({ date, inTime, outTime }, formatter)}>
          <FieldRow>
            <TimeField fill control={control} name="inTime" label="In time" />
            <TimeField fill control={control} name="outTime" label="Out time" />
          </FieldRow>
        </FieldFrame>
      )}
      <TextField control={control} name="reason" label="Reason" placeholder="Forgot their phone" />
    </ConfirmSheet>
  );
}
