// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const stamp = new URL('node_modules/.installed-lock', root);
const lockHash = () =>
  createHash('sha256')
    .update(readFileSync(new URL('package-lock.json', root)))
    .digest('hex');

const isInstalled = existsSync(stamp);
if (!isInstalled || readFileSync(stamp, 'utf8') !== lockHash()) {
  console.error('Installing packages. The first time takes a few minutes…');
  // Progress goes to stderr, so that commands which print JSON print nothing else.
  const { status } = spawnSync(`npm ${isInstalled ? 'install' : 'ci'} --include=dev`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, npm_config_loglevel: 'warn' },
  });
  if (status !== 0) process.exit(status ?? 1);
  rmSync(stamp, { force: true });
  writeFileSync(stamp, lockHash());
}
