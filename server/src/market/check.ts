import { CHART_RANGES } from '@crypto-news/core/api/chart';
import { coinSchema } from '@crypto-news/core/api/market';
import { DAY, HOUR, isoTime } from '@crypto-news/core/time';
import { hourlySince } from './historyQueries';
import { mergeCoins } from './merge';
import type { ProviderOptions } from './provider/caller';
import { messageOf } from './provider/description';
import { planCalls, type Plan } from './provider/plan';
import { createProviderSource } from './provider/providerSource';
import { closesOf, popularExchanges, toChart } from './series';
import { NotOfferedError, ProviderError, type CoinRef } from './source';

type Print = (line: string) => void;

const duration = (seconds: number) =>
  seconds < 120 ? `${Math.round(seconds)} s` : `${Math.round(seconds / 60)} min`;

function printPlan({ pollSeconds, ratesSeconds, pages, calls, allowances }: Plan, print: Print) {
  print(
    `Top page and coins with alerts: every ${duration(pollSeconds)}, in up to ${calls.usual} calls`,
  );
  if (calls.usual < calls.all && pages > 1) {
    // With only three calls, the lower pages get every other turn of the last.
    const pagesPerPoll = Math.max(0.5, calls.usual - 3);
    const seconds = Math.ceil((pages - 1) / pagesPerPoll) * pollSeconds;
    print(`The other ${pages - 1} pages: each about every ${duration(seconds)}, or sooner`);
  }
  print(`Rates: every ${duration(ratesSeconds)}`);
  for (const [share, { perMinute, perDay }] of Object.entries(allowances)) {
    const daily = Number.isFinite(perDay) ? ` and ${perDay} a day` : '';
    print(`Calls for ${share}: at most ${perMinute} a minute${daily}`);
  }
}

/** Makes each call as the server would, and prints what it mapped. False if any failed. */
export async function checkProvider(
  provider: Omit<ProviderOptions, 'spend' | 'warn' | 'report' | 'stop'>,
  print: Print,
) {
  let isSound = true;
  const source = createProviderSource({
    ...provider,
    stop: new AbortController().signal,
    spend: async () => true,
    warn: (message) => print(`  note: ${message}`),
    // The server carries on without a lower page or half a chart, but here that is a fault.
    report(error) {
      isSound = false;
      print(`FAILED  ${messageOf(error)}`);
    },
  });
  const now = provider.clock.now();

  async function attempt(name: string, work: () => Promise<[count: string, example: unknown]>) {
    try {
      const [count, example] = await work();
      print(`ok      ${name}: ${count}\n        ${JSON.stringify(example) ?? ''}`.trimEnd());
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      const isAbsent = error instanceof NotOfferedError && name !== 'coins';
      isSound &&= isAbsent;
      print(`${isAbsent ? 'absent ' : 'FAILED '} ${name}: ${error.message}`);
    }
  }

  print(`Provider: ${source.name}`);
  const round = source.poll([], false);
  let coin: CoinRef | undefined;
  await attempt('coins', async () => {
    const coins = mergeCoins([], (await round.coins()).coins, now);
    const bitcoin = coins.find(({ id }) => id === 'bitcoin');
    if (!bitcoin)
      print('  note: no coin has the id "bitcoin". Check "id" in the map, or add aliases.');
    coin = bitcoin ?? coins[0];
    return [`${coins.length} coins`, coinSchema.safeParse(coin).data];
  });
  await attempt('global', async () => {
    if (!round.global) throw new NotOfferedError('calls.global: not described');
    return ['the totals', await round.global()];
  });
  await attempt('rates', async () => {
    const { date, rates } = await source.rates();
    return [`${Object.keys(rates).length} currencies`, { date, EUR: rates.EUR }];
  });
  await attempt('rateHistory', async () => {
    const { entries } = await source.rateHistory('EUR', now - 30 * DAY);
    return [`${entries.length} days of EUR`, entries.at(-1)];
  });

  const tried = coin;
  if (tried) {
    if (provider.description.calls.coinsById) {
      await attempt('coinsById', async () => {
        const { coins } = await source.poll([{ ...tried, providerRank: null }], false).coins();
        return [`${coins.length} coins with the top page`, undefined];
      });
    }
    for (const [name, step, from] of [
      ['closes', 'day', now - 30 * DAY],
      ['hourlyCloses', 'hour', hourlySince(now)],
    ] as const) {
      await attempt(name, async () => {
        const { entries } = await source.closes(tried, step, from);
        const closes = closesOf(entries, step === 'day' ? DAY : HOUR, now);
        return [
          `${closes.length} closes`,
          closes.slice(-2).map(([time, price]) => [isoTime(time), price]),
        ];
      });
    }
    for (const range of CHART_RANGES) {
      await attempt(`chart ${range}`, async () => {
        const { points, candles } = toChart(await source.chart(tried, range), range, now);
        return [`${points.length} points, ${candles.length} candles`, candles.at(-1)];
      });
    }
    await attempt('exchanges', async () => {
      const quotes = popularExchanges(await source.exchanges(tried));
      return [`${quotes.length} pairs`, quotes[0]];
    });
  }

  print('');
  printPlan(planCalls(provider.description, provider.pollSeconds), print);
  return isSound;
}
