import {
  MIN_BEACON_RSSI_DBM,
  type Beacon,
  type BeaconScanOptions,
  type BeaconScanResult,
  type BeaconService,
  type BluetoothStatus,
  type Unsubscribe,
} from '../app/services';
import { Emitter } from './Emitter';

export class FakeBeacons implements BeaconService {
  /** The beacon in range. While null, `findBeacon` waits for `finishScan` or for its signal. */
  beacon: Beacon | null = null;
  settingsOpenCount = 0;
  private status: BluetoothStatus = 'on';
  private readonly statusChanges = new Emitter<BluetoothStatus>();
  private readonly results = new Emitter<BeaconScanResult>();

  get isScanning(): boolean {
    return this.results.listenerCount > 0;
  }

  setStatus(status: BluetoothStatus): void {
    this.status = status;
    this.statusChanges.emit(status);
  }

  /** Resolves the scan in progress. */
  finishScan(result: BeaconScanResult): void {
    this.results.emit(result);
  }

  async requestAccess(): Promise<BluetoothStatus> {
    return this.status;
  }

  onStatusChange(listener: (status: BluetoothStatus) => void): Unsubscribe {
    return this.statusChanges.subscribe(listener);
  }

  async openBluetoothSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async findBeacon({ uuids, signal }: BeaconScanOptions): Promise<BeaconScanResult> {
    const { beacon } = this;
    if (this.status !== 'on') {
      return { status: 'failed' };
    }
    if (beacon === null) {
      return this.results.waitForEvent(signal, { status: 'cancelled' });
    }
    if (!uuids.includes(beacon.uuid)) {
      return { status: 'notFound' };
    }
    return beacon.rssi > MIN_BEACON_RSSI_DBM ? { status: 'found', beacon } : { status: 'tooFar' };
  }
}
