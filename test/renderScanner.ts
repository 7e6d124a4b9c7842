import { act, waitFor } from '@testing-library/react-native';

import { listSites, scanCard } from '../app/api/generated';
import { ScannerScreen } from '../app/screens/scanner/ScannerScreen';
import { FakeApi } from './FakeApi';
import { buildCardHolder } from './fixtures/cards';
import { buildSite } from './fixtures/sites';
import type { PhoneOptions } from './preparePhone';
import { renderScreen, type RenderedScreen } from './renderScreen';

export const CARD_PAYLOAD = 'lintel:card:610284537740:46119246';

export const guardedSite = buildSite();

export const cardVerdict = {
  at: '2026-03-09T11:20:00Z',
  gateName: 'Main gate',
  holder: buildCardHolder(),
};

interface RenderedScanner extends RenderedScreen {
  /** Waits for the camera to run, and shows it a QR code. */
  scanCode: (payload: string) => Promise<void>;
}

/** Renders the scanner for a guard of `guardedSite`. By default the server grants every card. */
export async function renderScanner({
  api = new FakeApi(),
  ...options
}: PhoneOptions = {}): Promise<RenderedScanner> {
  api
    .setDefaultResponse(listSites, { items: [guardedSite] })
    .setDefaultResponse(scanCard, ({ body }) => ({ ...cardVerdict, id: body.id }));
  const rendered = await renderScreen(ScannerScreen, {
    api,
    user: { roles: ['guard'], siteIds: [guardedSite.id] },
    ...options,
  });
  const { camera } = rendered.services;

  async function scanCode(payload: string): Promise<void> {
    await waitFor(() => expect(camera.isRunning).toBe(true));
    await act(async () => camera.emitCode(payload));
  }
  return { ...rendered, scanCode };
}
