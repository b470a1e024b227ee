import { adCatalogSchema, type AdCatalog } from '@crypto-news/core/api/ads';
import type { Language } from '@crypto-news/core/api/common';
import { MINUTE } from '@crypto-news/core/time';
import { reportUnlessOffline } from '../../api/errors';
import { keepFresh } from '../../api/keepFresh';
import { request } from '../../api/request';
import { coalesce } from '../../platform/queues';
import type { Unsubscribe } from '../../platform/signal';
import { createCache } from '../../storage/cache';

/** Well within a catalogue's life, so that one failure leaves time to try again. */
const RENEWAL_INTERVAL = 20 * MINUTE;
const CACHE_LENGTH = 500_000;

/** The ads to choose from: the cached ones at first, then the server's whenever they change. */
export function createCatalog(onChange: () => void) {
  const cache = createCache('ad-catalog', adCatalogSchema, CACHE_LENGTH);
  let run: { language: Language; catalog: AdCatalog | null } | null = null;
  let refresh: (() => Promise<void>) | undefined;

  async function fetchCatalog() {
    const asked = run;
    if (!asked) return true;
    const { language } = asked;
    try {
      const query = { language };
      asked.catalog = await request('/ads/catalog', { query, schema: adCatalogSchema });
      onChange();
      await cache.set(language, asked.catalog);
      return true;
    } catch (error) {
      reportUnlessOffline(error, 'fetching the ads');
      return false;
    }
  }

  function start(language: Language): Unsubscribe {
    const mine: typeof run = { language, catalog: null };
    run = mine;
    void cache.get(language).then((cached) => {
      mine.catalog ??= cached;
      onChange();
    });
    refresh ??= keepFresh(coalesce(fetchCatalog), 'ads');
    void refresh();
    const timer = setInterval(refresh, RENEWAL_INTERVAL);
    return () => {
      clearInterval(timer);
      run = null;
    };
  }

  return { start, get: () => run };
}
