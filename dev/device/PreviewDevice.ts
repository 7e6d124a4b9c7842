import { createStore } from 'zustand';

import { getMe, getMyCard } from '../../app/api/generated';
import { SchematicSiteMap } from '../../app/components/SchematicSiteMap';
import type { Services } from '../../app/services';
import { SESSION_TOKEN_KEY } from '../../app/store/sessionStore';
import { encodeCardPayload, generateTotpCode } from '../../app/utils/cardCode';
import { createFakeServices } from '../../test/createFakeServices';
import { DevApi, type PhysicalGate } from '../DevApi';
import { BrowserNetwork } from './BrowserNetwork';
import { BrowserDateTimePicker, BrowserPicker } from './BrowserPickers';
import { BrowserStorage } from './BrowserStorage';
import { BrowserSystem } from './BrowserSystem';
import { applySettings, DEFAULT_SETTINGS, type DeviceSettings } from './deviceSettings';
import { getStorageKeys } from './storageKeys';

interface PreviewDeviceOptions {
  apiUrl: string;
  devApiUrl: string;
  /** Phones with different names share no storage. */
  phoneName?: string;
}

interface DeviceState {
  settings: DeviceSettings;
  /** The gates of the signed-in user's organization. */
  gates: PhysicalGate[];
  /** Increases each time the app is restarted. */
  launchCount: number;
}

declare global {
  interface Window {
    /** Lets the control panel and the end-to-end tests operate the phone in this window. */
    previewDevice: PreviewDevice;
  }
}

/** A simulated phone: the services that the app receives, and the controls that operate them. */
export class PreviewDevice {
  readonly fakes = { ...createFakeServices(), system: new BrowserSystem() };
  readonly network = new BrowserNetwork();
  readonly store = createStore<DeviceState>(() => ({
    settings: DEFAULT_SETTINGS,
    gates: [],
    launchCount: 0,
  }));
  readonly services: Services;
  readonly apiUrl: string;
  readonly devApi: DevApi;
  private readonly settingsKey: string;

  constructor({ apiUrl, devApiUrl, phoneName }: PreviewDeviceOptions) {
    const storageKeys = getStorageKeys(phoneName);
    this.apiUrl = apiUrl;
    this.devApi = new DevApi(devApiUrl);
    this.settingsKey = storageKeys.settings;
    this.services = {
      ...this.fakes,
      secureStorage: new BrowserStorage(storageKeys.secure),
      keyValueStorage: new BrowserStorage(storageKeys.plain),
      network: this.network,
      webSockets: this.network,
      views: {
        ...this.fakes.views,
        SiteMap: SchematicSiteMap,
        DateTimePicker: BrowserDateTimePicker,
        Picker: BrowserPicker,
      },
    };
    this.updateSettings(JSON.parse(localStorage.getItem(this.settingsKey) ?? '{}'));
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    const settings = { ...this.store.getState().settings, ...changes };
    applySettings(settings, this.fakes);
    this.network.setOnline(settings.isOnline);
    localStorage.setItem(this.settingsKey, JSON.stringify(settings));
    this.store.setState({ settings });
  }

  restartApp(): void {
    this.store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  }

  async signIn(email: string): Promise<void> {
    const token = await this.devApi.createSession(email);
    await this.services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
    await this.loadGates(email);
    this.restartApp();
  }

  /** Follows a sign-in inside the app, and gates that an admin has added or changed. */
  async refreshGates(): Promise<void> {
    const token = await this.services.secureStorage.getItem(SESSION_TOKEN_KEY);
    if (token === null || !this.store.getState().settings.isOnline) return;
    const { data } = await getMe({ auth: token });
    await this.loadGates(data.user.email);
  }

  /** Holds a card or pass in front of the camera and the NFC reader, once. */
  presentCode(code: string): void {
    this.fakes.camera.emitCode(code);
    this.fakes.nfc.finishRead({ status: 'read', value: code });
  }

  /** Presents the code that My card shows now on the phone of the user with `email`. */
  async presentCard(email: string): Promise<void> {
    const { data: card } = await getMyCard({ auth: await this.devApi.createSession(email) });
    if (!card.totpSecret) throw new Error(`the card of ${email} has status ${card.status}`);
    const totpCode = generateTotpCode(card.totpSecret, Date.now());
    this.presentCode(encodeCardPayload({ cardNumber: card.cardNumber, totpCode }));
  }

  private async loadGates(email: string): Promise<void> {
    const gates = await this.devApi.listGates(email);
    const currentGateId = this.store.getState().settings.gate?.id;
    this.store.setState({ gates });
    this.updateSettings({ gate: gates.find(({ id }) => id === currentGateId) ?? gates[0] ?? null });
  }
}
