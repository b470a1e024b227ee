import { z } from 'zod';
import { coinIdSchema, fiatSchema, timeSchema } from '../api/common';
import { priceSchema, quantitySchema } from '../money/amountSchemas';

export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;

export const portfolioSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  /** A fiat code, `BTC` or `ETH`. */
  displayCurrency: fiatSchema,
  createdAt: timeSchema,
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export const tradeSchema = z.object({
  id: z.uuid(),
  portfolioId: z.uuid(),
  coinId: coinIdSchema,
  side: z.enum(['buy', 'sell']),
  quantity: quantitySchema,
  price: priceSchema,
  priceCurrency: fiatSchema,
  tradedAt: timeSchema,
  /** Orders trades of the same instant. An edit leaves it as it was. */
  enteredAt: timeSchema,
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
});
export type Trade = z.infer<typeof tradeSchema>;

/** What the arithmetic needs. Without `enteredAt` and `id`, ties keep the order of the list. */
export type LedgerTrade = Omit<Trade, 'id' | 'portfolioId' | 'enteredAt' | 'note'> &
  Partial<Pick<Trade, 'id' | 'enteredAt'>>;
