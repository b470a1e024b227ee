import type { Description } from './description';

const MONTH_DAYS = 31;
const MONTH_SECONDS = MONTH_DAYS * 86_400;
const SHORTEST_POLL_SECONDS = 30;
/** History has a share of its own, so that people browsing charts cannot blank a portfolio. */
const SHARES = { polls: 0.72, rates: 0.03, history: 0.15, charts: 0.1 };
/** What phones can make the server ask of a provider that states no limit. */
const UNSTATED_PER_MINUTE = 600;

export type Share = 'history' | 'charts';

export interface Plan {
  pollSeconds: number;
  ratesSeconds: number;
  pages: number;
  /** Calls in a poll, in the first poll of an empty server, and to refresh everything. */
  calls: { usual: number; first: number; all: number };
  allowances: Record<Share, { perMinute: number; perDay: number }>;
}

/** Divides the plan's limits among the calls. */
export function planCalls({ limits, calls, ratesProvider }: Description, override?: number): Plan {
  const { perMinute = Infinity, perMonth = Infinity } = limits;
  const perSecond = Math.min(perMinute / 60, perMonth / MONTH_SECONDS);
  const pages = calls.coins.paging?.pages ?? 1;
  const all = pages + (calls.global ? 1 : 0) + (calls.coinsById ? 1 : 0);
  // At the least: the top page, the coins with alerts, and one call for everything else.
  const affordable = (callsPerMinute: number) =>
    Math.min(all, Math.max(3, Math.floor(callsPerMinute * SHARES.polls)));
  const usual = affordable(perSecond * 60);
  const pollSeconds =
    override ?? Math.max(SHORTEST_POLL_SECONDS, Math.ceil(usual / (perSecond * SHARES.polls)));
  const ratesSeconds = ratesProvider
    ? ratesProvider.everyMinutes * 60
    : (override ?? Math.max(pollSeconds, Math.ceil(1 / (perSecond * SHARES.rates))));

  const leftByPolls = Math.max(1, perMinute - Math.ceil((usual * 60) / pollSeconds));
  const allowance = (share: Share) => {
    const part = SHARES[share] / (SHARES.history + SHARES.charts);
    return {
      perMinute: Math.min(UNSTATED_PER_MINUTE, Math.max(1, Math.floor(leftByPolls * part))),
      perDay: Math.floor((perMonth * SHARES[share]) / MONTH_DAYS),
    };
  };

  return {
    pollSeconds,
    ratesSeconds,
    pages,
    calls: { usual, first: affordable(perMinute), all },
    allowances: { history: allowance('history'), charts: allowance('charts') },
  };
}
