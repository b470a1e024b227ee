import { HOUR, SECOND } from '@crypto-news/core/time';
import type { Market } from '../../market/market';
import type { Services } from '../../services';
import { createCollector } from './collector';
import { removeOldNews } from './retention';
import { readSources } from './sourcesFile';

const PAUSE = 5 * SECOND;

export function registerCollection(services: Services, market: Market) {
  const { settings, jobs } = services;
  const sources = readSources(settings.SOURCES_FILE);
  if (settings.isSample) return;
  jobs.every('collect-news', PAUSE, createCollector(services, market, sources));
  jobs.every('remove-old-news', HOUR, () => removeOldNews(services, sources));
}
