import type { Photo, Unsubscribe } from '../app/services';
import { createFakePhoto } from './createFakePhoto';
import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

/** The camera permission, and the state behind the views of createFakeCameraViews. */
export class FakeCamera extends FakePermission {
  /** The QR code in view when a scanner becomes active. */
  code: string | null = null;
  photo: Photo = createFakePhoto();
  /** While set, a view that becomes active reports it through `onError`. */
  error: Error | null = null;
  private readonly codes = new Emitter<string>();

  get isRunning(): boolean {
    return this.codes.listenerCount > 0;
  }

  /** Shows `code` once to the scanner that is active now. */
  emitCode(code: string): void {
    this.codes.emit(code);
  }

  /** Runs the camera until the returned function is called. */
  startSession(onCode: (code: string) => void): Unsubscribe {
    const stopSession = this.codes.subscribe(onCode);
    if (this.code !== null) {
      onCode(this.code);
    }
    return stopSession;
  }
}
