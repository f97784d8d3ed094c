import { concurrently } from 'concurrently';

import { buildPreviewCommand } from '../../../dev/launcher/commands.js';
import { findFreePort, waitForPort } from '../../../dev/launcher/network.js';
import { buildPreviewBundle } from '../../../dev/launcher/previewBundle.js';
import { startTestServer } from '../../../dev/server/testServer.js';

/**
 * Starts the API on a temporary database, the preview, and the commands that `buildCommands(server)` returns.
 * Resolves once the preview is built and each of `ports` accepts connections.
 */
export async function startProcesses({ isSeeded = false, buildCommands = () => [], ports = [] }) {
  const previewPort = await findFreePort();
  const previewUrl = `http://localhost:${previewPort}`;
  const server = await startTestServer({ isSeeded, browserOrigins: [previewUrl] });

  const previewCommand = buildPreviewCommand({ port: previewPort, apiUrl: server.apiUrl });
  const processes = concurrently(
    // With CI set Metro watches no files, so an edit cannot reload the page during a run.
    [...buildCommands(server), { ...previewCommand, env: { ...previewCommand.env, CI: 'true' } }],
    { killOthersOn: ['failure'] },
  );
  const exitPromise = Promise.allSettled([processes.result]);

  async function stopProcesses() {
    processes.commands.forEach((command) => command.kill());
    await exitPromise;
    await server.stop();
  }

  try {
    await Promise.all([previewPort, ...ports].map(waitForPort));
    await buildPreviewBundle(previewUrl);
  } catch (error) {
    await stopProcesses();
    throw error;
  }
  return { server, previewUrl, stopProcesses };
}
