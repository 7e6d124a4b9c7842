import type { ReactElement } from 'react';

import type { AttendanceDay } from '../../../api/generated';
import { Banner, Card, Column, Row, StatusPill, Text } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { attendanceStatusAppearances } from '../../../utils/attendanceLabels';
import { formatDuration, joinDetails } from '../../../utils/format';
import {
  formatDayTitle,
  formatEditor,
  getWorkedMinutes,
  WORKED_TIME_UPDATE_INTERVAL_MS,
} from '../daySummary';

export function DaySummaryCard({ day }: { day: AttendanceDay }): ReactElement {
  const formatter = useFormatter();
  const nowMs = useNow(WORKED_TIME_UPDATE_INTERVAL_MS);
  const isHalfDayOfLeave = day.leaveDays > 0 && day.leaveDays < 1;
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary">
            {day.openSince ? 'Worked so far' : 'Worked'}
          </Text>
          <StatusPill {...attendanceStatusAppearances[day.status]} />
        </Row>
        <Text variant="display">{formatDuration(getWorkedMinutes(day, nowMs))}</Text>
        <Text color="textSecondary">
          {joinDetails(
            formatDayTitle(day, formatter),
            isHalfDayOfLeave && 'Half day of leave',
            formatEditor(day),
          )}
        </Text>
      </Column>
      {day.status === 'autoOut' && !day.pendingRequestKind && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="There was no punch out, so this day closed automatically. A correction sets the real times."
        />
      )}
    </Card>
  );
}
