import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../test/FakeApi';
import { pressButton } from '../test/pressButton';
import { openTab, renderApp } from '../test/renderApp';
import { markNotificationRead } from './api/generated';

const SHEET_TITLE = 'Sign out of Lintel?';

async function tapNotificationOverSheet() {
  const { services } = await renderApp({ api: new FakeApi().setResponse(markNotificationRead) });
  await openTab('More');
  await pressButton('Sign out');
  await screen.findByText(SHEET_TITLE);

  const data = { notificationId: 'notification', subject: JSON.stringify({ type: 'card' }) };
  await act(async () => services.localNotifications.emitTap(data));
}

it('hides an open sheet when a tapped notification opens another screen', async () => {
  await tapNotificationOverSheet();

  // A native modal stays on top although the screen that renders it is hidden.
  expect(screen.queryByText(SHEET_TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('shows the sheet again on the return to its screen', async () => {
  await tapNotificationOverSheet();

  await pressButton('Back');

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});
