/** Imports no package, so that it can report that the packages are missing. */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { PYTHON_PATH } from '../paths.js';

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a Python module, and exits if it fails. The module prints the reason. */
export function runPythonModule(moduleName, env) {
  const options = { stdio: 'inherit', env: { ...process.env, ...env } };
  if (spawnSync(PYTHON_PATH, ['-m', moduleName], options).status !== 0) {
    process.exit(1);
  }
}

/** Exits with one line that names the first missing prerequisite and its fix. */
export function checkPrerequisites() {
  const minNodeVersion = Number.parseInt(readFileSync('.nvmrc', 'utf8'), 10);
  if (Number.parseInt(process.versions.node, 10) < minNodeVersion) {
    exitWithError(`Node ${process.versions.node} is too old: install Node ${minNodeVersion} or later.`);
  }
  if (!existsSync('node_modules')) {
    exitWithError("The app's packages are missing: run `npm ci`.");
  }
  if (spawnSync(PYTHON_PATH, ['-c', 'import curbline']).status !== 0) {
    exitWithError("The server's packages are missing: install Poetry, then run `poetry -C backend install`.");
  }
  runPythonModule('dev.server.check_database');
}
