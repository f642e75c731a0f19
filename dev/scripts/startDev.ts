/** Runs server/dev and Expo until either exits. `--lan` serves a physical phone; `--reset` deletes the demo data. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import testLogins from '../testLogins.json';
import { assertPortIsFree, findLanAddress, waitUntilAvailable } from './network';

const API_PORT = process.env.DEV_API_PORT || '8080';
const APP_PORT = process.env.DEV_APP_PORT || '8081';

async function printSummaryWhenReady(apiUrl: string, appAddress: string): Promise<void> {
  await Promise.all([waitUntilAvailable(`${apiUrl}/readyz`), waitUntilAvailable(`http://${appAddress}/status`)]);
  const loginLines = testLogins.map(
    ({ description, phone, password }) => `  ${description.padEnd(20)}${phone}  ${password}`,
  );
  console.log(`
Tillsight is running. Ctrl-C stops everything.

  Browser preview     http://${appAddress}
  Expo Go             exp://${appAddress}
  API                 ${apiUrl}

Test logins
${loginLines.join('\n')}
`);
}

/** Metro builds a bundle on its first request, so requesting it now overlaps that build with the server's. */
async function prebuildPreview(appUrl: string): Promise<void> {
  await waitUntilAvailable(`${appUrl}/status`);
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  await (await fetch(`${appUrl}${bundlePath}`)).arrayBuffer();
}

async function startDev(): Promise<void> {
  const { lan, reset } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, reset: { type: 'boolean', default: false } },
  }).values;
  const apiHost = lan ? process.env.DEV_LAN_ADDRESS || findLanAddress(networkInterfaces()) : '127.0.0.1';
  const appHost = lan ? apiHost : 'localhost';
  const apiUrl = `http://${apiHost}:${API_PORT}`;
  await assertPortIsFree(appHost, APP_PORT, 'DEV_APP_PORT');

  console.log('Starting Tillsight. The first start compiles the server and seeds the database.');
  const { result } = concurrently(
    [
      `go -C server run ./dev -host ${apiHost} -reset=${reset}`,
      {
        command: `expo start dev ${lan ? '--lan' : '--localhost'} --port ${APP_PORT}`,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          ...(lan && { REACT_NATIVE_PACKAGER_HOSTNAME: appHost }),
        },
      },
    ],
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  void printSummaryWhenReady(apiUrl, `${appHost}:${APP_PORT}`);
  // Metro reports a failed build itself.
  if (!lan) prebuildPreview(`http://${appHost}:${APP_PORT}`).catch(() => undefined);
  // The command that failed has printed its own error.
  await result.catch(() => process.exit(1));
}

startDev().catch((error: Error) => {
  console.error(`Error: ${error.message}`);
  process.exit(1);
});
