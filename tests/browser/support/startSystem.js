import * as commands from '../../../dev/launcher/commands.js';
import { findFreePort } from '../../../dev/launcher/network.js';
import { startProcesses } from './startProcesses.js';

/**
 * Starts API, worker, dispatch console and preview on a temporary database and free ports, and passes their
 * addresses to the tests in the environment. Returns the function that stops them.
 */
export default async function startSystem() {
  const [dispatchPort, mailPort] = await Promise.all([findFreePort(), findFreePort()]);
  const { server, previewUrl, stopProcesses } = await startProcesses({
    ports: [dispatchPort, mailPort],
    buildCommands: ({ apiUrl, apiKey, databaseUrl }) => [
      commands.buildWorkerCommand({ databaseUrl, dispatchPort, mailPort }),
      commands.buildMailCommand({ port: mailPort }),
      commands.buildDispatchCommand({ port: dispatchPort, apiUrl, apiKey }),
    ],
  });

  process.env.SYSTEM_UNDER_TEST = JSON.stringify({
    apiUrl: server.apiUrl,
    apiKey: server.apiKey,
    previewUrl,
    dispatchUrl: `http://127.0.0.1:${dispatchPort}`,
  });
  return stopProcesses;
}
