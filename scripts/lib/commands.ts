import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type Environment = Record<string, string>;

interface CommandOptions {
  cwd: string;
  env?: Environment;
}

/** A child process failed and has already printed the cause. */
class CommandError extends Error {}

/** Runs a command to completion with inherited output. Rejects on a non-zero exit code. */
export async function runCommand(
  file: string,
  args: string[],
  { cwd, env }: CommandOptions,
): Promise<void> {
  const child = spawn(file, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new CommandError(`${file} exited with code ${exitCode}.`);
}

/** Runs a script's entry function, and reports a failure as one line and exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    if (!(error instanceof CommandError)) console.error(error.message);
    process.exit(1);
  });
}
