import path from 'node:path';

import { CACHE_DIRECTORY } from './paths';
import { LOOPBACK_HOST, readPort } from './ports';

// Every address and path derives from E2E_PORT, so stacks on different ports share nothing.
export const E2E_API_PORT = readPort('E2E_PORT', 8100);
export const E2E_APP_PORT = E2E_API_PORT + 1;
export const E2E_API_URL = `http://${LOOPBACK_HOST}:${E2E_API_PORT}`;
export const E2E_APP_URL = `http://${LOOPBACK_HOST}:${E2E_APP_PORT}`;
export const E2E_DATABASE_NAME = `deskbell_e2e_${E2E_API_PORT}`;
export const E2E_REDIS_NAMESPACE = `deskbell-e2e-${E2E_API_PORT}`;
export const E2E_APP_DIRECTORY = path.join(CACHE_DIRECTORY, `e2e-${E2E_API_PORT}`, 'app');
export const E2E_DATA_DIRECTORY = path.join(CACHE_DIRECTORY, `e2e-${E2E_API_PORT}`, 'data');
