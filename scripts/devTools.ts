import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Lets the Expo CLI start without internet access, an Expo account or a desktop. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Returns the path of the binary. Unlike `go run`, the binary receives the signals sent to it. */
export function buildDevServer(): string {
  const binaryPath = path.resolve('backend/bin/lintel-dev');
  execFileSync('go', ['-C', 'backend', 'build', '-o', binaryPath, './dev'], { stdio: 'inherit' });
  return binaryPath;
}
