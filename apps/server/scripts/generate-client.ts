import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createClient } from '@hey-api/openapi-ts';
import { buildApp } from '../src/app';
import { memoryBlobStore } from '../src/infrastructure/blobs';
import { loadConfig } from '../src/infrastructure/config';
import { openSqlite } from '../src/infrastructure/database';

const pathTo = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));
const documentPath = pathTo('../openapi.json');

const { app } = await buildApp(loadConfig({}), {
  db: openSqlite(':memory:'),
  blobs: memoryBlobStore(),
});
await app.ready();
await writeFile(documentPath, `${JSON.stringify(app.swagger(), null, 1)}\n`);
await app.close();

await createClient({
  input: documentPath,
  output: { path: pathTo('../../mobile/src/infrastructure/api/generated'), tsConfigPath: null },
  logs: { level: 'silent', file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
  ],
});
