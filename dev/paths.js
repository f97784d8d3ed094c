import path from 'node:path';

// npm scripts run in the repository's root. Jest loads this module too, and has no `import.meta.dirname`.
export const PYTHON_PATH = path.resolve('backend/.venv/bin/python');
