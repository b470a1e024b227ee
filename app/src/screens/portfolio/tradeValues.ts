import type { Language } from '@crypto-news/core/api/common';
import { moneyFormat } from '@crypto-news/core/money/format';
import { parseAmount } from '@crypto-news/core/money/parseAmount';
import { tradeSchema, type Trade } from '@crypto-news/core/portfolio/schemas';
import { isoTime, MINUTE } from '@crypto-news/core/time';
import { z } from 'zod';
import { createDrafts } from '../../state/drafts';

/** Before the first coin, so the year was mistyped. */
const EARLIEST_TRADE = Date.UTC(2009, 0, 1);

const valuesSchema = z.object({
  /** Empty until the first portfolio exists, which saving then creates. */
  portfolioId: z.string(),
  coinId: z.string(),
  side: tradeSchema.shape.side,
  quantity: z.string(),
  price: z.string(),
  priceCurrency: z.string(),
  /** Null is now, whenever the trade is saved. Empty is a half-typed date. */
  tradedAt: z.string().nullable(),
  note: z.string(),
});

/** The form as typed. */
export type TradeValues = z.infer<typeof valuesSchema>;

export const tradeDrafts = createDrafts('trade', valuesSchema);

/** The form shows no seconds, so none are stored to order trades unseen. */
export const toMinute = (time: number): number => Math.floor(time / MINUTE) * MINUTE;

export function valuesOf(trade: Trade, language: Language): TradeValues {
  const { id, enteredAt, quantity, price, note = '', ...same } = trade;
  const { editable } = moneyFormat(language);
  return { ...same, quantity: editable(quantity), price: editable(price), note };
}

function dateFault(time: number, now: number) {
  if (Number.isNaN(time)) return 'invalid';
  if (time < EARLIEST_TRADE) return 'tooEarly';
  if (time > now) return 'future';
}

interface Context {
  language: Language;
  symbol: string;
  now: number;
}

/** What the form's text means so far. `fields` is there once all of it can be read. */
export function readValues(values: TradeValues, { language, symbol, now }: Context) {
  const { coinId, side, priceCurrency } = values;
  const read = (kind: 'quantity' | 'price', unit: string) => {
    const reading = parseAmount(values[kind], { language, kind, unit });
    return reading.ok ? reading.value : undefined;
  };
  const [quantity, price] = [read('quantity', symbol), read('price', priceCurrency)];
  const time = values.tradedAt === null ? toMinute(now) : Date.parse(values.tradedAt);
  const note = values.note.trim() || undefined;
  const faults = {
    coinId: !tradeSchema.shape.coinId.safeParse(coinId).success,
    quantity: !quantity,
    price: !price,
    tradedAt: dateFault(time, now),
    note: !tradeSchema.shape.note.safeParse(note).success,
  } as const;
  const fields =
    quantity && price && !Object.values(faults).some(Boolean)
      ? { coinId, side, quantity, price, priceCurrency, tradedAt: isoTime(time), note }
      : undefined;
  return { quantity, price, time, faults, fields };
}
