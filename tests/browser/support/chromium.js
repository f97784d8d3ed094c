import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from '../../../dev/launcher/prerequisites.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return candidates.find(existsSync);
}

export function getChromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    exitWithError('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  // The resolver rule keeps the browser's own background requests from leaving the machine.
  const resolverRules = 'MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--host-resolver-rules=${resolverRules}`],
  };
}
