import { runScript } from './lib/commands';
import { E2E_API_URL, E2E_APP_DIRECTORY, E2E_APP_URL } from './lib/e2e-config';
import { prepareE2eStack, serveExportedApp } from './lib/e2e-stack';
import { exportDevApp } from './lib/expo';
import { getServerProcesses, runProcesses } from './lib/stack';

/** Playwright polls the app's port, so it opens last. */
async function serveApp(): Promise<void> {
  await serveExportedApp();
  console.log(`The test stack is ready: app ${E2E_APP_URL}, API ${E2E_API_URL}`);
}

runScript(async () => {
  const stack = await prepareE2eStack();
  await exportDevApp(E2E_API_URL, E2E_APP_DIRECTORY);
  await runProcesses(getServerProcesses(stack, { reload: false }), {
    healthUrls: [`${E2E_API_URL}/health`],
    onReady: serveApp,
  });
});
