import path from 'node:path';

import { runScript } from './lib/commands';
import { EXPO_ENVIRONMENT } from './lib/expo';
import { DEV_APP_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { assertPortIsFree, LOOPBACK_HOST, readPort } from './lib/ports';
import {
  DATABASE_URL,
  getServerProcesses,
  prepareStack,
  runProcesses,
  type Stack,
} from './lib/stack';

interface TestLogin {
  email: string;
  displayName: string;
  role: string;
}

const host = process.env.DEV_HOST?.trim() || LOOPBACK_HOST;
const isLoopbackOnly = [LOOPBACK_HOST, 'localhost'].includes(host);

function getExpoProcess(apiUrl: string, appPort: number) {
  return {
    name: 'expo',
    command: `exec expo start --port ${appPort} ${isLoopbackOnly ? '--localhost' : '--lan'}`,
    cwd: DEV_APP_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  };
}

async function printSummary(apiUrl: string, appPort: number): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/logins`);
  if (!response.ok) throw new Error(`GET /dev/logins answered ${response.status}.`);
  const logins = (await response.json()) as TestLogin[];
  const phoneAddress = isLoopbackOnly
    ? "restart with DEV_HOST=<this computer's LAN address> npm run dev"
    : `exp://${host}:${appPort}`;

  console.log(`
Deskbell is running. Press Ctrl-C to stop it.

  App              http://localhost:${appPort}
  Phone simulator  ${apiUrl}/simulator
  API              ${apiUrl}
  On a phone       ${phoneAddress}

Test logins (one tap in the app; sign-in codes appear here and in the simulator):

${logins.map(({ role, displayName, email }) => `  ${role.padEnd(16)} ${displayName} <${email}>`).join('\n')}
`);
}

runScript(async () => {
  const apiPort = readPort('DEV_API_PORT', 8000);
  const appPort = readPort('DEV_APP_PORT', 8081);
  await assertPortIsFree(host, apiPort, 'DEV_API_PORT');
  await assertPortIsFree(host, appPort, 'DEV_APP_PORT');

  const stack: Stack = {
    apiUrl: `http://${host}:${apiPort}`,
    databaseUrl: DATABASE_URL,
    redisNamespace: process.env.REDIS_NAMESPACE || 'deskbell-dev',
    dataDirectory: path.join(SERVER_DIRECTORY, 'var'),
  };
  await prepareStack(stack, { reset: false });
  await runProcesses(
    [...getServerProcesses(stack, { reload: true }), getExpoProcess(stack.apiUrl, appPort)],
    {
      healthUrls: [`${stack.apiUrl}/health`, `http://${host}:${appPort}/status`],
      onReady: () => printSummary(stack.apiUrl, appPort),
    },
  );
});
