import { screen, waitFor } from '@testing-library/react-native';

import { getPunchStatus, type PunchOverview } from '../app/api/generated';
import { PunchScreen } from '../app/screens/punch/PunchScreen';
import { FakePunchServer } from './FakePunchServer';
import { createServicesAtGate } from './fixtures/punch';
import type { PhoneOptions } from './preparePhone';
import { renderScreen, type RenderedScreen } from './renderScreen';

/** Renders Punch on a phone at the gate, and resolves once the first fix has been read. */
export async function renderPunchScreen({
  overview,
  api = new FakePunchServer().api,
  services = createServicesAtGate(),
  ...options
}: PhoneOptions & { overview?: PunchOverview } = {}): Promise<RenderedScreen> {
  if (overview) api.setResponse(getPunchStatus, overview);
  const rendered = await renderScreen(PunchScreen, { api, services, ...options });

  await screen.findByLabelText(/^Map/);
  await waitFor(() => expect(screen.queryByText('Finding your location…')).not.toBeOnTheScreen());
  return rendered;
}
