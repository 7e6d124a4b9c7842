import { waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../test/FakeApi';
import { FakeSecureStorage } from '../../test/FakeStorage';
import { preparePhone, TEST_API_URL } from '../../test/preparePhone';
import { configureApiClient } from '../api/client';
import { signOut } from '../api/generated';
import { createRevocationStore } from './revocationStore';

async function connectApi(api: FakeApi): Promise<void> {
  configureApiClient({
    apiUrl: TEST_API_URL,
    getToken: jest.fn(),
    onUnauthorized: jest.fn(),
    uses24HourClock: () => false,
  });
  await preparePhone({ api });
}

async function readStoredTokens(storage: FakeSecureStorage): Promise<string[]> {
  const store = createRevocationStore(storage);
  await store.getState().restoreTokens();
  return store.getState().tokens;
}

it('stores the newest five tokens, which fit one secure storage value', async () => {
  const storage = new FakeSecureStorage();
  const { addToken } = createRevocationStore(storage).getState();
  const tokens = [...'abcdefg'].map((letter) => letter.repeat(350));

  for (const token of tokens) await addToken(token);

  expect(await readStoredTokens(storage)).toEqual(tokens.slice(-5));
});

it('keeps only the token whose request fails', async () => {
  await connectApi(
    new FakeApi().setResponse(signOut, ({ token }) =>
      token === 'first' ? Promise.reject(new Error('connection reset')) : undefined,
    ),
  );
  const storage = new FakeSecureStorage();
  const { addToken, revokeTokens } = createRevocationStore(storage).getState();
  await addToken('first');
  await addToken('second');

  await expect(revokeTokens()).rejects.toThrow('connection reset');

  await waitFor(async () => expect(await readStoredTokens(storage)).toEqual(['first']));
});

it('revokes a token that could not be stored', async () => {
  const api = new FakeApi().setResponse(signOut);
  await connectApi(api);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const storage = new FakeSecureStorage();
  storage.writeError = new Error('storage is full');
  const { addToken, revokeTokens } = createRevocationStore(storage).getState();
  await addToken('token');

  await revokeTokens();

  expect(api.getRequests(signOut)).toMatchObject([{ token: 'token' }]);
});
