import { pathToFileURL } from 'node:url';
import { build, SERVER_SCRIPT } from '../build/build.js';
import { installIfMissing } from '../build/dependencies.js';

installIfMissing();
await build();
await import(pathToFileURL(SERVER_SCRIPT).href);
