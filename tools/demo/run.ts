import { signInToApi } from '../harness/api';
import { PINNED_TODAY, startServer } from '../harness/server';
import { createVaultKey } from '../harness/vault';
import { DEMO_ACCOUNT } from './account';
import { enterPortfolio } from './portfolio';

const server = await startServer({ PORT: process.env.PORT }, { demoToday: PINNED_TODAY });
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);

try {
  const api = await signInToApi(server.url, DEMO_ACCOUNT);
  await createVaultKey(api, DEMO_ACCOUNT.passphrase);
  await enterPortfolio(api);
} catch (error) {
  await server.stop();
  throw error;
}

console.log(`
The demo is running at ${server.url}

  E-mail            ${DEMO_ACCOUNT.email}
  Password          ${DEMO_ACCOUNT.password}
  Vault passphrase  ${DEMO_ACCOUNT.passphrase}

The companies are fictional, and the calendar is pinned to ${PINNED_TODAY}.
Ctrl-C stops the demo and deletes its data.`);
server.process.stdout.pipe(process.stdout);
