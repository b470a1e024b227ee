import { Decimal, ZERO } from '../money/decimal';
import { compareTimed, inReplayOrder, timed } from './order';
import type { LedgerTrade, Trade } from './schemas';

/** An add has only `after`, a delete only `before`, and an edit both. */
export interface TradeChange {
  before?: Trade;
  after?: Trade;
}

export const quantityAfter = (held: Decimal, { side, quantity }: LedgerTrade): Decimal =>
  side === 'buy' ? held.plus(quantity) : held.minus(quantity);

function worsensCoin(coinId: string, trades: readonly Trade[], { before, after }: TradeChange) {
  const kept = trades.filter((trade) => trade.id !== before?.id);
  const steps = [
    ...kept.map((trade) => ({ trade, isOld: true, isNew: true })),
    ...(before ? [{ trade: before, isOld: true, isNew: false }] : []),
    ...(after ? [{ trade: after, isOld: false, isNew: true }] : []),
  ]
    .filter(({ trade }) => trade.coinId === coinId)
    .map((step) => ({ ...step, ...timed(step.trade) }))
    .sort(compareTimed);

  let [oldQuantity, newQuantity] = [ZERO, ZERO];
  return steps.some((step, index) => {
    if (step.isOld) oldQuantity = quantityAfter(oldQuantity, step.trade);
    if (step.isNew) newQuantity = quantityAfter(newQuantity, step.trade);
    // The two versions of a trade that kept its time are one moment.
    const next = steps[index + 1];
    if (next && compareTimed(step, next) === 0) return false;
    return newQuantity.isNegative() && newQuantity.isLessThan(oldQuantity);
  });
}

/**
 * Whether the change takes a running quantity below zero at any moment. Where a sync has left it
 * there already, only a change that takes it lower counts.
 */
export function lacksBalance(trades: readonly Trade[], change: TradeChange): boolean {
  const coinIds = new Set([change.before?.coinId, change.after?.coinId]);
  return [...coinIds].some((coinId) => coinId && worsensCoin(coinId, trades, change));
}

/** The most that a sell at this place in the ledger can take, leaving later sells covered. */
export function sellableQuantity(
  trades: readonly Trade[],
  sell: Pick<Trade, 'id' | 'coinId' | 'tradedAt' | 'enteredAt'>,
): Decimal {
  const place = timed(sell);
  const others = trades.filter(({ id, coinId }) => coinId === sell.coinId && id !== sell.id);
  let [held, sellable] = [ZERO, ZERO];
  for (const step of inReplayOrder(others)) {
    held = quantityAfter(held, step.trade);
    if (compareTimed(step, place) < 0 || held.isLessThan(sellable)) sellable = held;
  }
  return Decimal.max(sellable, ZERO);
}
