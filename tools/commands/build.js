import { build } from '../build/build.js';

// This is also the `prepare` script, which builds the package for `npm pack` and for an install
// from git. `npm ci` runs it too, but what follows that builds only what it needs.
if (process.env.npm_command !== 'ci') await build();
