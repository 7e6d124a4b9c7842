import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it has no browser interface to start.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH or the Chromium on PATH. Undefined selects Playwright's own browser. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
