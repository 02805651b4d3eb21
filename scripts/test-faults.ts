import path from 'node:path';

import { runScript } from './lib/commands';
import { CACHE_DIRECTORY } from './lib/paths';
import { assertPortIsFree, LOOPBACK_HOST, readPort } from './lib/ports';
import {
  getDatabaseUrl,
  getServerCommands,
  prepareStack,
  runPython,
  type Stack,
} from './lib/stack';

runScript(async () => {
  const port = readPort('FAULTS_PORT', 8310);
  await assertPortIsFree(LOOPBACK_HOST, port, 'FAULTS_PORT');
  await assertPortIsFree(LOOPBACK_HOST, port + 1, 'FAULTS_PORT');
  const secondApiUrl = `http://${LOOPBACK_HOST}:${port + 1}`;
  const stack: Stack = {
    apiUrl: `http://${LOOPBACK_HOST}:${port}`,
    databaseUrl: getDatabaseUrl(`deskbell_faults_${port}`),
    redisNamespace: `deskbell-faults-${port}`,
    dataDirectory: path.join(CACHE_DIRECTORY, `faults-${port}`),
  };
  await prepareStack(stack, { reset: true });

  // The test starts the processes itself, so that it only ever kills its own children.
  const commands = {
    ...getServerCommands(stack, { reload: false }),
    'second-api': getServerCommands({ ...stack, apiUrl: secondApiUrl }, { reload: false }).api,
  };
  await runPython(stack, [
    ...['manage.py', 'run_fault_test'],
    ...['--commands', JSON.stringify(commands)],
    ...['--api-urls', stack.apiUrl, secondApiUrl],
    ...['--log-directory', stack.dataDirectory],
    ...process.argv.slice(2),
  ]);
});
