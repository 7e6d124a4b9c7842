import type { SiteArea, SiteExitService } from '../app/services';
import { FakePermission } from './FakePermission';

export class FakeSiteExit extends FakePermission implements SiteExitService {
  monitoredSite: SiteArea | null = null;

  async startMonitoring(site: SiteArea): Promise<void> {
    if (this.permission !== 'granted') {
      throw new Error(`Background location permission is ${this.permission}, expected granted`);
    }
    this.monitoredSite = site;
  }

  async stopMonitoring(): Promise<void> {
    this.monitoredSite = null;
  }
}
