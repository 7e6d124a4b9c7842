import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { LeaveType } from '../../../api/generated';
import { addDefaultLeaveTypesMutation } from '../../../api/generated/@tanstack/react-query.gen';
import {
  Button,
  EmptyState,
  ErrorBanner,
  IconCircle,
  ListCard,
  ListRow,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useInvalidateTags } from '../../../hooks/useInvalidateTags';
import { showToast } from '../../../store/toastStore';
import { formatCount } from '../../../utils/format';
import { getLeaveTypeAppearance } from '../leaveTypeAppearance';

export function LeaveTypeList({ leaveTypes }: { leaveTypes: LeaveType[] }): ReactElement {
  const navigation = useAppNavigation();
  if (leaveTypes.length === 0) return <DefaultTypesOffer />;
  return (
    <ListCard>
      {leaveTypes.map((leaveType) => (
        <ListRow
          key={leaveType.id}
          leading={<IconCircle {...getLeaveTypeAppearance(leaveType.name)} />}
          title={leaveType.name}
          subtitle={`${formatCount(leaveType.annualDays, 'day')} a year`}
          onPress={() => navigation.navigate('LeaveTypeForm', { leaveType })}
        />
      ))}
    </ListCard>
  );
}

function DefaultTypesOffer(): ReactElement {
  const invalidateTags = useInvalidateTags();
  const { mutate, isPending, error } = useMutation({
    ...addDefaultLeaveTypesMutation(),
    onSuccess: () => {
      invalidateTags('leave', 'dashboard', 'organization');
      showToast('Leave types added');
    },
  });
  return (
    <>
      <EmptyState
        icon="sunny-outline"
        message="Start with Annual, Sick and Casual leave. You can change their days afterwards."
      >
        <Button
          compact
          label="Add the usual types"
          loading={isPending}
          onPress={() => mutate({})}
        />
      </EmptyState>
      <ErrorBanner error={error} />
    </>
  );
}
