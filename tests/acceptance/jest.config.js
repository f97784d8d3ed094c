import { createPlatformProject } from '../../frontend/jest.config.js';

const ACCEPTANCE_TESTS = '<rootDir>/tests/acceptance/*.test.js';

export default {
  projects: ['android', 'ios'].map((platform) => createPlatformProject(platform, [ACCEPTANCE_TESTS])),
  // Each worker also keeps a server and PostgreSQL busy.
  maxWorkers: '50%',
  // On a busy machine, a worker can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
};
