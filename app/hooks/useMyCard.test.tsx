import { act, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../test/FakeApi';
import { buildMyCard, TOTP_SECRET } from '../../test/fixtures/cards';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { getMyCard } from '../api/generated';
import { Button } from '../components';
import { useCardSync } from './useMyCard';
import { useSignOut } from './useSignOut';

function SignedInScreen() {
  useCardSync();
  return <Button label="Sign out" onPress={useSignOut()} />;
}

async function syncCard() {
  const api = new FakeApi().setResponse(getMyCard, buildMyCard());
  const { services } = await renderScreen(SignedInScreen, { api });
  const getSecureValues = () => [...services.secureStorage.items.values()].join();
  await waitFor(() => expect(getSecureValues()).toContain(TOTP_SECRET));
  return { api, services, getSecureValues };
}

it('removes the secret at sign-out', async () => {
  const { getSecureValues } = await syncCard();

  await pressButton('Sign out');

  await waitFor(() => expect(getSecureValues()).not.toContain(TOTP_SECRET));
});

it('removes the secret of a card that was revoked while the phone was offline', async () => {
  const { api, services, getSecureValues } = await syncCard();
  await act(async () => services.network.setOnline(false));
  api.setResponse(getMyCard, buildMyCard({ status: 'revoked', totpSecret: undefined }));

  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(getSecureValues()).not.toContain(TOTP_SECRET));
});
