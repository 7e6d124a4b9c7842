import type { ReactElement } from 'react';

import { deleteHoliday, type Holiday } from '../../../api/generated';
import { ConfirmButton, DateTile, ListRow } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';
import { formatDate } from '../../../utils/format';

export function HolidayRow({ holiday }: { holiday: Holiday }): ReactElement {
  const { isAdmin } = useCurrentUser();
  const invalidateTags = useInvalidateTags();

  async function removeHoliday(): Promise<void> {
    await deleteHoliday({ path: { id: holiday.id } });
    invalidateTags('leave', 'attendance');
    showToast('Holiday removed');
  }

  return (
    <ListRow
      leading={<DateTile showsMonth date={holiday.date} />}
      title={holiday.name}
      subtitle={formatDate(holiday.date)}
      trailing={
        isAdmin && (
          <ConfirmButton
            compact
            destructive
            variant="text"
            label="Remove"
            aria-label={`Remove ${holiday.name}`}
            title={`Remove ${holiday.name}?`}
            description="It becomes an ordinary day. Existing leave requests keep their number of days."
            confirmLabel="Remove holiday"
            onConfirm={removeHoliday}
          />
        )
      }
    />
  );
}
