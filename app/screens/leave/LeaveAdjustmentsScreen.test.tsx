import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { listLeaveAdjustments } from '../../api/generated';
import { LeaveAdjustmentsScreen } from './LeaveAdjustmentsScreen';

const adjustment = {
  id: 'adjustment',
  userId: 'user-asha',
  typeId: 'type-annual',
  typeName: 'Annual',
  year: 2027,
  reason: 'Carried over',
  createdByName: 'Mira Okafor',
  createdAt: '2027-01-04T09:00:00Z',
};

it.each([
  [2.5, '+2.5 days'],
  [-1, '−1 day'],
])('shows an adjustment of %d as %s', async (days, expected) => {
  const api = new FakeApi().setResponse(listLeaveAdjustments, { items: [{ ...adjustment, days }] });

  await renderScreen(LeaveAdjustmentsScreen, { api });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
