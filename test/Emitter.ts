import type { Unsubscribe } from '../app/services';

/** A set of listeners for one kind of event. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    [...this.listeners].forEach((listener) => listener(event));
  }

  /** Resolves with the next event, or with `abortEvent` once `signal` is aborted. */
  waitForEvent(signal: AbortSignal, abortEvent: Event): Promise<Event> {
    if (signal.aborted) {
      return Promise.resolve(abortEvent);
    }
    return new Promise((resolve) => {
      const settle = (event: Event): void => {
        unsubscribe();
        resolve(event);
      };
      const unsubscribe = this.subscribe(settle);
      signal.addEventListener('abort', () => settle(abortEvent));
    });
  }
}
