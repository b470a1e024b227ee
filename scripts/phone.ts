import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { readEnvironment } from '../server/src/settings';
import { EXPO_ENV, ROOT } from './run';

const { PORT = '8080', STAND_INS = 'billing,market', EXPO_PUBLIC_API_URL } = readEnvironment();
const ownAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!ownAddress && !EXPO_PUBLIC_API_URL) {
  console.error('This computer is on no network that a phone could reach. Connect it first.');
  process.exit(1);
}
const apiUrl = EXPO_PUBLIC_API_URL ?? `http://${ownAddress}:${PORT}`;
console.log(`The app will use ${apiUrl}. On for everyone on this network: ${STAND_INS}.`);

const server = spawn(
  process.execPath,
  ['--import', 'tsx', 'server/src/main.ts', ...process.argv.slice(2)],
  {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: '0.0.0.0', STAND_INS },
  },
);
const expo = spawn(
  process.execPath,
  [join(ROOT, 'node_modules/expo/bin/cli'), 'start', '--dev-client', '--lan'],
  {
    cwd: join(ROOT, 'app'),
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl },
  },
);
for (const child of [server, expo]) {
  child.once('exit', (code) => {
    process.exitCode ??= code ?? 1;
    server.kill();
    expo.kill();
  });
}
