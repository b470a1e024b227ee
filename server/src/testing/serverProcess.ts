import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { shippedPath } from '../paths';
import { createCallers } from './client';
import { prepareEnvironment } from './storage';

const TYPESCRIPT_LOADER = shippedPath('node_modules/tsx/dist/loader.mjs');

/** The real server in a process of its own. It gets `--sample` unless given a SOURCES_FILE. */
export async function startServerProcess(given: Record<string, string> = {}) {
  const { env, remove } = await prepareEnvironment(given);
  let child: ChildProcess;
  let url = '';

  /** After `kill`, starts again on the same port and database, with any settings changed. */
  async function start(changes: Record<string, string> = {}) {
    Object.assign(env, changes);
    const sample = env.SOURCES_FILE ? [] : ['--sample'];
    child = spawn(
      process.execPath,
      ['--import', TYPESCRIPT_LOADER, shippedPath('server/src/main.ts'), ...sample],
      {
        // Away from the checkout, whose .env is the developer's own.
        cwd: env.DATA_DIR,
        env: { ...env, TSX_TSCONFIG_PATH: shippedPath('tsconfig.json') },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    url = await new Promise((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server ended with code ${code}`)));
      createInterface(child.stdout).on('line', (line) => {
        if (line.startsWith('Listening on ')) resolve(line.slice('Listening on '.length));
        else if (line.startsWith('{')) console.log(line);
      });
    });
    env.PORT = new URL(url).port;
  }

  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  await start();
  return {
    ...createCallers(() => url),
    env,
    url,
    get pid() {
      return child.pid;
    },
    start,
    kill,
    async close() {
      await kill();
      await remove();
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
