import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { Text } from '../../components';
import { SetupGuide } from './SetupGuide';
import { useSetupSteps } from './useSetupSteps';

function renderGuide(counts = {}) {
  const summary = {
    siteCount: 0,
    gateCount: 0,
    userCount: 1,
    cardCount: 0,
    leaveTypeCount: 0,
    ...counts,
  };
  return renderScreen(function Home() {
    const steps = useSetupSteps(summary);
    return steps ? <SetupGuide steps={steps} /> : <Text>Dashboard</Text>;
  });
}

it.each([
  ['Add a site', 'SiteForm', {}],
  ['Add a gate', 'GateForm', { siteCount: 1 }],
  ['Invite your team', 'PersonForm', {}],
  ['Issue cards', 'IssueCard', {}],
  ['Set up leave', 'LeaveSettings', {}],
])('leads from "%s" to %s', async (title, expected, counts) => {
  const { navigations } = await renderGuide(counts);

  await pressButton(title);

  expect(navigations).toMatchObject([{ name: expected }]);
});

it('does not offer a gate before there is a site', async () => {
  await renderGuide();

  await screen.findByText('Add a gate');
  expect(screen.queryByRole('button', { name: 'Add a gate' })).toBeNull();
});

it('counts finished steps in the progress', async () => {
  await renderGuide({ siteCount: 1, userCount: 3 });

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

it('can be hidden once people are able to punch', async () => {
  await renderGuide({ siteCount: 1, gateCount: 1, userCount: 2 });

  await pressButton('Hide this guide');

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
