import { type Environment, runCommand } from './commands';
import { DEV_APP_DIRECTORY } from './paths';

/** Stops Expo CLI from calling its API, downloading DevTools and advertising on the network. */
export const EXPO_ENVIRONMENT: Environment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Exports the dev entry for the browser. In development mode React logs its warnings, and Metro
 * injects `apiUrl` after the cached transforms, so exports for different stacks share one cache.
 */
export function exportDevApp(apiUrl: string, outputDirectory: string): Promise<void> {
  return runCommand(
    'expo',
    ['export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', outputDirectory],
    { cwd: DEV_APP_DIRECTORY, env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl } },
  );
}
