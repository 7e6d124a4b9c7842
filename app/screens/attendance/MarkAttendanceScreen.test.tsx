import { screen } from '@testing-library/react-native';

import { FakeApi, ProblemResponse } from '../../../test/FakeApi';
import { fillField, pressOption } from '../../../test/fillField';
import { buildTeamMember } from '../../../test/fixtures/attendance';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { createMarks, listTeamAttendance } from '../../api/generated';
import { MarkAttendanceScreen } from './MarkAttendanceScreen';

const members = [
  buildTeamMember({ userId: 'user-asha', userName: 'Asha Rao' }),
  buildTeamMember(),
  buildTeamMember({ userId: 'user-ivy', userName: 'Ivy Chen' }),
  buildTeamMember({ userId: 'user-nina', userName: 'Nina Petrov', status: 'leave', leaveDays: 1 }),
];

async function renderMarking(refusedUserId?: string) {
  const { problem } = new ProblemResponse({ userMessage: 'This day already has punches' });
  const api = new FakeApi()
    .setResponse(listTeamAttendance, { date: '2026-01-21', items: members })
    .setResponse(createMarks, ({ body }) => ({
      items: body.marks.map(({ id, userId }) => ({
        id,
        userId,
        problem: userId === refusedUserId ? problem : undefined,
      })),
    }));
  const { isClosed } = await renderScreen(MarkAttendanceScreen, {
    api,
    params: { date: '2026-01-21' },
    user: { roles: ['admin'] },
  });
  return {
    isClosed,
    getMarks: (requestIndex = 0) => api.getRequests(createMarks)[requestIndex].body.marks,
  };
}

async function markEveryone() {
  await pressButton('Select all');
  await pressButton('Mark 2 present');
  await fillField('Reason', 'Training day');
  await pressButton('Save');
}

it('leaves the user and people on leave out of Select all', async () => {
  const { getMarks } = await renderMarking();

  await markEveryone();

  expect(getMarks().map(({ userId }) => userId)).toEqual(['user-daniel', 'user-ivy']);
});

it('closes once everyone is marked', async () => {
  const { isClosed } = await renderMarking();

  await markEveryone();

  await screen.findByText('2 people marked present');
  expect(isClosed()).toBe(true);
});

it('sends exact times', async () => {
  const { getMarks } = await renderMarking();
  await pressOption('checkbox', 'Daniel Kim');
  await pressButton('Mark 1 present');

  await pressOption('tab', 'Exact times');
  await fillField('In time', '09:00');
  await fillField('Out time', '13:00');
  await fillField('Reason', 'Training day');
  await pressButton('Save');

  expect(getMarks()).toMatchObject([{ inTime: '09:00', outTime: '13:00' }]);
});

it('names the person whose mark was refused', async () => {
  await renderMarking('user-ivy');

  await markEveryone();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Ivy Chen.*already has punches/);
});

it('retries only the refused mark, with its ID', async () => {
  const { getMarks } = await renderMarking('user-ivy');
  await markEveryone();
  await screen.findByText('1 of 2 marked present');

  await pressButton('Save');

  expect(getMarks(1)).toEqual([getMarks(0)[1]]);
});
