import { once } from 'node:events';

import { runScript } from './lib/commands';
import {
  E2E_API_PORT,
  E2E_API_URL,
  E2E_APP_DIRECTORY,
  E2E_APP_PORT,
  E2E_APP_URL,
  E2E_DATA_DIRECTORY,
  E2E_DATABASE_NAME,
  E2E_REDIS_NAMESPACE,
} from './lib/e2e-config';
import { exportDevApp } from './lib/expo';
import { assertPortIsFree, LOOPBACK_HOST } from './lib/ports';
import {
  getDatabaseUrl,
  getServerProcesses,
  prepareStack,
  runProcesses,
  type Stack,
} from './lib/stack';
import { createStaticServer } from './lib/static-server';

/** Playwright polls the app's port, so it opens last. */
async function serveApp(): Promise<void> {
  await once(
    createStaticServer(E2E_APP_DIRECTORY).listen(E2E_APP_PORT, LOOPBACK_HOST),
    'listening',
  );
  console.log(`The test stack is ready: app ${E2E_APP_URL}, API ${E2E_API_URL}`);
}

runScript(async () => {
  await assertPortIsFree(LOOPBACK_HOST, E2E_API_PORT, 'E2E_PORT');
  await assertPortIsFree(LOOPBACK_HOST, E2E_APP_PORT, 'E2E_PORT');

  const stack: Stack = {
    apiUrl: E2E_API_URL,
    databaseUrl: getDatabaseUrl(E2E_DATABASE_NAME),
    redisNamespace: E2E_REDIS_NAMESPACE,
    dataDirectory: E2E_DATA_DIRECTORY,
  };
  await prepareStack(stack, { reset: true });
  await exportDevApp(E2E_API_URL, E2E_APP_DIRECTORY);
  await runProcesses(getServerProcesses(stack, { reload: false }), {
    healthUrls: [`${E2E_API_URL}/health`],
    onReady: serveApp,
  });
});
