/** Writes the OpenAPI document and the app's API types. With --check, fails if either file is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PYTHON_PATH } from './paths.js';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const openApiJson = execFileSync(PYTHON_PATH, ['-m', 'dev.server.print_openapi'], { encoding: 'utf8' });
const typeNodes = await generateTypes(JSON.parse(openApiJson), { defaultNonNullable: false });

const contentsByPath = {
  'backend/openapi.json': openApiJson,
  'frontend/src/services/api/schema.d.ts': COMMENT_HEADER + astToString(typeNodes),
};

for (const [filePath, content] of Object.entries(contentsByPath)) {
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
