#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runProgram } from './program';

// In the package, the web build sits beside the server's folder.
const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

// The AWS SDK is bundled at a fixed version, so its notice about later ones does not apply.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

await runProgram(process.argv, { WEB_DIR, ...process.env });
