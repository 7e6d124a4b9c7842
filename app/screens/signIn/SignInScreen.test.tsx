import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { fillField } from '../../../test/fillField';
import { buildToken } from '../../../test/fixtures/account';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { requestSignInCode, verifySignInCode } from '../../api/generated';
import { SESSION_TOKEN_KEY } from '../../store/sessionStore';

const token = buildToken('user-asha');

function createApi() {
  return new FakeApi()
    .setResponse(requestSignInCode)
    .setResponse(verifySignInCode, { token, expiresAt: '2099-01-01T00:00:00Z' });
}

async function submitEmail(api = createApi(), email = 'asha@example.com') {
  const phone = await renderApp({ api, user: null });
  await fillField('Work email', email);
  await pressButton('Send code');
  return phone;
}

async function enterCode(code: string) {
  await fillField('Six-digit code', code);
}

it('signs in when the sixth digit is entered, and keeps the token in secure storage', async () => {
  const { services } = await submitEmail();

  await enterCode('481207');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  expect(services.secureStorage.items.get(SESSION_TOKEN_KEY)).toBe(token);
});

it('trims the email address', async () => {
  const { api } = await submitEmail(createApi(), ' asha@example.com ');

  expect(api.getRequests(requestSignInCode)[0]?.body).toEqual({ email: 'asha@example.com' });
});

it('sends nothing for a malformed email address', async () => {
  const { api } = await submitEmail(createApi(), 'asha');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.requestLog).toEqual([]);
});

it('offers Retry when the code cannot be requested', async () => {
  await submitEmail(createApi().setNetworkError(requestSignInCode));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('signs in with the latest code when no new one can be sent', async () => {
  const problem = { status: 429, errorCode: 'tooManyCodes' };
  await submitEmail(createApi().setProblem(requestSignInCode, problem));

  await pressButton('Enter the latest code');
  await enterCode('481207');

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});

it('accepts a pasted code with separators', async () => {
  const { api } = await submitEmail();

  await enterCode(' 481 207\n');

  await screen.findByLabelText('More');
  expect(api.getRequests(verifySignInCode)[0]?.body.code).toBe('481207');
});

it('clears a wrong code and shows the message of the server', async () => {
  await submitEmail(
    createApi().setProblem(verifySignInCode, { errorCode: 'wrongCode', userMessage: 'Wrong code' }),
  );

  await enterCode('000000');

  expect(await screen.findByText('Wrong code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('offers a new code at once when the code has expired', async () => {
  const { api } = await submitEmail(
    createApi().setProblem(verifySignInCode, { errorCode: 'codeExpired' }),
  );
  await enterCode('481207');

  await pressButton('Send a new code');

  await waitFor(() => expect(api.getRequests(requestSignInCode)).toHaveLength(2));
});

it('offers a new code after a countdown of 30 s', async () => {
  await submitEmail();
  await screen.findByText(/^Send a new code in 0:/);

  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  nowSpy.mockRestore();
});

it('tells a person without an organization to ask for an invite', async () => {
  await submitEmail(
    createApi().setProblem(verifySignInCode, { status: 403, errorCode: 'noOrganization' }),
  );

  await enterCode('481207');

  expect(await screen.findByText('Ask your admin for an invite')).toBeOnTheScreen();
});
