import { installIfMissing } from '../build/dependencies.js';
import { APP, binOf, runNode } from '../build/run.js';

const suites = {
  unit: () => runNode([binOf('vitest'), 'run', '--project=!slow']),
  app: () => runNode([binOf('jest')], { cwd: APP }),
  async browser() {
    const { installChromiumIfMissing } = await import('../build/chromium.js');
    installChromiumIfMissing();
    runNode([binOf('@playwright/test', 'playwright'), 'test']);
  },
};

const asked = process.argv.slice(2);
if (asked.some((name) => !Object.hasOwn(suites, name))) {
  console.error(`Usage: npm test [-- ${Object.keys(suites).join(' | ')}]`);
  process.exit(2);
}

installIfMissing();
for (const name of asked.length > 0 ? asked : Object.keys(suites)) await suites[name]();
