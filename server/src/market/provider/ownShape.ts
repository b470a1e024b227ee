import { parseDescription } from './description';

const closes = { url: '/coins/{id}/closes?from={from}', rows: 'closes' };
const chart = '/coins/{id}/chart?range={range}';

/** What MARKET_URL alone means: a provider that answers as this server does. */
export const OWN_SHAPE = parseDescription({
  name: 'Market provider',
  key: { header: 'authorization', prefix: 'Bearer ' },
  errors: [{ when: 'isComplete = false', means: 'failure' }],
  calls: {
    coins: { url: '/coins', rows: 'coins', asOf: 'asOf', source: 'source' },
    global: { url: '/global' },
    rates: { url: '/rates' },
    rateHistory: { url: '/rates/history?currency={currency}&from={from}', rows: 'rates' },
    closes,
    hourlyCloses: closes,
    points: { url: chart, rows: 'points' },
    candles: { url: chart, rows: 'candles', stampedBy: 'open' },
    exchanges: { url: '/coins/{id}/exchanges', rows: 'exchanges' },
  },
});
