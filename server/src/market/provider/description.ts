import { readFileSync } from 'node:fs';
import { chartRangeSchema } from '@crypto-news/core/api/chart';
import { coinIdSchema } from '@crypto-news/core/api/common';
import { decodeBuffer } from 'encoding-sniffer';
import jsonata from 'jsonata';
import { parse } from 'yaml';
import { z } from 'zod';
import { StartError } from '../../startError';

/** JSONata throws plain objects. */
export const messageOf = (error: unknown) =>
  typeof error === 'object' && error && 'message' in error ? String(error.message) : String(error);

const expression = z.string().transform((text, context) => {
  try {
    return jsonata(text);
  } catch (error) {
    context.addIssue(`is not JSONata: ${messageOf(error)}`);
    return z.NEVER;
  }
});

export const PLACEHOLDER = /\{([^{}]*)\}/g;
const COIN = ['id', 'symbol'];
const SPAN = ['days', 'from', 'to', 'fromUnix', 'toUnix'];

const template = (...names: string[]) =>
  z
    .string()
    .startsWith('/', 'must start with "/": the address comes from MARKET_URL')
    .superRefine((text, context) => {
      for (const [whole, name = ''] of text.matchAll(PLACEHOLDER)) {
        if (names.includes(name)) continue;
        context.addIssue(`has no ${whole}; this call knows: ${names.join(', ') || 'none'}`);
      }
    });

const atLeast = (least: number) => z.coerce.number('must be a whole number').int().min(least);
const count = atLeast(1);
const single = { map: expression.optional() };
const list = { ...single, rows: expression.optional() };
const listCall = (...names: string[]) => z.strictObject({ url: template(...names), ...list });

const chartUrl = template(...COIN, ...SPAN, 'range');
const chartCall = z.strictObject({
  url: chartUrl.optional(),
  /** Replaces `url` for the ranges named. A range with neither is not offered. */
  ranges: z.partialRecord(chartRangeSchema, chartUrl).optional(),
  ...list,
});

const access = {
  url: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  key: z
    .strictObject({
      header: z
        .string()
        .regex(/^[\w-]+$/, 'must be the name of a header')
        .optional(),
      query: z.string().min(1).optional(),
      prefix: z.string().default(''),
    })
    .refine((key) => !key.header !== !key.query, 'needs either "header" or "query"')
    .optional(),
  errors: z
    .array(z.strictObject({ when: expression, means: z.enum(['rate-limit', 'failure']) }))
    .default([]),
};

const descriptionSchema = z.strictObject({
  name: z.string().trim().min(1).max(60),
  ...access,
  limits: z
    .strictObject({
      perMinute: atLeast(2).optional(),
      perMonth: atLeast(1000).optional(),
      historyDays: count.optional(),
    })
    .default({}),
  ratesProvider: z
    .strictObject({
      everyMinutes: count.default(60),
      ...access,
    })
    .optional(),
  aliases: z.record(z.string(), coinIdSchema).default({}),
  calls: z.strictObject({
    coins: listCall('page', 'offset', 'pageSize')
      .extend({
        paging: z.strictObject({ pageSize: count, pages: count.max(100) }).optional(),
        /** Read from the whole reply: the time of rows that give none, and the provider's name. */
        asOf: expression.optional(),
        source: expression.optional(),
      })
      .refine(({ url, paging }) => !paging || /\{(page|offset)\}/.test(url), {
        path: ['url'],
        message: 'needs {page} or {offset}, since "paging" is set',
      })
      .refine(({ url, paging }) => paging || !/\{(page|offset|pageSize)\}/.test(url), {
        path: ['paging'],
        message: 'is missing, and the url needs it',
      }),
    coinsById: listCall('ids').extend({ atMost: count }).optional(),
    global: z.strictObject({ url: template(), ...single }).optional(),
    rates: z.strictObject({ url: template(), ...single }).optional(),
    rateHistory: listCall('currency', ...SPAN).optional(),
    closes: listCall(...COIN, ...SPAN).optional(),
    hourlyCloses: listCall(...COIN, ...SPAN).optional(),
    points: chartCall.optional(),
    candles: chartCall.extend({ stampedBy: z.enum(['open', 'close']) }).optional(),
    exchanges: listCall(...COIN).optional(),
  }),
});

export type Description = z.infer<typeof descriptionSchema>;
export type Access = Pick<Description, 'key' | 'errors'>;
export type CallName = keyof Description['calls'];

export const describeIssues = ({ issues }: z.ZodError) =>
  issues.map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));

export function parseDescription(input: unknown): Description {
  const result = descriptionSchema.safeParse(input, {
    error: (issue) => (issue.input == null ? 'is missing' : undefined),
  });
  if (!result.success) throw new Error(describeIssues(result.error).join('; '));
  return result.data;
}

/** Reads a YAML or JSON file. The error names the line or the field at fault. */
export function readDescription(file: string): Description {
  try {
    const text = decodeBuffer(readFileSync(file), { defaultEncoding: 'utf-8' });
    return parseDescription(parse(text, { merge: true }) ?? {});
  } catch (error) {
    throw new StartError(`MARKET_CONFIG (${file}): ${messageOf(error)}`, { cause: error });
  }
}
