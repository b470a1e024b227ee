import { parseArgs } from 'node:util';
import { adminTokenFile } from './admin/token';
import { startServer } from './server';
import { parseSettings, readEnvironment } from './settings';
import { StartError } from './startError';

const USAGE = `Usage: crypto-news [--sample]
  --sample  Use sample news, and contact no news source
Settings come from the environment or .env: see docs/running.md.`;

function readOptions() {
  try {
    return parseArgs({ options: { sample: { type: 'boolean' }, help: { type: 'boolean' } } })
      .values;
  } catch (error) {
    throw new StartError(`${(error as Error).message}\n${USAGE}`);
  }
}

async function main() {
  const { sample, help } = readOptions();
  if (help) return console.log(USAGE);
  const settings = parseSettings(readEnvironment(), { isSample: sample });
  const { url, servesApp, close } = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void close().then(() => process.exit(0)));
  }
  const address = settings.PUBLIC_URL?.replace(/\/$/, '') ?? url;
  const token = settings.ADMIN_TOKEN ? 'ADMIN_TOKEN' : `the token in ${adminTokenFile(settings)}`;
  console.log(`Listening on ${url}`);
  if (servesApp) console.log(`Open the app at ${address}/app/`);
  console.log(`Staff sign in at ${address}/admin with ${token}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
