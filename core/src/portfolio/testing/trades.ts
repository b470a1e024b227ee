import type { Trade } from '../schemas';

export const NOW = Date.parse('2025-06-10T12:30:00Z');

let entered = 0;

const tradeOf =
  (side: Trade['side']) =>
  (quantity: string, day: number, fields: Partial<Trade> = {}): Trade => ({
    id: `trade-${++entered}`,
    portfolioId: 'main',
    coinId: 'bitcoin',
    side,
    quantity,
    price: '100',
    priceCurrency: 'USD',
    tradedAt: new Date(Date.UTC(2025, 5, day, 12)).toISOString(),
    enteredAt: new Date(NOW + entered).toISOString(),
    ...fields,
  });

/** A trade at noon on a day of June 2025, entered after every one made before it. */
export const buy = tradeOf('buy');
export const sell = tradeOf('sell');
