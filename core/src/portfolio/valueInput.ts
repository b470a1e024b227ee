import { z } from 'zod';
import { coinIdSchema, dateSchema, fiatSchema } from '../api/common';
import { priceSchema, quantitySchema } from '../money/amountSchemas';
import { DISPLAY_COINS } from '../money/currencies';
import { Decimal } from '../money/decimal';
import type { Known } from './figures';
import { ledgerReplayer } from './ledger';
import { tradeSchema } from './schemas';
import { valueLedger } from './valuation';

const TIME_FAULT = 'must be a time with its zone, such as "2025-06-01T12:00:00Z"';

/** Databases write a space for the T, and some tools leave the colon out of the offset. */
const instant = z
  .string(TIME_FAULT)
  .transform((text) => text.replace(' ', 'T').replace(/(:\d\d[.\d]*[+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: TIME_FAULT }));

const EXPONENT_FORM = /^\d+(\.\d+)?e[+-]?\d{1,2}$/i;
const withoutExponent = (text: string) =>
  EXPONENT_FORM.test(text) ? new Decimal(text).toFixed() : text;

/** A string, since JSON numbers lose digits past the fifteenth without a word. */
const typed = (schema: z.ZodString) =>
  z.string('must be a decimal string, in quotes').transform(withoutExponent).pipe(schema);

const marketFigure = z
  .union([z.string(), z.number()], 'must be a decimal string or a number')
  .transform((figure) => withoutExponent(String(figure)))
  .pipe(z.string().regex(/^\d{1,40}(\.\d{1,120})?$/, 'must be a decimal such as "1234.5"'));
const aboveZero = marketFigure.refine((text) => /[1-9]/.test(text), 'must be above 0');

const series = (stamp: z.ZodType<string>) =>
  z
    .array(z.tuple([stamp, aboveZero]))
    .transform((points) => points.sort(([a], [b]) => Date.parse(a) - Date.parse(b)));

const inputTrade = tradeSchema.pick({ coinId: true, side: true }).extend({
  quantity: typed(quantitySchema),
  price: typed(priceSchema),
  priceCurrency: fiatSchema.refine((code) => !(code in DISPLAY_COINS), 'must be a fiat currency'),
  tradedAt: instant,
});

/** One input of the `value` command. */
export const valueInputSchema = z
  .object({
    now: instant,
    currency: fiatSchema,
    trades: z.array(inputTrade),
    prices: z.record(coinIdSchema, marketFigure.nullable()),
    history: z.record(coinIdSchema, series(instant)).default({}),
    rates: z.record(fiatSchema, series(dateSchema)).default({}),
  })
  .superRefine(({ now, trades }, context) => {
    trades.forEach(({ tradedAt }, index) => {
      if (!(Date.parse(tradedAt) > Date.parse(now))) return;
      const path = ['trades', index, 'tradedAt'];
      context.addIssue({ code: 'custom', path, message: 'must not be later than "now"' });
    });
  });

function written<Name extends string>(figures: Record<NoInfer<Name>, Known>, names: Name[]) {
  return Object.fromEntries(names.map((name) => [name, figures[name]?.toFixed() ?? null]));
}

/** What the `value` command prints for one input. */
export function valueInput(input: z.infer<typeof valueInputSchema>) {
  const prices = new Map(Object.entries(input.prices));
  const history = new Map(Object.entries(input.history));
  const valuation = valueLedger(ledgerReplayer(input.currency, input.rates)(input.trades), {
    now: Date.parse(input.now),
    priceOf: (coinId) => prices.get(coinId),
    closesOf: (coinId) => history.get(coinId),
  });
  if (valuation.assets.some((asset) => asset.oversoldBy)) return { error: 'not-enough-balance' };

  const assets = valuation.assets.map((asset) => [
    asset.coinId,
    written(asset, ['quantity', 'cost', 'realized', 'value', 'averageCost', 'unrealized']),
  ]);
  const periods = Object.entries(valuation.periods).map(([period, result]) => [
    period,
    written(result, ['gain', 'returnPct', 'onInvestedPct']),
  ]);
  return {
    ...written(valuation, ['value', 'cost', 'realized', 'unrealized', 'profit', 'profitPct']),
    partial: valuation.partial,
    assets: Object.fromEntries(assets),
    periods: Object.fromEntries(periods),
  };
}
