import type { Settings } from '../settings';
import { StartError } from '../startError';
import type { ProviderOptions } from './provider/caller';
import { readDescription } from './provider/description';
import { OWN_SHAPE } from './provider/ownShape';
import { createProviderSource } from './provider/providerSource';
import { createSampleSource } from './sample/sampleSource';
import type { MarketSource } from './source';

type Surroundings = Pick<ProviderOptions, 'clock' | 'stop' | 'spend' | 'warn' | 'report'>;

/** The provider that the settings name, if any. */
export function readProvider(settings: Settings) {
  const { MARKET_CONFIG, MARKET_KEY, MARKET_URL } = settings;
  if (!MARKET_CONFIG && !MARKET_URL) return undefined;
  const description = MARKET_CONFIG ? readDescription(MARKET_CONFIG) : OWN_SHAPE;
  const url = MARKET_URL ?? description.url;
  if (!url) throw new StartError('MARKET_URL: is missing, and MARKET_CONFIG has no "url".');
  if (MARKET_KEY && !description.key) {
    throw new StartError(
      'MARKET_KEY: is set, but MARKET_CONFIG has no "key" to say where it goes.',
    );
  }
  return {
    description,
    url,
    key: MARKET_KEY,
    ratesUrl: settings.MARKET_RATES_URL,
    ratesKey: settings.MARKET_RATES_KEY,
    pollSeconds: settings.MARKET_POLL_SECONDS,
  };
}

export function chooseSource(settings: Settings, surroundings: Surroundings): MarketSource {
  const provider = readProvider(settings);
  return provider
    ? createProviderSource({ ...provider, ...surroundings })
    : createSampleSource(surroundings.clock, settings.MARKET_POLL_SECONDS);
}
