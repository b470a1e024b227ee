import { articlePageSchema } from '@crypto-news/core/api/articles';
import { searchQuerySchema } from '@crypto-news/core/api/search';
import { MINUTE } from '@crypto-news/core/time';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { searchArticles } from './searchQueries';

/** By address, which many phones can share, and each searches as its user types. */
const SEARCHES_PER_MINUTE = 600;

export function registerSearch(http: Http, { db }: Services): void {
  http.get(
    '/search',
    {
      config: { rateLimit: { max: SEARCHES_PER_MINUTE, timeWindow: MINUTE } },
      schema: { querystring: searchQuerySchema, response: { 200: articlePageSchema } },
    },
    ({ query }) => searchArticles(db, query),
  );
}
