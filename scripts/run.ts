import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo's tools from contacting Expo's services. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs one of our own fixed command lines, and tells whether it succeeded. */
export function run(command: string, { cwd = ROOT, env }: RunOptions = {}): boolean {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  return status === 0;
}

/** Runs every command, so that one failure does not hide the next. */
export function runAll(commands: string[], options?: RunOptions): void {
  const failed = commands.filter((command) => !run(command, options));
  for (const command of failed) console.error(`Failed: ${command}`);
  if (failed.length > 0) process.exitCode = 1;
}
