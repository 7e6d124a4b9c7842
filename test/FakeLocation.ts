import type { LocationFix, LocationPermission, LocationService, Position } from '../app/services';

export class FakeLocation implements LocationService {
  permission: LocationPermission = 'precise';
  /** The user's response to the prompt, which appears while `permission` is undetermined. */
  promptResponse: LocationPermission = 'precise';
  /** Null simulates a phone that gets no fix. */
  position: Position | null = null;
  isMocked = false;
  /** While set, `getFix` waits for it, which holds a screen in its locating state. */
  fixDelay: Promise<void> | null = null;
  fixRequestCount = 0;

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResponse;
    }
    return this.permission;
  }

  async getFix(): Promise<LocationFix | null> {
    this.fixRequestCount += 1;
    await this.fixDelay;
    const isPermitted = this.permission === 'precise' || this.permission === 'approximate';
    if (!isPermitted || this.position === null) {
      return null;
    }
    return { ...this.position, timestampMs: Date.now(), isMocked: this.isMocked };
  }
}
