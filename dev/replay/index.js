/** `npm run replay:trace -- FILE`. The last line of its output is the result as JSON. */
import path from 'node:path';
import process from 'node:process';

import { exitWithError } from '../launcher/prerequisites.js';
import { startTestServer } from '../server/testServer.js';
import { readTrace } from './readTrace.js';
import { replayTrip } from './replayTrip.js';

const commandArguments = process.argv.slice(2);
if (commandArguments.length !== 1) exitWithError('Usage: npm run replay:trace -- FILE');

// npm runs scripts in the repository's root, and INIT_CWD is where the command was typed.
const filePath = path.resolve(process.env.INIT_CWD ?? '.', commandArguments[0]);
const samples = await readTrace(filePath).catch((error) =>
  exitWithError(`Cannot read the trace ${filePath}: ${error.message}`),
);

console.log(`Replaying ${samples.length} samples on a temporary database...`);
const server = await startTestServer();
try {
  console.log(JSON.stringify(await replayTrip(server, samples)));
} finally {
  await server.stop();
}
