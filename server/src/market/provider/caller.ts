import type { ChartRange } from '@crypto-news/core/api/chart';
import { SECOND, type Clock } from '@crypto-news/core/time';
import type { z } from 'zod';
import { createSingleFlight } from '../singleFlight';
import { NotOfferedError, ProviderError, WaitingError } from '../source';
import { createBackoff } from './backoff';
import { createClient } from './client';
import { PLACEHOLDER, type CallName, type Description } from './description';
import { mapOne, mapRows, type Mapping } from './mapping';
import type { Plan, Share } from './plan';

export interface ProviderOptions {
  description: Description;
  url: string;
  key?: string;
  ratesUrl?: string;
  ratesKey?: string;
  pollSeconds?: number;
  clock: Clock;
  stop: AbortSignal;
  timeout?: number;
  /** Counts one call against a share of the plan. False when the share is spent. */
  spend(share: Share, allowance: Plan['allowances'][Share]): Promise<boolean>;
  warn(message: string): void;
  /** A failure that the rest of the answer survived. */
  report(error: unknown): void;
}

type Values = Record<string, string | number> & { range?: ChartRange };
type Call = Mapping & { url?: string; ranges?: Partial<Record<ChartRange, string>> };

const SHARE_OF: Partial<Record<CallName, Share>> = {
  rateHistory: 'history',
  closes: 'history',
  hourlyCloses: 'history',
  points: 'charts',
  candles: 'charts',
  exchanges: 'charts',
};

/** The address of the rates, where it is not the market's own. */
export const secondAddress = ({ description, ratesUrl }: ProviderOptions) =>
  ratesUrl ?? description.ratesProvider?.url;

/** Makes a description's calls by name, within the plan, and maps their replies. */
export function createCaller(options: ProviderOptions, plan: Plan) {
  const { description, url, clock, stop, timeout } = options;
  const market = createClient({ ...description, url, secret: options.key }, clock, stop, timeout);
  const ratesUrl = secondAddress(options);
  const ratesAccess = { ...(description.ratesProvider ?? description), secret: options.ratesKey };
  const rates =
    description.ratesProvider || ratesUrl
      ? createClient({ ...ratesAccess, url: ratesUrl ?? url }, clock, stop, timeout)
      : market;
  const backoff = createBackoff(clock);
  const once = createSingleFlight<unknown>();
  const lastFaults = new Map<CallName, string | undefined>();

  async function call<Result>(
    name: CallName,
    values: Values,
    read: (mapping: Mapping, reply: unknown) => Promise<Result>,
  ) {
    const described: Call | undefined = description.calls[name];
    const template = (values.range && described?.ranges?.[values.range]) ?? described?.url;
    if (!described || !template) throw new NotOfferedError(`calls.${name}: not described`);
    const path = template.replace(PLACEHOLDER, (_, key) => encodeURIComponent(values[key] ?? ''));
    const client = name === 'rates' || name === 'rateHistory' ? rates : market;
    const share = SHARE_OF[name];

    async function request() {
      client.assertNotPaused();
      if (share && !(await options.spend(share, plan.allowances[share]))) {
        throw new WaitingError(`the plan's share for ${share} is spent for now`);
      }
      return client.get(path);
    }

    // Half an interval, so that one failed poll does not cost the next.
    const firstWait = share ? SECOND : (plan.pollSeconds * SECOND) / 2;
    const subject = [name, values.id, values.page, values.currency, values.range, values.reach];
    try {
      return await backoff(subject.join(), firstWait, async () =>
        read(described, await once(path, request)),
      );
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      throw error.within(`calls.${name}`);
    }
  }

  return {
    one: <Row>(name: CallName, schema: z.ZodType<Row>) =>
      call(name, {}, (mapping, reply) => mapOne(schema, mapping, reply)),

    list: <Row>(name: CallName, schema: z.ZodType<Row>, values: Values) =>
      call(name, values, async (mapping, reply) => {
        const { rows, faults, listed } = await mapRows(schema, mapping, reply, values);
        const [fault] = faults;
        if (fault && fault !== lastFaults.get(name)) {
          options.warn(`calls.${name}: dropped ${faults.length} of ${listed} rows, as ${fault}`);
        }
        if (fault) lastFaults.set(name, fault);
        return { rows, listed, reply };
      }),
  };
}

export type Caller = ReturnType<typeof createCaller>;
