import { parseSettings, readEnvironment } from '../settings';
import { StartError } from '../startError';
import { checkProvider } from './check';
import { readProvider } from './chooseSource';

try {
  const provider = readProvider(parseSettings(readEnvironment()));
  if (!provider) {
    throw new StartError('No provider is named: set MARKET_URL or MARKET_CONFIG (docs/market.md).');
  }
  const isSound = await checkProvider({ ...provider, clock: Date }, console.log);
  process.exitCode = isSound ? 0 : 1;
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
}
