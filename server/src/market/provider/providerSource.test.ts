import { DAY, MINUTE } from '@crypto-news/core/time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createTestClock } from '../../testing/clock';
import { startJsonServer } from '../testing/jsonServer';
import { parseDescription } from './description';
import { planCalls } from './plan';
import { createProviderSource } from './providerSource';

const coins = { url: '/list' };
const row = (rank) => ({ id: `c${rank}`, symbol: 'c', name: 'Coin', rank, price: 2 });
const ref = (rank) => ({ id: `c${rank}`, providerId: `c${rank}`, symbol: 'C', providerRank: rank });

async function start(description, answer, options = {}) {
  const server = await startJsonServer(answer);
  onTestFinished(() => server.close());
  const clock = createTestClock('2026-03-10T12:30:00Z');
  const warnings = [];
  const source = createProviderSource({
    description: parseDescription({ name: 'Test', calls: { coins }, ...description }),
    url: server.url,
    clock,
    stop: new AbortController().signal,
    spend: async () => true,
    warn: (message) => warnings.push(message),
    report: (error) => warnings.push(error.message),
    ...options,
  });
  const list = async (wanted = []) => (await source.poll(wanted, false).coins()).coins;
  return { server, clock, source, warnings, list };
}

test.each([
  [{ calls: {} }, 'calls.coins: is missing'],
  [{ calls: { coins: { url: '/a/{coin}' } } }, 'calls.coins.url: has no {coin}'],
  [{ calls: { coins: { url: '/a', map: '{' } } }, 'calls.coins.map: is not JSONata'],
  [{ calls: { coins: { url: '/a?p={page}' } } }, 'calls.coins.paging: is missing'],
  [{ calls: { coins }, limits: { perDay: 5 } }, 'limits: Unrecognized key: "perDay"'],
])('a faulty description names its field: %j', (description, message) => {
  expect(() => parseDescription({ name: 'Test', ...description })).toThrow(message);
});

test('a bad row is dropped alone, and 0 means unknown', async () => {
  const rows = [{ ...row(1), price: '3.84e-18', marketCap: 0 }, null, { ...row(2), price: 'n/a' }];
  const { list, warnings } = await start({}, () => rows);
  expect(await list()).toMatchObject([{ id: 'c1', symbol: 'C', price: 3.84e-18, marketCap: null }]);
  expect(warnings).toEqual([expect.stringContaining('dropped 2 of 3 rows')]);
});

test('the key goes only where it is described, and into no error', async () => {
  const second = await startJsonServer(() => ({ base: 'EUR', rates: { USD: 1.25, GBP: 1 } }));
  onTestFinished(() => second.close());
  const { server, source, list } = await start(
    { key: { query: 'token' }, calls: { coins, rates: { url: '/today' } } },
    () => [],
    { key: 's3cret', ratesUrl: second.url },
  );
  server.fail({ status: 401, body: { error: 'bad key s3cret' } });
  await expect(list()).rejects.toThrow('calls.coins: status 401: {"error":"bad key [key]"}');
  expect(await source.rates()).toEqual({ date: '2026-03-10', rates: { EUR: 0.8, GBP: 0.8 } });
  expect([server.requests, second.requests]).toEqual([['/list?token=s3cret'], ['/today']]);
});

test('a rate limit inside a 200 pauses every call', async () => {
  const errors = [{ when: 'Type = 99', means: 'rate-limit' }];
  const { server, clock, list } = await start({ errors }, () => [row(1)]);
  server.fail({ body: { Response: 'Error', Type: 99 } });
  await expect(list()).rejects.toThrow('rate limit');
  server.recover();
  clock.advance(MINUTE - 1);
  await expect(list()).rejects.toThrow('asked for a pause');
  clock.advance(1);
  expect(await list()).toHaveLength(1);
});

test('a silent provider times out, and failures in a row wait longer', async () => {
  const { server, clock, list } = await start({}, () => [], { timeout: 50 });
  server.fail('hang');
  for (const wait of [15_000, 30_000, 60_000]) {
    await expect(list()).rejects.toThrow('no reply in');
    clock.advance(wait - 1);
    await expect(list()).rejects.toThrow('waiting after a failure');
    clock.advance(1);
  }
});

test('history that is refused as too old gives the last year', async () => {
  const closes = { url: '/past?days={days}' };
  const { server, source, clock } = await start({ calls: { coins, closes } }, () => {
    server.recover();
    return [[1773100800, 7]];
  });
  server.fail({ status: 401 }, { test: () => server.requests.length === 1 });
  const { from, entries } = await source.closes(ref(1), 'day', clock.now() - 1000 * DAY);
  expect(entries).toEqual([[1773100800_000, 7]]);
  expect(server.requests).toEqual(['/past?days=1000', '/past?days=365']);
  expect(source.closesStart()).toBe(from);
});

test('a small plan takes the top page and alert coins each time, and the rest in turn', async () => {
  const paged = { url: '/list?page={page}', paging: { pageSize: 2, pages: 5 } };
  const { list } = await start(
    { limits: { perMonth: 10_000 }, calls: { coins: paged, global: { url: '/global' } } },
    ({ searchParams }) => [1, 0].map((n) => row(2 * Number(searchParams.get('page')) - n)),
  );
  const rounds = [];
  for (let round = 0; round < 6; round++) {
    rounds.push((await list([ref(7)])).filter((_, n) => n % 2).map((c) => c.providerRank / 2));
  }
  expect(rounds).toEqual([
    [1, 4],
    [1, 4, 2],
    [1, 4],
    [1, 4, 3],
    [1, 4],
    [1, 4, 5],
  ]);
});

test('the planned calls never pass the monthly limit', () => {
  const [perMonth, perMinute, pages] = [
    [1000, 5e6],
    [5, 1000],
    [1, 100],
  ].map(([min, max]) => fc.integer({ min, max }));
  const property = fc.property(fc.record({ perMonth, perMinute }), pages, (limits, pages) => {
    const calls = { coins: { url: '/{page}', paging: { pageSize: 50, pages } }, global: coins };
    const plan = planCalls(parseDescription({ name: 'Test', limits, calls }));
    const { history, charts } = plan.allowances;
    const polled = 86_400 * (plan.calls.usual / plan.pollSeconds + 1 / plan.ratesSeconds);
    expect(31 * (polled + history.perDay + charts.perDay)).toBeLessThanOrEqual(limits.perMonth);
    expect((plan.calls.usual * 60) / plan.pollSeconds).toBeLessThanOrEqual(limits.perMinute);
  });
  fc.assert(property, { seed: 1 });
});
