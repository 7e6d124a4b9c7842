// Starts the development server, Metro for a phone's development build, and the browser preview.
// Arguments are passed to the development server, as in `npm run dev -- --reset-database`.
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

import { PORTS } from '../dev/ports';
import { buildDevServer, EXPO_ENVIRONMENT } from './devTools';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanEntry?.address ?? 'localhost';
}

const lanAddress = getLanAddress();
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${PORTS.api}`;
const previewUrl = `http://localhost:${PORTS.preview}`;

console.log('Building the server…');
const serverCommand = [
  `"${buildDevServer()}"`,
  '--seed-file dev/seed.json',
  `--seed-timezone ${Intl.DateTimeFormat().resolvedOptions().timeZone}`,
  `--listen-address :${PORTS.api}`,
  `--dev-listen-address 127.0.0.1:${PORTS.devApi}`,
  `--public-url ${apiUrl}`,
  `--preview-origin ${previewUrl}`,
  ...process.argv.slice(2),
].join(' ');

console.log(`
  Browser preview  ${previewUrl}
  Server           ${apiUrl}
  Metro (phone)    http://${lanAddress}:${PORTS.metro}

  The server prints the test logins and every mail below. Ctrl-C stops everything.
`);

concurrently(
  [
    { name: 'server', command: serverCommand },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${PORTS.metro}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${PORTS.preview}`,
      cwd: 'dev',
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'] },
).result.catch(() => {
  process.exitCode = 1;
});
