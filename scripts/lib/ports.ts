import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const MIN_PORT = 1024;
const MAX_PORT = 65534;

export function readPort(variableName: string, defaultPort: number): number {
  // eslint-disable-next-line expo/no-dynamic-env-var -- the rule concerns code that Metro bundles
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from ${MIN_PORT} to ${MAX_PORT}, not "${value}".`,
    );
  }
  return port;
}

/** Rejects unless `host:port` can be bound. The message suggests setting `variableName`. */
export async function assertPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the process that listens on it, or set ${variableName}.`
        : `Cannot listen on ${host}:${port} (${code}): the host must be an address of this computer.`,
    );
  }
  await once(server.close(), 'close');
}
