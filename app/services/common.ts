/** Removes the listener that the call returning it registered. */
export type Unsubscribe = () => void;

/**
 * `undetermined` means that a request shows the system prompt. `denied` means that the user
 * refused, so the screen offers Open Settings.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  /** Reads the status without prompting. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}
