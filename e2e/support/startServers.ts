import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { buildDevServer, EXPO_ENVIRONMENT } from '../../scripts/devTools';
import { setServerUrls } from './serverUrls';
import { getAfternoonTimeZone } from './Workplace';

const PREVIEW_DIRECTORY = 'dev/.cache/preview';
const SERVER_LOG_FILE = 'dev/.cache/server.log';
const SERVER_START_TIMEOUT_MS = 180_000;
// The development server's default, in backend/internal/postgres/localdb.
const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/postgres';

/** Returns the `host:port` on loopback that the system chose. */
async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function findFreeAddress(): Promise<string> {
  const server = createServer();
  const address = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return address;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function exportPreview(): void {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', '.cache/preview'];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: 'dev',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the preview and a seeded server with a database of its own. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  exportPreview();
  const preview = createServer(sirv(PREVIEW_DIRECTORY));
  const previewUrl = `http://${await listenOnFreePort(preview)}`;

  const binaryPath = buildDevServer();
  const [apiAddress, devApiAddress] = await Promise.all([findFreeAddress(), findFreeAddress()]);
  const apiUrl = `http://${apiAddress}`;
  const databaseName = `lintel_e2e_${process.pid}`;
  const serverArguments = [
    '--seed-file=dev/seed.json',
    `--seed-timezone=${getAfternoonTimeZone()}`,
    `--database-name=${databaseName}`,
    '--drop-database-on-exit',
    `--listen-address=${apiAddress}`,
    `--dev-listen-address=${devApiAddress}`,
    `--public-url=${apiUrl}`,
    `--preview-origin=${previewUrl}`,
  ];
  const logFile = openSync(SERVER_LOG_FILE, 'w');
  const server = spawn(binaryPath, serverArguments, { stdio: ['ignore', logFile, logFile] });
  const exit = once(server, 'exit');
  process.once('exit', () => server.kill());

  const readiness = expect(() => fetch(`${apiUrl}/healthz`)).toPass({
    timeout: SERVER_START_TIMEOUT_MS,
  });
  await Promise.race([readiness, exit]);
  if (server.exitCode !== null) {
    throw new Error(`server exited with code ${server.exitCode}; see ${SERVER_LOG_FILE}`);
  }

  setServerUrls({
    previewUrl,
    apiUrl,
    devApiUrl: `http://${devApiAddress}`,
    databaseUrl: getDatabaseUrl(databaseName),
  });
  return async () => {
    preview.close();
    server.kill();
    await exit;
  };
}
