import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../test/FakeApi';
import { buildOrganization, buildUser } from '../../test/fixtures/account';
import { renderScreen } from '../../test/renderScreen';
import { getMe } from '../api/generated';
import { Text } from '../components';
import { useCurrentUser } from '../hooks/useCurrentUser';

function UserProbe() {
  const { user, serverClockOffsetMs } = useCurrentUser();
  return <Text>{`${user.fullName}, offset ${Math.round(serverClockOffsetMs / 60_000)} min`}</Text>;
}

it('opens offline with the last known user and server clock offset', async () => {
  const api = new FakeApi().setResponse(getMe, () => ({
    user: buildUser(),
    organization: buildOrganization(),
    serverTime: new Date(Date.now() + 7 * 60_000).toISOString(),
  }));
  const { services } = await renderScreen(UserProbe, { api });
  screen.unmount();
  services.network.setOnline(false);

  await renderScreen(UserProbe, { services });

  expect(screen.getByText('Asha Rao, offset 7 min')).toBeOnTheScreen();
});
