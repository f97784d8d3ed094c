import { concurrently } from 'concurrently';

import * as commands from '../../../dev/launcher/commands.js';
import { findFreePort, waitForPort } from '../../../dev/launcher/network.js';
import { buildPreviewBundle } from '../../../dev/launcher/previewBundle.js';
import { startTestServer } from '../../../dev/server/testServer.js';

/**
 * Starts API, worker, dispatch console and preview on a temporary database and free ports, and passes their
 * addresses to the tests in the environment. Returns the function that stops them.
 */
export default async function startSystem() {
  const [previewPort, dispatchPort, mailPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const previewUrl = `http://localhost:${previewPort}`;
  const dispatchUrl = `http://127.0.0.1:${dispatchPort}`;
  const server = await startTestServer({ browserOrigins: [previewUrl] });
  const { apiUrl, apiKey, databaseUrl } = server;

  const previewCommand = commands.buildPreviewCommand({ port: previewPort, apiUrl });
  const processes = concurrently(
    [
      commands.buildWorkerCommand({ databaseUrl, dispatchPort, mailPort }),
      commands.buildMailCommand({ port: mailPort }),
      commands.buildDispatchCommand({ port: dispatchPort, apiUrl, apiKey }),
      // With CI set Metro watches no files, so an edit cannot reload the page during a test.
      { ...previewCommand, env: { ...previewCommand.env, CI: 'true' } },
    ],
    { killOthersOn: ['failure'] },
  );
  const exitPromise = Promise.allSettled([processes.result]);

  async function stopSystem() {
    processes.commands.forEach((command) => command.kill());
    await exitPromise;
    await server.stop();
  }

  try {
    await Promise.all([previewPort, dispatchPort, mailPort].map(waitForPort));
    await buildPreviewBundle(previewUrl);
  } catch (error) {
    await stopSystem();
    throw error;
  }
  process.env.SYSTEM_UNDER_TEST = JSON.stringify({ apiUrl, apiKey, previewUrl, dispatchUrl });
  return stopSystem;
}
