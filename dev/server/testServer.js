import axios from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createDispatchClient } from '../client/dispatchClient.js';
import { PYTHON_PATH } from '../paths.js';

/**
 * Starts the real server on a temporary database and a free port. It uses no timer, so it also works under
 * fake timers. The server stops and drops its database when this process ends.
 */
export async function startTestServer({ isSeeded = false, browserOrigins = [] } = {}) {
  const options = [...(isSeeded ? ['--seed'] : []), ...browserOrigins.map((origin) => `--origin=${origin}`)];
  const serverProcess = spawn(PYTHON_PATH, ['-m', 'dev.server.temporary_api', ...options], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');

  const [firstLine] = await Promise.race([
    once(createInterface({ input: serverProcess.stdout }), 'line'),
    exitPromise.then(([exitCode]) => {
      throw new Error(`The test server exited with code ${exitCode} before it was ready`);
    }),
  ]);
  const description = JSON.parse(firstLine);

  return {
    ...description,
    dispatch: createDispatchClient(description),

    /** Freezes the server's clock at `time` (a Date, epoch ms or ISO text). */
    async setClock(time) {
      await axios.put(`${description.apiUrl}/test/clock`, { now: new Date(time).toISOString() });
    },

    /** Runs the worker's job that offers due scheduled trips, once. */
    async offerScheduledTrips() {
      await axios.post(`${description.apiUrl}/test/jobs/offer-scheduled-trips`);
    },

    async stop() {
      serverProcess.stdin.end();
      await exitPromise;
    },
  };
}
