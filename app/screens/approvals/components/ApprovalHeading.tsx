import type { ReactElement } from 'react';

import type { ApprovalItem } from '../../../api/generated';
import { Avatar, Column, IconCircle, PlateBadge, Text } from '../../../components';
import { requestKindLabels } from '../../../utils/attendanceLabels';
import { formatDate, joinDetails } from '../../../utils/format';
import { formatLeaveTitle } from '../../../utils/leaveLabels';
import { vehicleTypeAppearances } from '../../../utils/vehicleTypes';

/** Returns who or what a request is about. */
export function getSubjectName(item: ApprovalItem): string {
  return item.vehicle?.plate ?? item.visitor?.name ?? item.requesterName;
}

function getSubtitle({ attendance, leave, visitor, vehicle, summary }: ApprovalItem): string {
  if (attendance) {
    return joinDetails(requestKindLabels[attendance.kind], formatDate(attendance.date));
  }
  if (leave) return formatLeaveTitle(leave.request);
  if (visitor) return joinDetails(visitor.company, visitor.siteName);
  if (vehicle) return joinDetails(vehicleTypeAppearances[vehicle.type].label, vehicle.gateName);
  return summary;
}

/** The leading children of a card's first row. */
export function ApprovalHeading({ item }: { item: ApprovalItem }): ReactElement {
  const name = getSubjectName(item);
  return (
    <>
      {item.vehicle ? (
        <IconCircle icon={vehicleTypeAppearances[item.vehicle.type].icon} tone="warning" />
      ) : (
        <Avatar name={name} />
      )}
      <Column fill gap="xxs">
        {item.vehicle ? <PlateBadge plate={name} /> : <Text variant="bodyStrong">{name}</Text>}
        <Text variant="caption" color="textSecondary">
          {getSubtitle(item)}
        </Text>
      </Column>
    </>
  );
}
