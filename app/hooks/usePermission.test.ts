import { renderHook, waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../test/emitAppState';
import { FakePermission } from '../../test/FakePermission';
import { usePermission } from './usePermission';

async function renderPermission(state, options) {
  const service = Object.assign(new FakePermission(), state);
  const { result } = renderHook(() => usePermission(service, options));
  await waitFor(() => expect(result.current.status).not.toBeNull());
  return { service, result };
}

async function reopenApp() {
  await emitAppState('background');
  await emitAppState('active');
}

it('does not prompt by default', async () => {
  const { result } = await renderPermission({ permission: 'undetermined' });

  expect(result.current.status).toBe('undetermined');
});

it('prompts with requestOnMount', async () => {
  const { result } = await renderPermission(
    { permission: 'undetermined' },
    { requestOnMount: true },
  );

  expect(result.current.status).toBe('granted');
});

it('picks up a permission granted in the system settings', async () => {
  const { service, result } = await renderPermission({ permission: 'denied' });

  service.permission = 'granted';
  await reopenApp();

  expect(result.current.status).toBe('granted');
});

it('stays denied when the system would allow a second prompt', async () => {
  const { service, result } = await renderPermission({ permission: 'denied' });

  service.permission = 'undetermined';
  await reopenApp();

  expect(result.current.status).toBe('denied');
});
