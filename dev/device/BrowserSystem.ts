import { FakeSystem } from '../../test/FakeSystem';

/** Opens links in a new tab, as a phone opens them in its browser. */
export class BrowserSystem extends FakeSystem {
  override async openUrl(url: string): Promise<void> {
    await super.openUrl(url);
    window.open(url, '_blank', 'noreferrer');
  }
}
