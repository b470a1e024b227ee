import { readEnvironment } from '../settings';
import { StartError } from '../startError';
import { checkSources } from './collect/checkSources';
import { readSources } from './collect/sourcesFile';

try {
  const sources = readSources(readEnvironment().SOURCES_FILE?.trim() || undefined);
  process.exitCode = (await checkSources(sources, console.log)) ? 0 : 1;
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
}
