import { buildWeb } from '../build/build.js';
import { installIfMissing } from '../build/dependencies.js';

installIfMissing();
await buildWeb();
const { tsImport } = await import('tsx/esm/api');
await tsImport('../demo/run.ts', import.meta.url);
