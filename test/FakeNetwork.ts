import type { NetworkService, Unsubscribe } from '../app/services';
import { Emitter } from './Emitter';

export class FakeNetwork implements NetworkService {
  protected online = true;
  private readonly changes = new Emitter<boolean>();

  setOnline(isOnline: boolean): void {
    this.online = isOnline;
    this.changes.emit(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.online;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}
