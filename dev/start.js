/**
 * `npm run dev`. Its settings are DATABASE_URL, the four port variables below, and DEV_HOST: the address at
 * which a phone reaches this computer. With DEV_HOST=localhost nothing is open to the network.
 */
import { concurrently } from 'concurrently';

import * as commands from './launcher/commands.js';
import { findFreePort, findLanAddress, isPortInUse, isValidPort, waitForPort } from './launcher/network.js';
import { exitWithError, runPythonModule } from './launcher/prerequisites.js';
import { buildPreviewBundle } from './launcher/previewBundle.js';
import { printSummary } from './launcher/summary.js';
import { FLEET } from './seed/fleet.js';

const { API_PORT = 8000, DISPATCH_PORT = 8001, METRO_PORT = 8081, PREVIEW_PORT = 8082 } = process.env;
const portsByVariable = { API_PORT, DISPATCH_PORT, METRO_PORT, PREVIEW_PORT };

for (const [variable, port] of Object.entries(portsByVariable)) {
  if (!isValidPort(port)) {
    exitWithError(`${variable} is '${port}': set it to a port number.`);
  }
  if (await isPortInUse(port)) {
    exitWithError(`Port ${port} is in use: stop the program that has it, or set ${variable} to a free port.`);
  }
}

const phoneHost = process.env.DEV_HOST || findLanAddress() || 'localhost';
const apiUrl = `http://localhost:${API_PORT}`;
const phoneApiUrl = `http://${phoneHost}:${API_PORT}`;
const metroUrl = `http://${phoneHost}:${METRO_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const dispatchUrl = `http://localhost:${DISPATCH_PORT}`;
const mailPort = await findFreePort();

runPythonModule('dev.server.prepare_database', { PUBLIC_URL: apiUrl });

// React Native sends the API's own address as the origin of its socket.
const additionalOrigins = [phoneApiUrl, previewUrl, `http://127.0.0.1:${PREVIEW_PORT}`];

console.log('Starting the servers. The addresses follow once the app is built, which can take a minute.');

const { result } = concurrently(
  [
    commands.buildApiCommand({ phoneHost, port: API_PORT, publicUrl: apiUrl, additionalOrigins }),
    commands.buildWorkerCommand({
      databaseUrl: process.env.DATABASE_URL,
      dispatchPort: DISPATCH_PORT,
      mailPort,
    }),
    commands.buildMailCommand({ port: mailPort }),
    commands.buildDispatchCommand({ port: DISPATCH_PORT, apiUrl, apiKey: FLEET.dispatchApiKey }),
    commands.buildMetroCommand({ phoneHost, port: METRO_PORT, apiUrl: phoneApiUrl }),
    commands.buildPreviewCommand({ port: PREVIEW_PORT, apiUrl }),
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);

async function printSummaryWhenReady() {
  await Promise.all(Object.values(portsByVariable).map(waitForPort));
  await Promise.all([buildPreviewBundle(previewUrl), fetch(`${apiUrl}/health`)]);
  printSummary({ previewUrl, dispatchUrl, metroUrl, phoneApiUrl });
}

printSummaryWhenReady().catch((error) => console.error(error.message));
await result.catch(() => process.exit(1));
process.exit(0);
