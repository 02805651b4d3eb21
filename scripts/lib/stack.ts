import { spawnSync } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { type Environment, runCommand } from './commands';
import { SERVER_DIRECTORY } from './paths';

/** One isolated instance of the server: API, workers and beat, with their own storage. */
export interface Stack {
  apiUrl: string;
  databaseUrl: string;
  redisNamespace: string;
  /** Holds uploaded media and beat's schedule file. */
  dataDirectory: string;
}

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/deskbell_dev';
const REDIS_URL = process.env.REDIS_URL || 'redis://localhost:6379/0';

const PYTHON_PATH = '.venv/bin/python';
const CELERY_QUEUES = ['calls', 'texts', 'default,pushes'];
// Compression would add about 45 KB to each socket.
const API_OPTIONS =
  '--log-level warning --timeout-graceful-shutdown 2 --ws-per-message-deflate false';
const RELOAD_OPTIONS = '--reload --reload-dir config --reload-dir deskbell --reload-dir dev';
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;
const SHUTDOWN_TIMEOUT_MS = 5_000;

/** Returns the URL of the database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

function getServerEnvironment(stack: Stack): Environment {
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: stack.databaseUrl,
    REDIS_URL,
    REDIS_NAMESPACE: stack.redisNamespace,
    PUBLIC_URL: stack.apiUrl,
    MEDIA_ROOT: path.join(stack.dataDirectory, 'media'),
  };
}

function assertServerPackagesAreInstalled(): void {
  const { status } = spawnSync(PYTHON_PATH, ['-c', 'import django, corsheaders'], {
    cwd: SERVER_DIRECTORY,
  });
  if (status !== 0) {
    throw new Error('The server\'s packages are missing: run "poetry -C server install".');
  }
}

export function runPython(stack: Stack, args: string[]): Promise<void> {
  return runCommand(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env: getServerEnvironment(stack) });
}

/** Creates and migrates the database and loads the demo data. `reset` deletes earlier data first. */
export async function prepareStack(stack: Stack, { reset }: { reset: boolean }): Promise<void> {
  assertServerPackagesAreInstalled();
  if (reset) await rm(stack.dataDirectory, { recursive: true, force: true });
  await mkdir(stack.dataDirectory, { recursive: true });

  await runPython(stack, ['-m', 'dev.prepare_storage', ...(reset ? ['--reset'] : [])]);
  await runPython(stack, ['manage.py', 'migrate', '--verbosity', '0']);
  await runPython(stack, ['manage.py', 'load_demo_data']);
}

interface ServerOptions {
  /** Restarts the API when its source changes. */
  reload: boolean;
}

/** Returns the shell command of each long-running process, by name. */
export function getServerCommands(stack: Stack, { reload }: ServerOptions): Record<string, string> {
  const { hostname, port } = new URL(stack.apiUrl);
  const python = `exec ${PYTHON_PATH} -m`;
  const celery = `${python} celery --app config.celery --quiet`;
  const schedulePath = path.relative(
    SERVER_DIRECTORY,
    path.join(stack.dataDirectory, 'beat-schedule'),
  );
  const workers = CELERY_QUEUES.map((queue) => [
    `worker:${queue}`,
    `${celery} worker --queues ${queue} --hostname ${queue}@%h --concurrency 2 ` +
      '--without-gossip --without-mingle --without-heartbeat',
  ]);
  return {
    api:
      `${python} uvicorn config.asgi:application --host ${hostname} --port ${port} ` +
      `${API_OPTIONS} ${reload ? RELOAD_OPTIONS : ''}`,
    ...Object.fromEntries(workers),
    beat: `${celery} beat --schedule ${schedulePath}`,
  };
}

export function getServerProcesses(
  stack: Stack,
  options: ServerOptions,
): ConcurrentlyCommandInput[] {
  return Object.entries(getServerCommands(stack, options)).map(([name, command]) => ({
    name,
    command,
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(stack),
  }));
}

async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer 200 within ${STARTUP_TIMEOUT_MS} ms.`);
}

interface RunOptions {
  healthUrls: string[];
  /** Called once every URL in `healthUrls` answers 200. */
  onReady: (processIds: number[]) => Promise<void>;
  /** Stops the processes once `onReady` has resolved. */
  stopAfterReady?: boolean;
}

/** Runs `processes` until a signal arrives or one of them exits, then stops them all and exits. */
export async function runProcesses(
  processes: ConcurrentlyCommandInput[],
  { healthUrls, onReady, stopAfterReady = false }: RunOptions,
): Promise<void> {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  // After Ctrl-C, each process reports every signal that it gets, which is only noise.
  process.once('SIGINT', () => outputStream.unpipe().resume());

  const { commands, result } = concurrently(processes, {
    outputStream,
    prefix: 'name',
    prefixColors: ['auto'],
    padPrefix: true,
    killOthersOn: ['success', 'failure'],
    killTimeout: SHUTDOWN_TIMEOUT_MS,
  });
  let isStopping = false;
  result.then(
    () => process.exit(),
    () => process.exit(isStopping ? process.exitCode : 1),
  );

  try {
    await Promise.all(healthUrls.map(waitForUrl));
    await onReady(commands.flatMap(({ pid }) => pid ?? []));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
  if (stopAfterReady || process.exitCode) {
    outputStream.unpipe().resume();
    isStopping = true;
    commands.forEach((command) => command.kill());
  }
}
