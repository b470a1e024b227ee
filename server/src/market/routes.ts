import {
  chartRangeSchema,
  chartSchema,
  exchangesSchema,
  NOT_OFFERED,
} from '@crypto-news/core/api/chart';
import { coinIdSchema, dateSchema, fiatSchema } from '@crypto-news/core/api/common';
import {
  closesSchema,
  coinListSchema,
  marketGlobalSchema,
  rateHistorySchema,
  ratesSchema,
} from '@crypto-news/core/api/market';
import { DAY } from '@crypto-news/core/time';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { createDetails, type Detail } from './details';
import { createHistory } from './history';
import type { LiveMarket } from './live';
import { isForeignCurrency } from './provider/rows';
import type { MarketSource } from './source';

const params = z.object({ id: coinIdSchema });
const from = z
  .union([dateSchema, z.iso.datetime({ offset: true })], 'must be an ISO 8601 date or time')
  .optional();

const unavailable = () =>
  new ApiError(503, 'provider-unavailable', 'The market provider is not answering just now.', {
    retryAfterSeconds: 30,
  });

function found(detail: Detail) {
  if (detail === 'unavailable') throw unavailable();
  if (detail !== 'not-offered') return detail;
  throw new ApiError(404, NOT_OFFERED, 'The market provider does not offer this.');
}

export function registerMarketRoutes(
  http: Http,
  services: Services,
  source: MarketSource,
  live: LiveMarket,
) {
  const history = createHistory(services, source);
  const details = createDetails(services, source);
  const startOf = (given?: string) =>
    given ? Date.parse(given) : services.clock.now() - 367 * DAY;

  async function snapshot() {
    if (!live.snapshot().asOf) await live.firstPoll;
    return live.snapshot();
  }

  const unknownCoin = () =>
    live.snapshot().asOf ? new ApiError(404, 'unknown-coin', 'No such coin.') : unavailable();

  async function listedCoin(id: string) {
    const coin = (await snapshot()).coins.get(id);
    if (!coin) throw unknownCoin();
    return coin;
  }

  http.get('/coins', { schema: { response: { 200: coinListSchema } } }, (request, reply) => {
    if (live.snapshot().asOf) live.coinsReply()(request, reply);
    else void live.firstPoll.then(() => live.coinsReply()(request, reply));
  });

  http.get(
    '/global',
    { schema: { response: { 200: marketGlobalSchema } } },
    async () => (await snapshot()).global,
  );

  http.get(
    '/rates',
    { schema: { response: { 200: ratesSchema } } },
    async () => (await snapshot()).rates,
  );

  http.get(
    '/rates/history',
    {
      schema: {
        querystring: z.object({ currency: fiatSchema, from }),
        response: { 200: rateHistorySchema },
      },
    },
    async ({ query }) =>
      isForeignCurrency(query.currency)
        ? history.rates(query.currency, startOf(query.from))
        : { rates: [], isComplete: true },
  );

  http.get(
    '/coins/:id/closes',
    { schema: { params, querystring: z.object({ from }), response: { 200: closesSchema } } },
    async ({ params: { id }, query }) => {
      const coin = (await snapshot()).coins.get(id);
      const closes = await history.closes(id, coin, startOf(query.from));
      if (!coin && closes.closes.length === 0) throw unknownCoin();
      return closes;
    },
  );

  http.get(
    '/coins/:id/chart',
    {
      schema: {
        params,
        querystring: z.object({ range: chartRangeSchema }),
        response: { 200: chartSchema },
      },
    },
    async (request, reply) => {
      const coin = await listedCoin(request.params.id);
      found(await details.chart(coin, request.query.range))(request, reply);
      return reply;
    },
  );

  http.get(
    '/coins/:id/exchanges',
    { schema: { params, response: { 200: exchangesSchema } } },
    async (request, reply) => {
      found(await details.exchanges(await listedCoin(request.params.id)))(request, reply);
      return reply;
    },
  );
}
