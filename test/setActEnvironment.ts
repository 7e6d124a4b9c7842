import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/**
 * Sets whether React expects every update inside act(). TanStack Query notifies components from a
 * timer, so it then needs a scope of its own. It gets none otherwise, because ending that scope
 * also ends an asynchronous act() that is still flushing.
 */
export function setActEnvironment(isEnabled: boolean): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isEnabled });
  notifyManager.setNotifyFunction(isEnabled ? act : (notify) => notify());
}
