import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getServerUrls } from './serverUrls';

/** Runs the production command against the test server's database, and returns its output. */
export async function runLintel(commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'go',
    ['-C', 'backend', 'run', './cmd/lintel', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: getServerUrls().databaseUrl } },
  );
  return stdout;
}
