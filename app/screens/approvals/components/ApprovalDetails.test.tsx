import { screen } from '@testing-library/react-native';

import { buildApprovalItem, buildCorrectionItem } from '../../../../test/fixtures/approvals';
import { buildLeaveRequest } from '../../../../test/fixtures/leave';
import { buildVehicleLog } from '../../../../test/fixtures/vehicles';
import { buildPendingVisitor } from '../../../../test/fixtures/visitors';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import type { ApprovalItem } from '../../../api/generated';
import { ApprovalDetails } from './ApprovalDetails';

function renderDetails(item: ApprovalItem) {
  return renderScreen(() => <ApprovalDetails item={item} />);
}

it('shows the recorded times beside the requested ones', async () => {
  await renderDetails(
    buildCorrectionItem({
      recorded: { status: 'autoOut', firstIn: '2027-01-12T08:55:00Z', workedMinutes: 720 },
    }),
  );

  expect(screen.getByText('8:55 AM – auto')).toBeOnTheScreen();
  expect(screen.getByText('8:55 AM – 5:40 PM')).toBeOnTheScreen();
});

it('opens the day of the requester', async () => {
  const { navigations } = await renderDetails(buildCorrectionItem());

  await pressButton(/No punches/);

  expect(navigations).toEqual([
    { name: 'AttendanceDay', params: { date: '2027-01-12', userId: 'user-daniel' } },
  ]);
});

it('says why a punch is under review', async () => {
  await renderDetails(
    buildCorrectionItem({ kind: 'punchReview', reviewReasons: ['locationUnverified'] }),
  );

  expect(screen.getByText(/Location unverified/)).toBeOnTheScreen();
});

it('shows whom a vehicle came for', async () => {
  await renderDetails(buildApprovalItem({ vehicle: buildVehicleLog({ linkedName: 'Ivy Chen' }) }));

  expect(screen.getByText('Ivy Chen')).toBeOnTheScreen();
});

it('shows the leave balance and who else is away', async () => {
  const leave = {
    request: buildLeaveRequest({ status: 'pending' }),
    costs: [{ year: 2027, days: 2, remainingDays: 12.5 }],
    teammatesAway: [
      {
        userName: 'Ivy Chen',
        startDate: '2027-02-03',
        endDate: '2027-02-04',
        status: 'approved' as const,
      },
    ],
  };

  await renderDetails(buildApprovalItem({ leave }));

  expect(screen.getByText('12.5 days')).toBeOnTheScreen();
  expect(screen.getByText('Ivy Chen · 3 – 4 Feb')).toBeOnTheScreen();
});

it('names the year of leave that is not in this year', async () => {
  const request = buildLeaveRequest({ startDate: '2020-02-04', endDate: '2020-02-05' });

  await renderDetails(buildApprovalItem({ leave: { request, costs: [], teammatesAway: [] } }));

  expect(screen.getByText('4 – 5 Feb · 2020')).toBeOnTheScreen();
});

it('says that a walk-in is waiting', async () => {
  await renderDetails(buildApprovalItem({ visitor: buildPendingVisitor({ walkIn: true }) }));

  expect(screen.getByText('Waiting at the gate now.')).toBeOnTheScreen();
});
