import { runScript } from './lib/commands';
import { E2E_API_URL, E2E_APP_DIRECTORY } from './lib/e2e-config';
import { exportDevApp } from './lib/expo';

runScript(() => exportDevApp(E2E_API_URL, E2E_APP_DIRECTORY));
