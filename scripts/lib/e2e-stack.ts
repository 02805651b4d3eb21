import { once } from 'node:events';

import {
  E2E_API_PORT,
  E2E_API_URL,
  E2E_APP_DIRECTORY,
  E2E_APP_PORT,
  E2E_DATA_DIRECTORY,
  E2E_DATABASE_NAME,
  E2E_REDIS_NAMESPACE,
} from './e2e-config';
import { assertPortIsFree, LOOPBACK_HOST } from './ports';
import { getDatabaseUrl, prepareStack, type Stack } from './stack';
import { createStaticServer } from './static-server';

/** Checks that the API and app ports of E2E_PORT are free, and resets that stack's data. */
export async function prepareE2eStack(): Promise<Stack> {
  await assertPortIsFree(LOOPBACK_HOST, E2E_API_PORT, 'E2E_PORT');
  await assertPortIsFree(LOOPBACK_HOST, E2E_APP_PORT, 'E2E_PORT');
  const stack: Stack = {
    apiUrl: E2E_API_URL,
    databaseUrl: getDatabaseUrl(E2E_DATABASE_NAME),
    redisNamespace: E2E_REDIS_NAMESPACE,
    dataDirectory: E2E_DATA_DIRECTORY,
  };
  await prepareStack(stack, { reset: true });
  return stack;
}

export async function serveExportedApp(): Promise<void> {
  await once(
    createStaticServer(E2E_APP_DIRECTORY).listen(E2E_APP_PORT, LOOPBACK_HOST),
    'listening',
  );
}
