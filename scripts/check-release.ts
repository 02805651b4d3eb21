import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand, runScript } from './lib/commands';
import { EXPO_ENVIRONMENT } from './lib/expo';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './lib/paths';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'release');

/** Returns the path of every module in the platform's bundle, as "/<path in the repository>". */
async function listBundleSources(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
  );
  return sourceMaps.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

async function checkBundle(platform: string): Promise<void> {
  const sources = await listBundleSources(platform);
  // Without this, a change in the path format would make the dev/ check pass on any bundle.
  if (!sources.includes('/index.tsx')) {
    throw new Error(`The ${platform} source map does not list the entry point /index.tsx.`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

runScript(async () => {
  await runCommand(
    'expo',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { cwd: ROOT_DIRECTORY, env: EXPO_ENVIRONMENT },
  );
  for (const platform of PLATFORMS) await checkBundle(platform);
});
